import { atom } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import Bell from 'lucide-react-native/icons/bell';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { isPermissionMissing, type PermissionName, type PermissionStatus } from '@/domain/scheduler-state';
import type { AlarmScheduler } from '@/services/alarm-scheduler';
import { servicesAtom } from '@/store/app-store';
import { permissionsAtom } from '@/store/scheduler-atoms';

type PermissionDescription = { name: PermissionName; icon: LucideIcon; title: string; reason: string };

export type PermissionDetails = PermissionDescription & { status: PermissionStatus };

/** In request order. Each title is the name that the system settings use, where they have one. */
const DESCRIPTIONS: Record<AlarmScheduler['platform'], PermissionDescription[]> = {
  android: [
    {
      name: 'exactAlarm',
      icon: AlarmClockCheck,
      title: 'Alarms & reminders',
      reason: 'Needed for any alarm',
    },
    { name: 'notifications', icon: Bell, title: 'Notifications', reason: 'For Snooze and Dismiss' },
    {
      name: 'fullScreen',
      icon: Smartphone,
      title: 'Show on lock screen',
      reason: 'Turns the screen on',
    },
  ],
  ios: [
    { name: 'exactAlarm', icon: AlarmClockCheck, title: 'Alarms', reason: 'Needed for any alarm' },
    { name: 'notifications', icon: Bell, title: 'Notifications', reason: 'Warns you of a day off' },
  ],
};

/** The permissions that this phone supports. Empty until the scheduler has answered. */
export const permissionDetailsAtom = atom((get): PermissionDetails[] => {
  const permissions = get(permissionsAtom);
  if (permissions === null) return [];
  return DESCRIPTIONS[get(servicesAtom).alarmScheduler.platform]
    .map((description) => ({ ...description, status: permissions[description.name] }))
    .filter(({ status }) => status !== 'unsupported');
});

export const missingPermissionsAtom = atom((get) =>
  get(permissionDetailsAtom).filter(({ status }) => isPermissionMissing(status)),
);

export const PERMISSION_REQUEST_FAILURE_MESSAGE = 'Couldn’t ask for that permission. Please try again.';
