import type { Advisory } from '@workday-alarm/holiday-api';
import { router } from 'expo-router';
import { useStore } from 'jotai';
import type { ReactElement } from 'react';

import { useCommandRunner } from '@/common/use-command-runner';
import { useServices } from '@/common/use-services';
import { formatDate } from '@/domain/format';
import type { LocalDate } from '@/domain/local-time';
import { deleteDayOff, saveDayOff } from '@/store/calendar-commands';
import { workCalendarAtom } from '@/store/schedule';
import { Button } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import type { RowPosition } from '@/ui/row-position';
import { useToast } from '@/ui/toast-provider';
import { tones } from '@/ui/tokens';

import { getAdvisoryDayOffName } from './advisory-name';
import { EntryRow } from './entry-row';
import { TIER_NAMES } from './row-text';
import { useDateStatus } from './use-date-status';

type AdvisoryRowProps = { advisory: Advisory; position: RowPosition };

function ImOffButton({ subject, onPress }: { subject: string; onPress: () => void }): ReactElement {
  return (
    <Button label="I’m off" aria-label={`I’m off, ${subject}`} size="small" variant={tones.dayOff} onPress={onPress} />
  );
}

export function AdvisoryRow({ advisory, date, position }: AdvisoryRowProps & { date: LocalDate }): ReactElement {
  const store = useStore();
  const { generateUuid } = useServices();
  const runCommand = useCommandRunner();
  const showToast = useToast();
  const { isPast, timeOffName, effect } = useDateStatus(date);

  async function addDayOff(): Promise<void> {
    // The second press of a double tap can arrive before the next render.
    if (store.get(workCalendarAtom).get(date)?.dayOffName) return;

    const dayOffId = generateUuid();
    const draft = { name: getAdvisoryDayOffName(advisory), startDate: date, endDate: date };
    if (!(await runCommand(() => saveDayOff(store, dayOffId, draft)))) return;
    playHaptic('success');
    showToast({
      message: `Day off added for ${formatDate(date)}`,
      action: { label: 'Undo', onPress: () => void runCommand(() => deleteDayOff(store, dayOffId)) },
    });
  }

  return (
    <EntryRow
      date={date}
      isDayOff={timeOffName !== null}
      name={advisory.name}
      badge={{ label: TIER_NAMES[advisory.tier] }}
      effect={effect}
      note={timeOffName === null ? advisory.detail : `Already off: ${timeOffName}`}
      control={
        !isPast &&
        timeOffName === null && (
          <ImOffButton subject={`${advisory.name}, ${formatDate(date)}`} onPress={() => void addDayOff()} />
        )
      }
      position={position}
      onPress={() => router.navigate(`/day/${date}`)}
    />
  );
}

export function UndatedAdvisoryRow({ advisory, position }: AdvisoryRowProps): ReactElement {
  const openEditor = (): void => router.navigate({ pathname: '/day-off/new', params: { advisoryId: advisory.id } });
  return (
    <EntryRow
      date={null}
      isDayOff={false}
      name={advisory.name}
      badge={{ label: TIER_NAMES[advisory.tier] }}
      effect={null}
      note={advisory.detail}
      control={<ImOffButton subject={`${advisory.name}, ${advisory.year}`} onPress={openEditor} />}
      position={position}
      onPress={openEditor}
    />
  );
}
