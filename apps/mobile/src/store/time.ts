import { atom } from 'jotai/vanilla';

import type { Instant } from '@/domain/alarm-status';
import { getDatePart } from '@/domain/local-time';

import { servicesAtom, type AppStore } from './app-store';

const clockReadCountAtom = atom(0);

/** The clock's value at the latest `refreshTime`. */
export const instantAtom = atom((get): Instant => {
  get(clockReadCountAtom);
  const { clock } = get(servicesAtom);
  return { epochMs: clock.getEpochMs(), dateTime: clock.getLocalDateTime() };
});

export const nowAtom = atom((get) => get(instantAtom).dateTime);

export const todayAtom = atom((get) => getDatePart(get(nowAtom)));

export const uses24HourFormatAtom = atom((get) => {
  get(clockReadCountAtom);
  return get(servicesAtom).clock.uses24HourFormat();
});

/** Reads the clock again and returns its value. */
export function refreshTime(store: AppStore): Instant {
  store.set(clockReadCountAtom, (readCount) => readCount + 1);
  return store.get(instantAtom);
}
