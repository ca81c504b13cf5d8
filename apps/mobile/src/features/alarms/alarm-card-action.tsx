import { useStore } from 'jotai';
import type { ReactElement } from 'react';

import { useCommandRunner } from '@/common/use-command-runner';
import type { Alarm, DateOverride } from '@/domain/alarm';
import { formatDate } from '@/domain/format';
import type { LocalDate } from '@/domain/local-time';
import { setDateOverride } from '@/store/alarm-commands';
import { dismissAlarms } from '@/store/scheduler-commands';
import { todayAtom } from '@/store/time';
import { Button } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { useToast } from '@/ui/toast-provider';

import type { CardAction } from './alarm-card-model';

const ACTION_LABELS = { dismiss: 'Dismiss', skip: 'Skip next', unskip: 'Unskip' };

type AlarmCardActionProps = { alarm: Alarm; alarmName: string; action: CardAction };

export function AlarmCardAction({ alarm, alarmName, action }: AlarmCardActionProps): ReactElement {
  const store = useStore();
  const runCommand = useCommandRunner();
  const showToast = useToast();

  function saveOverride(date: LocalDate, override: DateOverride | null): Promise<boolean | null> {
    return runCommand(() => setDateOverride(store, alarm.id, date, override));
  }

  async function runAction(): Promise<void> {
    playHaptic('toggle');
    if (action.kind === 'dismiss') {
      await runCommand(() => dismissAlarms(store, [alarm.id]), 'Couldn’t dismiss the alarm. Please try again.');
      return;
    }

    const { date } = action;
    const previousOverride = alarm.overrides[date] ?? null;
    if (!(await saveOverride(date, action.kind === 'skip' ? { action: 'skip' } : null))) return;
    showToast({
      message: `${formatDate(date, store.get(todayAtom))} ${action.kind === 'skip' ? 'skipped' : 'is no longer skipped'}`,
      action: { label: 'Undo', onPress: () => void saveOverride(date, previousOverride) },
    });
  }

  const label = ACTION_LABELS[action.kind];
  return (
    <Button
      label={label}
      aria-label={`${label}, ${alarmName}`}
      size="small"
      variant={action.kind === 'dismiss' ? 'primary' : 'tonal'}
      onPress={() => void runAction()}
    />
  );
}
