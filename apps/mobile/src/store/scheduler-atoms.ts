import { atom } from 'jotai/vanilla';

import { isPermissionMissing, type Permissions, type SchedulerState } from '@/domain/scheduler-state';

export const schedulerStateAtom = atom<SchedulerState>({
  triggerEpochMs: null,
  alarmStates: {},
  activeRings: [],
  missedRings: [],
  hasUnacknowledgedReboot: false,
  armedUntilDate: null,
});

/** Null until the scheduler has answered. */
export const permissionsAtom = atom<Permissions | null>(null);

/** The error of the latest re-arm, or null if the armed plans match the database. */
export const rearmErrorAtom = atom<Error | null>(null);

export const soundingRingsAtom = atom((get) =>
  get(schedulerStateAtom).activeRings.filter((ring) => ring.snoozedUntil === null),
);

/** True when the OS lets no alarm ring. */
export const isAlarmPermissionMissingAtom = atom((get) => isPermissionMissing(get(permissionsAtom)?.exactAlarm));

/** False when the OS lets no alarm ring, or the armed plans may differ from the stored alarms. */
export const areAlarmsArmedAtom = atom((get) => !get(isAlarmPermissionMissingAtom) && get(rearmErrorAtom) === null);
