import './pickers.css';

import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

type PickerDialogProps = { title: string; onConfirm: () => void; onCancel: () => void; children: ReactNode };

export function PickerDialog({ title, onConfirm, onCancel, children }: PickerDialogProps): ReactElement {
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div className="picker-backdrop" onClick={(event) => event.target === event.currentTarget && onCancel()}>
        <form
          className="picker"
          tabIndex={-1}
          onSubmit={(event) => {
            event.preventDefault();
            onConfirm();
          }}
        >
          <h2>{title}</h2>
          {children}
          <div className="picker-actions">
            <button type="button" onClick={onCancel}>
              Cancel
            </button>
            <button type="submit">OK</button>
          </div>
        </form>
      </div>
    </Modal>
  );
}
