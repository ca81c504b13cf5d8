import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { TimePicker } from '@/common/pickers';
import { usePicker } from '@/common/use-picker';
import { useTimeFormatter } from '@/common/use-time-formatter';
import { HOLIDAY_MODES, usesAltTime } from '@/domain/alarm';
import { setHolidayMode } from '@/domain/alarm-draft';
import { HOLIDAY_MODE_NAMES } from '@/domain/alarm-text';
import { FieldRow, fieldRowStyles } from '@/ui/field-row';
import { ListRow } from '@/ui/list-row';
import { RowPanel } from '@/ui/row-panel';
import { SegmentedControl } from '@/ui/segmented-control';

import { ActionPanel } from './action-panel';
import { FormError } from './alarm-form';
import type { FieldProps } from './field-props';

const HOLIDAY_OPTIONS = HOLIDAY_MODES.map((mode) => ({ value: mode, label: HOLIDAY_MODE_NAMES[mode] }));
const DAY_OFF_OPTIONS = HOLIDAY_OPTIONS.map((option) => ({ ...option, accessibleName: `${option.label} on days off` }));

function AltTimeRow({ draft, onChange }: FieldProps): ReactElement {
  const formatTime = useTimeFormatter();
  const picker = usePicker((altTime) => onChange({ ...draft, altTime }));
  const title = draft.holidayMode === 'altTime' ? 'Holiday time' : 'Day-off time';
  const isShared = draft.holidayMode === 'altTime' && draft.dayOffMode === 'altTime';
  const time = draft.altTime ?? draft.time;

  return (
    <FieldRow>
      <ListRow
        icon={Sun}
        title={title}
        subtitle={isShared ? 'Also on days off' : undefined}
        value={formatTime(time)}
        valueColor="text"
        hasChevron
        onPress={picker.openPicker}
      />
      <FormError field="altTime" style={fieldRowStyles.message} />
      {picker.isOpen && <TimePicker title={title} value={time} {...picker.handlers} />}
    </FieldRow>
  );
}

export function HolidayFields({ draft, onChange }: FieldProps): ReactElement {
  const { holidayMode, dayOffMode } = draft;
  const title = dayOffMode === null ? 'On holidays and days off' : 'On public holidays';
  const holidayModeControl = (
    <SegmentedControl
      label={title}
      options={HOLIDAY_OPTIONS}
      value={holidayMode}
      onChange={(mode) => onChange(setHolidayMode(draft, mode))}
    />
  );

  return (
    <>
      {dayOffMode === null ? (
        <ActionPanel
          title={title}
          action={{
            label: 'Set separately',
            'aria-label': 'Set separately for holidays and days off',
            onPress: () => onChange({ ...draft, dayOffMode: holidayMode }),
          }}
        >
          {holidayModeControl}
        </ActionPanel>
      ) : (
        <>
          <RowPanel title={title}>{holidayModeControl}</RowPanel>
          <ActionPanel
            title="On my days off"
            action={{ label: 'Match holidays', onPress: () => onChange({ ...draft, dayOffMode: null }) }}
          >
            <SegmentedControl
              label="On my days off"
              options={DAY_OFF_OPTIONS}
              value={dayOffMode}
              onChange={(mode) => onChange({ ...draft, dayOffMode: mode })}
            />
          </ActionPanel>
        </>
      )}
      {usesAltTime(draft) && <AltTimeRow draft={draft} onChange={onChange} />}
    </>
  );
}
