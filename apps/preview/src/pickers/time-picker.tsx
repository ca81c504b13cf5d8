import { useState, type ReactElement } from 'react';

import { getTimeParts } from '@/domain/format';
import { joinTime } from '@/domain/local-time';
import type { TimePickerProps } from '@/services/date-time-pickers';

import { ClockDial } from './clock-dial';
import { PickerDialog } from './picker-dialog';

const HOURS_12 = Array.from({ length: 12 }, (_, index) => index || 12);
const HOURS_24 = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

type TimeFieldProps = {
  label: string;
  text: string;
  min: number;
  max: number;
  isActive: boolean;
  onActivate: () => void;
  onChangeText: (text: string) => void;
};

/** The browser's form validation refuses a value outside `min` to `max`. */
function TimeField({ label, text, min, max, isActive, onActivate, onChangeText }: TimeFieldProps): ReactElement {
  return (
    <input
      type="number"
      required
      aria-label={label}
      min={min}
      max={max}
      value={text}
      data-active={isActive}
      onChange={(event) => onChangeText(event.target.value)}
      onFocus={(event) => {
        event.target.select();
        onActivate();
      }}
    />
  );
}

export function TimePicker({ title, value, uses24HourFormat, onConfirm, onCancel }: TimePickerProps): ReactElement {
  const initialTime = getTimeParts(value, uses24HourFormat);
  const [hourText, setHourText] = useState(initialTime.digits.slice(0, -3));
  const [minuteText, setMinuteText] = useState(initialTime.digits.slice(-2));
  const [period, setPeriod] = useState(initialTime.period);
  const [activeUnit, setActiveUnit] = useState<'hour' | 'minute'>('hour');

  function selectHour(hour: number): void {
    setHourText(String(hour).padStart(uses24HourFormat ? 2 : 1, '0'));
    setActiveUnit('minute');
  }

  function confirmTime(): void {
    const hour = uses24HourFormat ? Number(hourText) : (Number(hourText) % 12) + (period === 'pm' ? 12 : 0);
    onConfirm(joinTime(hour, Number(minuteText)));
  }

  return (
    <PickerDialog title={title} onConfirm={confirmTime} onCancel={onCancel}>
      <div className="time-fields">
        <TimeField
          label="Hour"
          text={hourText}
          min={uses24HourFormat ? 0 : 1}
          max={uses24HourFormat ? 23 : 12}
          isActive={activeUnit === 'hour'}
          onActivate={() => setActiveUnit('hour')}
          onChangeText={setHourText}
        />
        <span aria-hidden>:</span>
        <TimeField
          label="Minute"
          text={minuteText}
          min={0}
          max={59}
          isActive={activeUnit === 'minute'}
          onActivate={() => setActiveUnit('minute')}
          onChangeText={setMinuteText}
        />
        {!uses24HourFormat && (
          <div className="time-periods">
            {(['am', 'pm'] as const).map((option) => (
              <button key={option} type="button" aria-pressed={option === period} onClick={() => setPeriod(option)}>
                {option}
              </button>
            ))}
          </div>
        )}
      </div>
      {activeUnit === 'hour' ? (
        <ClockDial
          unit="hour"
          values={uses24HourFormat ? HOURS_24 : HOURS_12}
          selectedValue={Number(hourText)}
          onSelect={selectHour}
        />
      ) : (
        <ClockDial
          unit="minute"
          values={MINUTES}
          selectedValue={Number(minuteText)}
          onSelect={(minute) => setMinuteText(String(minute).padStart(2, '0'))}
        />
      )}
    </PickerDialog>
  );
}
