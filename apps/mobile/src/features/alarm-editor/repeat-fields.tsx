import { useAtomValue } from 'jotai';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { DatePicker } from '@/common/pickers';
import { usePicker } from '@/common/use-picker';
import { REPEAT_MODES, type RepeatMode } from '@/domain/alarm';
import { getOnceDate, setRepeatMode } from '@/domain/alarm-draft';
import { formatDate, getShortWeekdayName, getWeekdayName } from '@/domain/format';
import { WEEKDAYS } from '@/domain/local-time';
import { settingsAtom } from '@/store/stored-data';
import { nowAtom, todayAtom } from '@/store/time';
import { ChoiceChips } from '@/ui/choice-chips';
import { FieldRow, fieldRowStyles } from '@/ui/field-row';
import { ListRow } from '@/ui/list-row';
import { MultiChoiceChips } from '@/ui/multi-choice-chips';
import { RowPanel } from '@/ui/row-panel';

import { FormError } from './alarm-form';
import type { FieldProps } from './field-props';
import { RosterFields } from './roster/roster-fields';

const REPEAT_MODE_NAMES: Record<RepeatMode, string> = {
  weekdays: 'Weekdays',
  daily: 'Every day',
  weekly: 'Weekly',
  custom: 'Custom',
  roster: 'Roster',
  once: 'Once',
};

const REPEAT_OPTIONS = REPEAT_MODES.map((mode) => ({ value: mode, label: REPEAT_MODE_NAMES[mode] }));

const WEEKDAY_OPTIONS = WEEKDAYS.map((weekday) => ({
  value: weekday,
  label: getShortWeekdayName(weekday),
  accessibleName: getWeekdayName(weekday),
}));

function OnceDateRow({ draft, onChange }: FieldProps): ReactElement {
  const today = useAtomValue(todayAtom);
  const date = getOnceDate(draft, useAtomValue(nowAtom));
  const picker = usePicker((onceDate) => onChange({ ...draft, onceDate }));

  return (
    <FieldRow>
      <ListRow
        icon={CalendarDays}
        title="Date"
        value={formatDate(date, today)}
        valueColor="text"
        hasChevron
        onPress={picker.openPicker}
      />
      <FormError field="onceDate" style={fieldRowStyles.message} />
      {picker.isOpen && (
        <DatePicker title="Date" value={date < today ? today : date} minimumDate={today} {...picker.handlers} />
      )}
    </FieldRow>
  );
}

export function RepeatFields({ draft, onChange }: FieldProps): ReactElement {
  const now = useAtomValue(nowAtom);
  const { defaultHolidayMode } = useAtomValue(settingsAtom);

  return (
    <>
      <RowPanel title="Repeat">
        <ChoiceChips
          label="Repeat"
          options={REPEAT_OPTIONS}
          value={draft.repeat}
          onChange={(repeat) => onChange(setRepeatMode(draft, repeat, now, defaultHolidayMode))}
          columnCount={3}
        />
      </RowPanel>
      {draft.repeat === 'weekly' && (
        <RowPanel title="Day">
          <ChoiceChips
            label="Day"
            options={WEEKDAY_OPTIONS}
            value={draft.days[0] ?? null}
            onChange={(day) => onChange({ ...draft, days: [day] })}
            columnCount={4}
          />
        </RowPanel>
      )}
      {draft.repeat === 'custom' && (
        <RowPanel title="Days">
          <MultiChoiceChips
            label="Days"
            options={WEEKDAY_OPTIONS}
            values={draft.days}
            onChange={(days) => onChange({ ...draft, days })}
          />
          <FormError field="days" />
        </RowPanel>
      )}
      {draft.repeat === 'roster' && draft.roster && (
        <RosterFields draft={draft} roster={draft.roster} onChange={onChange} />
      )}
      {draft.repeat === 'once' && <OnceDateRow draft={draft} onChange={onChange} />}
    </>
  );
}
