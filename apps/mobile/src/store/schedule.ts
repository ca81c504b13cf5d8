import { atom } from 'jotai/vanilla';

import type { Alarm } from '@/domain/alarm';
import type { AlarmPlan } from '@/domain/alarm-plan';
import { getAlarmStatus, type AlarmStatus } from '@/domain/alarm-status';
import { buildAlarmPlan } from '@/domain/build-alarm-plan';
import { getDayAgenda, type DayAgenda } from '@/domain/day-agenda';
import { findMissingHolidayYear } from '@/domain/holiday-coverage';
import type { LocalDate } from '@/domain/local-time';
import { buildDayOffNotices } from '@/domain/notifications/day-off-notices';
import { buildUpcomingAlarmNotices } from '@/domain/notifications/upcoming-alarm-notices';
import type { ScheduledNotification } from '@/domain/scheduler-state';
import { buildWorkCalendar } from '@/domain/work-calendar';

import { isAlarmPermissionMissingAtom, schedulerStateAtom } from './scheduler-atoms';
import { alarmsAtom, daysOffAtom, holidaysAtom, ignoredHolidayIdsAtom, settingsAtom } from './stored-data';
import { instantAtom, nowAtom, todayAtom, uses24HourFormatAtom } from './time';

export const workCalendarAtom = atom((get) =>
  buildWorkCalendar({
    holidays: get(holidaysAtom),
    ignoredHolidayIds: get(ignoredHolidayIdsAtom),
    daysOff: get(daysOffAtom),
    today: get(todayAtom),
  }),
);

/** Caches each alarm's plan until the alarm, the calendar or the date changes. */
const planGetterAtom = atom((get) => {
  const calendar = get(workCalendarAtom);
  const today = get(todayAtom);
  const plansByAlarm = new WeakMap<Alarm, AlarmPlan>();
  return (alarm: Alarm): AlarmPlan => {
    const plan = plansByAlarm.get(alarm) ?? buildAlarmPlan(alarm, calendar, today);
    plansByAlarm.set(alarm, plan);
    return plan;
  };
});

const enabledAlarmsAtom = atom((get) => get(alarmsAtom).filter((alarm) => alarm.enabled));

export const alarmPlansAtom = atom((get) => get(enabledAlarmsAtom).map(get(planGetterAtom)));

/** One status for each enabled alarm, ordered by time of day. */
export const alarmStatusesAtom = atom((get): AlarmStatus[] => {
  const getPlan = get(planGetterAtom);
  const schedulerState = get(schedulerStateAtom);
  const instant = get(instantAtom);
  return get(enabledAlarmsAtom).map((alarm) => getAlarmStatus(alarm, getPlan(alarm), schedulerState, instant));
});

export const missingHolidayYearAtom = atom((get) =>
  findMissingHolidayYear(get(alarmStatusesAtom), get(holidaysAtom), get(nowAtom)),
);

export const notificationsAtom = atom((get): ScheduledNotification[] => {
  // Each notification promises a ring, and without the permission none sounds.
  if (get(isAlarmPermissionMissingAtom)) return [];

  const { showsDayOffNotices, showsUpcomingAlarmNotices } = get(settingsAtom);
  const statuses = get(alarmStatusesAtom);
  const now = get(nowAtom);
  const uses24HourFormat = get(uses24HourFormatAtom);
  return [
    ...(showsDayOffNotices ? buildDayOffNotices(statuses, get(workCalendarAtom), now, uses24HourFormat) : []),
    ...(showsUpcomingAlarmNotices ? buildUpcomingAlarmNotices(statuses, now, uses24HourFormat) : []),
  ];
});

/** A function that returns any date's agenda. It changes whenever an agenda may have changed. */
export const agendaGetterAtom = atom((get) => {
  const statuses = get(alarmStatusesAtom);
  const calendar = get(workCalendarAtom);
  const now = get(nowAtom);
  return (date: LocalDate): DayAgenda => getDayAgenda(date, statuses, calendar, now);
});
