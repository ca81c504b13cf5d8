import { atom, type Getter } from 'jotai';

import { formatDate, formatRelativeDate, formatTime } from '@/domain/format';
import { isPermissionMissing, type PermissionName } from '@/domain/scheduler-state';
import { getLastSyncAt } from '@/domain/settings';
import { servicesAtom } from '@/store/app-store';
import { missingHolidayYearAtom } from '@/store/schedule';
import { permissionsAtom, rearmErrorAtom, schedulerStateAtom } from '@/store/scheduler-atoms';
import { settingsAtom } from '@/store/stored-data';
import { todayAtom, uses24HourFormatAtom } from '@/store/time';

export type BannerFix = PermissionName | 'rearm' | 'acknowledge' | 'sync' | 'changeCity' | 'review';

type HomeBannerModel = { tone: 'error' | 'warning'; message: string; fixLabel: string; fix: BannerFix };

const PERMISSION_MESSAGES = {
  android: {
    exactAlarm: 'Alarms can’t ring on time — allow Alarms & reminders',
    notifications: 'Alarms will ring with no Snooze or Dismiss — allow notifications',
    fullScreen: 'Alarms can’t fill the lock screen — allow full-screen alerts',
  },
  ios: {
    exactAlarm: 'Alarms can’t ring — allow Alarms for this app',
    notifications: 'You won’t be told about holidays — allow notifications',
    fullScreen: null,
  },
};

function getRearmBanner(get: Getter): HomeBannerModel | null {
  if (get(rearmErrorAtom) === null) return null;
  return { tone: 'error', message: 'Your alarms are saved but couldn’t be set', fixLabel: 'Retry', fix: 'rearm' };
}

function getPermissionBanner(get: Getter, name: PermissionName): HomeBannerModel | null {
  const message = PERMISSION_MESSAGES[get(servicesAtom).alarmScheduler.platform][name];
  if (message === null || !isPermissionMissing(get(permissionsAtom)?.[name])) return null;
  return { tone: name === 'exactAlarm' ? 'error' : 'warning', message, fixLabel: 'Allow', fix: name };
}

function getMissedBanner(get: Getter): HomeBannerModel | null {
  const descriptions = get(schedulerStateAtom).missedRings.map(
    ({ label, date, time }) =>
      `${label || 'an alarm'} at ${formatTime(time, get(uses24HourFormatAtom))} ${formatRelativeDate(date, get(todayAtom))}`,
  );
  if (descriptions.length === 0) return null;
  const message = `Missed ${descriptions.join(' and ')}`;
  return { tone: 'error', message, fixLabel: 'OK', fix: 'acknowledge' };
}

function getAlarmLimitBanner(get: Getter): HomeBannerModel | null {
  const { armedUntilDate } = get(schedulerStateAtom);
  if (armedUntilDate === null) return null;
  const message = `Your iPhone has room for alarms only until ${formatDate(armedUntilDate)}`;
  return { tone: 'warning', message, fixLabel: 'Review', fix: 'review' };
}

function getHolidayBanner(get: Getter): HomeBannerModel | null {
  const settings = get(settingsAtom);
  if (getLastSyncAt(settings) === null) {
    const banner = { tone: 'warning', message: 'Holidays not synced' } as const;
    return settings.syncFailure === 'cityNotSupported'
      ? { ...banner, fixLabel: 'Change city', fix: 'changeCity' }
      : { ...banner, fixLabel: 'Sync', fix: 'sync' };
  }
  const year = get(missingHolidayYearAtom);
  return year === null
    ? null
    : { tone: 'warning', message: `Holiday data missing for ${year}`, fixLabel: 'Sync', fix: 'sync' };
}

/** The most serious problem, or null. */
export const homeBannerModelAtom = atom(
  (get) =>
    getPermissionBanner(get, 'exactAlarm') ??
    getRearmBanner(get) ??
    getMissedBanner(get) ??
    getAlarmLimitBanner(get) ??
    getPermissionBanner(get, 'notifications') ??
    getPermissionBanner(get, 'fullScreen') ??
    getHolidayBanner(get),
);
