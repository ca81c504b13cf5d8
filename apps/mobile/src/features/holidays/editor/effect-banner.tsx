import { useAtomValue } from 'jotai';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import { useMemo, type ReactElement } from 'react';

import { useCommandRunner } from '@/common/use-command-runner';
import { getDayOffMode } from '@/domain/alarm';
import { skipDaysOff } from '@/store/alarm-commands';
import { alarmStatusesAtom } from '@/store/schedule';
import { nowAtom, uses24HourFormatAtom } from '@/store/time';
import { Banner } from '@/ui/banner';

import { listDayOffRings, type DateRange } from '../day-off-rings';
import { describeRemainingRings, describeSilence } from './effect-text';

/** What saving `range` as a day off does to the alarms. */
export function EffectBanner({ range }: { range: DateRange }): ReactElement {
  const runCommand = useCommandRunner();
  const statuses = useAtomValue(alarmStatusesAtom);
  const now = useAtomValue(nowAtom);
  const rings = useMemo(() => listDayOffRings(range, statuses, now), [range, statuses, now]);
  const warning = describeRemainingRings(rings, useAtomValue(uses24HourFormatAtom));
  if (warning === null) return <Banner tone="dayOff" icon={AlarmClockOff} message={describeSilence(range)} />;

  // Only a roster is certainly a work alarm. Another may have to ring every day, such as one for medication.
  const alarm = rings.length === 1 ? rings[0]?.alarm : undefined;
  if (alarm?.repeat !== 'roster' || getDayOffMode(alarm) !== 'ring') {
    return <Banner tone="warning" icon={AlarmClock} message={`${warning} You can change that in Alarms.`} />;
  }
  const action = { label: 'Skip days off', onPress: () => void runCommand((store) => skipDaysOff(store, alarm.id)) };
  return <Banner tone="warning" icon={AlarmClock} message={warning} action={action} />;
}
