import { useAtomValue } from 'jotai';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import type { DayOffDraft } from '@/domain/day-off';
import type { FieldErrors } from '@/domain/validation';
import { todayAtom } from '@/store/time';
import { RowGroup } from '@/ui/row-group';

import type { DateRange } from '../day-off-rings';
import { DateRow } from './date-row';
import { moveEndDate, moveStartDate, type DayOffForm } from './day-off-form';

type DateFieldsProps = { form: DayOffForm; errors: FieldErrors<DayOffDraft>; onChange: (range: DateRange) => void };

export function DateFields({ form: { range, suggestedDate }, errors, onChange }: DateFieldsProps): ReactElement {
  const today = useAtomValue(todayAtom);
  // Leave that has begun keeps its start date selectable.
  const minimumDate = range !== null && range.startDate < today ? range.startDate : today;
  return (
    <RowGroup>
      <DateRow
        icon={CalendarDays}
        title="First day"
        date={range?.startDate}
        suggestedDate={suggestedDate}
        minimumDate={minimumDate}
        error={errors.startDate}
        onChange={(date) => onChange(moveStartDate(range, date))}
      />
      <DateRow
        icon={CalendarCheck}
        title="Last day"
        date={range?.endDate}
        suggestedDate={suggestedDate}
        minimumDate={minimumDate}
        error={errors.endDate}
        onChange={(date) => onChange(moveEndDate(range, date))}
      />
    </RowGroup>
  );
}
