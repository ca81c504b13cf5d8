import { useAtomValue, useStore } from 'jotai';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TimePicker } from '@/common/pickers';
import { useCommandRunner } from '@/common/use-command-runner';
import { usePicker } from '@/common/use-picker';
import { useTimeFormatter } from '@/common/use-time-formatter';
import type { DateOverride } from '@/domain/alarm';
import { getTimeParts } from '@/domain/format';
import { joinDateTime, type LocalDate, type LocalTime } from '@/domain/local-time';
import { setDateOverride, skipDaysOff } from '@/store/alarm-commands';
import { refreshTime, uses24HourFormatAtom } from '@/store/time';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field-error';
import { playHaptic } from '@/ui/haptics';
import { RowPanel } from '@/ui/row-panel';
import { Text } from '@/ui/text';
import { TimeText } from '@/ui/time-text';
import { spacing } from '@/ui/tokens';

import type { DayAction, DayAlarmModel } from './day-alarm-model';

const ACTION_LABELS: Record<DayAction, string> = {
  skip: 'Skip',
  skipDaysOff: 'Skip all days off',
  ring: 'Ring anyway',
  ringAt: 'Another time',
  reset: 'Reset',
};

const STATUS_BADGES = {
  rings: { label: 'Rings', tone: 'warning' },
  silent: { label: 'Silent', tone: 'dayOff' },
  passed: { label: 'Passed', tone: 'info' },
} as const;

export function DayAlarmPanel({ model, date }: { model: DayAlarmModel; date: LocalDate }): ReactElement {
  const store = useStore();
  const runCommand = useCommandRunner();
  const formatTime = useTimeFormatter();
  const uses24HourFormat = useAtomValue(uses24HourFormatAtom);
  const picker = usePicker(confirmTime);
  const [error, setError] = useState<string | null>(null);
  const { alarm, time, status, reason, actions } = model;

  function saveOverride(override: DateOverride | null): void {
    playHaptic('selection');
    void runCommand(() => setDateOverride(store, alarm.id, date, override));
  }

  function runAction(action: DayAction): void {
    setError(null);
    if (action === 'ringAt') picker.openPicker();
    else if (action === 'skipDaysOff') void runCommand(() => skipDaysOff(store, alarm.id));
    else saveOverride(action === 'reset' ? null : { action });
  }

  function confirmTime(newTime: LocalTime): void {
    if (joinDateTime(date, newTime) > refreshTime(store).dateTime) saveOverride({ action: 'ringAt', time: newTime });
    else setError(`${formatTime(newTime)} has already passed. Choose a later time.`);
  }

  return (
    <RowPanel>
      <View accessible>
        <View style={styles.heading}>
          <TimeText
            {...getTimeParts(time, uses24HourFormat)}
            size="card"
            color={status === 'rings' ? 'text' : 'textSecondary'}
          />
          <View>
            <Badge {...STATUS_BADGES[status]} />
          </View>
        </View>
        <Text color="textSecondary">
          {alarm.label !== '' && (
            <Text weight="semibold" color="text">
              {alarm.label} ·{' '}
            </Text>
          )}
          {reason}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action}
            label={ACTION_LABELS[action]}
            aria-label={`${ACTION_LABELS[action]}, ${formatTime(time)} ${alarm.label || 'alarm'}`}
            size="small"
            variant={action === 'ring' ? 'primary' : 'tonal'}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
      <FieldError message={error} />
      {picker.isOpen && <TimePicker title="Time on this day" value={time} {...picker.handlers} />}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
