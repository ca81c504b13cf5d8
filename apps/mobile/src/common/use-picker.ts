import { useState } from 'react';
import { Keyboard } from 'react-native';

type Picker = {
  isOpen: boolean;
  openPicker: () => void;
  /** The props that close a `TimePicker` or a `DatePicker`. */
  handlers: { onConfirm: (value: string) => void; onCancel: () => void };
};

/** Holds the open state of one time or date picker. */
export function usePicker(onChange: (value: string) => void): Picker {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(value: string): void {
    setIsOpen(false);
    onChange(value);
  }

  return { isOpen, openPicker, handlers: { onConfirm: confirmValue, onCancel: () => setIsOpen(false) } };
}
