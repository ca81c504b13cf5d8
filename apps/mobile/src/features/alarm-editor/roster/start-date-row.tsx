import { useAtomValue } from 'jotai';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { DatePicker } from '@/common/pickers';
import { usePicker } from '@/common/use-picker';
import { formatDate, getWeekdayName } from '@/domain/format';
import { getWeekday } from '@/domain/local-time';
import { isWeekend, ROSTER_PRESETS, type Roster } from '@/domain/roster';
import { setRosterStartDate } from '@/domain/roster-changes';
import { todayAtom } from '@/store/time';
import { Banner } from '@/ui/banner';
import { FieldRow, fieldRowStyles } from '@/ui/field-row';
import { ListRow } from '@/ui/list-row';

import { useAlarmForm, type ViewInstance } from '../alarm-form';

const TITLES = { rdo: 'RDO date', workDay: 'First day on', custom: 'Cycle starts' };

type StartDateRowProps = { roster: Roster; onChange: (roster: Roster) => void };

export function StartDateRow({ roster, onChange }: StartDateRowProps): ReactElement {
  const today = useAtomValue(todayAtom);
  const { scrollToView } = useAlarmForm();
  const rowRef = useRef<ViewInstance>(null);
  const picker = usePicker((date) => {
    onChange(setRosterStartDate(roster, date));
    // Brings the calendar below this row into view, where a wrong date is obvious.
    scrollToView(rowRef.current);
  });
  const { presetId, startDate } = roster;
  const startsOn = presetId === null ? 'custom' : ROSTER_PRESETS[presetId].startsOn;

  return (
    <FieldRow ref={rowRef}>
      <ListRow
        title={TITLES[startsOn]}
        subtitle={startsOn !== 'rdo' && startDate > today ? 'The cycle runs before this too' : undefined}
        value={formatDate(startDate, today)}
        valueColor="text"
        hasChevron
        onPress={picker.openPicker}
      />
      {startsOn === 'rdo' && isWeekend(startDate) && (
        <View style={fieldRowStyles.message}>
          <Banner
            tone="warning"
            message={`That’s a ${getWeekdayName(getWeekday(startDate))}, which is already off. Choose the weekday of your RDO.`}
          />
        </View>
      )}
      {picker.isOpen && <DatePicker title={TITLES[startsOn]} value={startDate} {...picker.handlers} />}
    </FieldRow>
  );
}
