import { atom } from 'jotai';

import type { Alarm } from '@/domain/alarm';
import { getNormalTime } from '@/domain/alarm-day';
import { isRingUpcoming, type AlarmStatus } from '@/domain/alarm-status';
import { getTimePart, toDayNumber, type LocalDate, type LocalDateTime, type LocalTime } from '@/domain/local-time';
import { describeNextRing, type NextRingText } from '@/domain/next-ring-text';
import { alarmStatusesAtom, workCalendarAtom } from '@/store/schedule';
import { isAlarmPermissionMissingAtom, rearmErrorAtom } from '@/store/scheduler-atoms';
import { alarmsAtom } from '@/store/stored-data';
import { nowAtom, uses24HourFormatAtom } from '@/store/time';

export type CardStatus =
  | { kind: 'off' | 'noRing' | 'noPermission' | 'notArmed' }
  | { kind: 'snoozed'; time: LocalTime }
  | ({ kind: 'upcoming' } & NextRingText);

export type CardAction = { kind: 'dismiss' } | { kind: 'skip' | 'unskip'; date: LocalDate };

/** Everything that a card shows. A card re-renders only when its model changes. */
export type AlarmCardModel = { alarm: Alarm; status: CardStatus; action: CardAction | null };

/** Returns the earliest date that the user has skipped and that would otherwise still ring before the next ring. */
function findSkippedDate(status: AlarmStatus, now: LocalDateTime): LocalDate | undefined {
  const { alarm, nextRing } = status;
  return Object.keys(alarm.overrides)
    .sort()
    .find((date) => {
      const normalTime = getNormalTime(alarm, date, toDayNumber(date));
      return (
        alarm.overrides[date]?.action === 'skip' &&
        (nextRing === null || date < nextRing.date) &&
        isRingUpcoming(status, date, normalTime ?? alarm.time, now)
      );
    });
}

/** "Unskip" replaces "Skip next", so that a double tap cannot silence two days. */
function getSkipAction(status: AlarmStatus, now: LocalDateTime): CardAction | null {
  const skippedDate = findSkippedDate(status, now);
  if (skippedDate !== undefined) return { kind: 'unskip', date: skippedDate };
  return status.nextRing === null || status.alarm.repeat === 'once'
    ? null
    : { kind: 'skip', date: status.nextRing.date };
}

export const alarmCardModelsAtom = atom((get): AlarmCardModel[] => {
  const statusesByAlarmId = new Map(get(alarmStatusesAtom).map((status) => [status.alarm.id, status]));
  const now = get(nowAtom);

  return get(alarmsAtom).map((alarm): AlarmCardModel => {
    const status = statusesByAlarmId.get(alarm.id);
    if (status === undefined) return { alarm, status: { kind: 'off' }, action: null };
    if (get(isAlarmPermissionMissingAtom)) return { alarm, status: { kind: 'noPermission' }, action: null };

    const snoozedUntil = status.activeRing?.snoozedUntil;
    if (snoozedUntil) {
      return { alarm, status: { kind: 'snoozed', time: getTimePart(snoozedUntil) }, action: { kind: 'dismiss' } };
    }
    if (get(rearmErrorAtom) !== null) return { alarm, status: { kind: 'notArmed' }, action: null };

    const text = describeNextRing(status, get(workCalendarAtom), now, get(uses24HourFormatAtom));
    return {
      alarm,
      status: text ? { kind: 'upcoming', ...text } : { kind: 'noRing' },
      action: getSkipAction(status, now),
    };
  });
});
