import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Pencil from 'lucide-react-native/icons/pencil';
import Sun from 'lucide-react-native/icons/sun';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';

import { useCommandRunner } from '@/common/use-command-runner';
import { useServices } from '@/common/use-services';
import { DEFAULT_DAY_OFF_NAME } from '@/domain/day-off';
import type { LocalDate } from '@/domain/local-time';
import { deleteDayOff, saveDayOff } from '@/store/calendar-commands';
import { daysOffAtom } from '@/store/stored-data';
import { Button } from '@/ui/button';
import { playHaptic } from '@/ui/haptics';
import { tones } from '@/ui/tokens';

/** Makes `date` a day off in one tap, reverses that, or opens the named leave that covers `date`. */
export function DayOffButton({ date }: { date: LocalDate }): ReactElement {
  const runCommand = useCommandRunner();
  const [newDayOffId] = useState(useServices().generateUuid);
  const dayOff = useAtomValue(daysOffAtom).find(({ startDate, endDate }) => startDate <= date && date <= endDate);

  function addDayOff(): void {
    playHaptic('success');
    void runCommand((store) =>
      saveDayOff(store, newDayOffId, { name: DEFAULT_DAY_OFF_NAME, startDate: date, endDate: date }),
    );
  }

  if (dayOff === undefined)
    return <Button label="Take the day off" icon={Sun} variant={tones.dayOff} onPress={addDayOff} />;
  if (dayOff.name === DEFAULT_DAY_OFF_NAME && dayOff.startDate === dayOff.endDate) {
    const removeDayOff = (): void => void runCommand((store) => deleteDayOff(store, dayOff.id));
    return <Button label="Remove day off" icon={Undo} variant="tonal" onPress={removeDayOff} />;
  }
  return (
    <Button
      label="Edit day off"
      icon={Pencil}
      variant="tonal"
      onPress={() => router.replace(`/day-off/${dayOff.id}`)}
    />
  );
}
