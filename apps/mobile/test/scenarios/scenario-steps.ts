import { rearmAlarms, restoreAlarms } from '@/store/rearm';
import { alarmStatusesAtom } from '@/store/schedule';

import type { TestApp } from '../create-test-app';

/** Lets time pass, then re-arms as the open app does on a scheduler event. */
export async function advanceWithAppOpen({ clock, store }: TestApp, dateTime: string): Promise<void> {
  clock.advanceTo(dateTime);
  await rearmAlarms(store);
}

/** Re-arms as the app does on its return to the foreground. */
export async function openApp({ store }: TestApp): Promise<void> {
  await restoreAlarms(store);
}

/** Returns the local date and time of the next ring that the screens show for the first enabled alarm. */
export function getDisplayedRingTime({ store }: TestApp): string | null {
  const nextRing = store.get(alarmStatusesAtom)[0]?.nextRing;
  return nextRing ? `${nextRing.date}T${nextRing.time}` : null;
}
