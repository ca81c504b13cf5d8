import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';

import { formatDate, formatLongDate, formatMonth } from '@/domain/format';
import { addMonths, countDaysBetween, getDayOfMonth, getMonthStart, getWeekday, listDates } from '@/domain/local-time';
import type { DatePickerProps } from '@/services/date-time-pickers';

import { PickerDialog } from './picker-dialog';

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

export function DatePicker({ title, value, minimumDate, onConfirm, onCancel }: DatePickerProps): ReactElement {
  const initialDate = minimumDate !== undefined && value < minimumDate ? minimumDate : value;
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const nextMonthStart = addMonths(monthStart, 1);

  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(selectedDate)} onCancel={onCancel}>
      <p className="selected-date">{formatDate(selectedDate)}</p>
      <div className="month-header" data-month-start={monthStart}>
        <h3>{formatMonth(monthStart)}</h3>
        <button
          type="button"
          aria-label="Previous month"
          disabled={minimumDate !== undefined && monthStart <= minimumDate}
          onClick={() => setMonthStart(addMonths(monthStart, -1))}
        >
          <ChevronLeft size={22} color="currentColor" />
        </button>
        <button type="button" aria-label="Next month" onClick={() => setMonthStart(nextMonthStart)}>
          <ChevronRight size={22} color="currentColor" />
        </button>
      </div>
      <div className="month-grid">
        {WEEKDAY_LABELS.map((label) => (
          <span key={label} aria-hidden>
            {label}
          </span>
        ))}
        {listDates(monthStart, countDaysBetween(monthStart, nextMonthStart)).map((date) => (
          <button
            key={date}
            type="button"
            value={date}
            aria-label={formatLongDate(date)}
            aria-pressed={date === selectedDate}
            disabled={minimumDate !== undefined && date < minimumDate}
            style={{ gridColumn: getWeekday(date) }}
            onClick={() => setSelectedDate(date)}
          >
            {getDayOfMonth(date)}
          </button>
        ))}
      </div>
    </PickerDialog>
  );
}
