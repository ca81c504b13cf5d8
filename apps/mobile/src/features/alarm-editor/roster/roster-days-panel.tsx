import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { TimePicker } from '@/common/pickers';
import { usePicker } from '@/common/use-picker';
import { useTimeFormatter } from '@/common/use-time-formatter';
import type { LocalDate, LocalTime } from '@/domain/local-time';
import type { Roster } from '@/domain/roster';
import { toggleRosterDay } from '@/domain/roster-changes';
import { ChoiceChips } from '@/ui/choice-chips';
import { playHaptic } from '@/ui/haptics';
import { Text } from '@/ui/text';

import { ActionPanel } from '../action-panel';
import { FormError } from '../alarm-form';
import { RosterCalendar } from './roster-calendar';

type RosterDaysPanelProps = { roster: Roster; alarmTime: LocalTime; onChange: (roster: Roster) => void };

/** The user selects a time, then taps each day that has it. */
export function RosterDaysPanel({ roster, alarmTime, onChange }: RosterDaysPanelProps): ReactElement {
  const formatTime = useTimeFormatter();
  // Times stay listed while no day has them, so that the chips do not move between taps on the calendar.
  const [shiftTimes, setShiftTimes] = useState(() => roster.days.flatMap((day) => day.time ?? []).sort());
  const [selectedShiftTime, setSelectedShiftTime] = useState<LocalTime | null>(null);
  const selectedTime = selectedShiftTime ?? alarmTime;
  const times = [...new Set([alarmTime, ...shiftTimes])];
  const hasSeveralTimes = times.length > 1;

  function selectTime(time: LocalTime): void {
    setSelectedShiftTime(time === alarmTime ? null : time);
  }

  function addTime(time: LocalTime): void {
    setShiftTimes([...shiftTimes, time]);
    selectTime(time);
  }

  function toggleDay(date: LocalDate): void {
    playHaptic('selection');
    onChange(toggleRosterDay(roster, date, selectedTime, alarmTime));
  }

  const picker = usePicker(addTime);
  return (
    <ActionPanel title="Work days" action={{ label: 'Add a time', icon: Plus, onPress: picker.openPicker }}>
      {hasSeveralTimes && (
        <ChoiceChips
          label="Time to set"
          options={times.map((time) => ({ value: time, label: formatTime(time) }))}
          value={selectedTime}
          onChange={selectTime}
        />
      )}
      <Text variant="secondary" color="textSecondary">
        {hasSeveralTimes
          ? `Tap a day for ${formatTime(selectedTime)}, and again for off.`
          : 'Tap a day to switch it on or off.'}
      </Text>
      <RosterCalendar
        roster={roster}
        alarmTime={alarmTime}
        selectedTime={selectedTime}
        hasSeveralTimes={hasSeveralTimes}
        onPressDay={toggleDay}
      />
      <FormError field="roster" />
      {picker.isOpen && <TimePicker title="Another wake time" value={selectedTime} {...picker.handlers} />}
    </ActionPanel>
  );
}
