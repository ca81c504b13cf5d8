import type { Alarm } from '@/domain/alarm';
import type { AlarmStatus, Instant } from '@/domain/alarm-status';
import type { DayAgenda } from '@/domain/day-agenda';
import {
  capitalize,
  formatDate,
  formatDuration,
  formatRelativeDate,
  formatTime,
  getTimeParts,
  type TimeParts,
} from '@/domain/format';
import {
  addDays,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDate,
  type LocalDateTime,
} from '@/domain/local-time';

/** Before this time, the coming morning is today's. */
const NIGHT_END_TIME = '04:00';

export type HomeSummary = {
  variant: 'workday' | 'dayOff';
  caption: string;
  headline: TimeParts | string;
  detail: string;
};

export type HomeSummaryInput = {
  statuses: readonly AlarmStatus[];
  getAgenda: (date: LocalDate) => DayAgenda;
  now: Instant;
  convertToEpochMs: (dateTime: LocalDateTime) => number;
  uses24HourFormat: boolean;
};

type NextSound = { alarm: Alarm; dateTime: LocalDateTime; epochMs?: number; isSnooze: boolean };

function findNextSound(statuses: readonly AlarmStatus[]): NextSound | undefined {
  return statuses
    .flatMap(({ alarm, activeRing, nextRing }): NextSound[] => {
      if (activeRing?.snoozedUntil) return [{ alarm, dateTime: activeRing.snoozedUntil, isSnooze: true }];
      if (nextRing === null) return [];
      return [
        { alarm, dateTime: joinDateTime(nextRing.date, nextRing.time), epochMs: nextRing.epochMs, isSnooze: false },
      ];
    })
    .reduce<NextSound | undefined>(
      (first, sound) => (first && first.dateTime <= sound.dateTime ? first : sound),
      undefined,
    );
}

/** Returns today while its usual alarm time is still ahead, and otherwise tomorrow. */
function getComingMorning({ getAgenda, now }: HomeSummaryInput): LocalDate {
  const today = getDatePart(now.dateTime);
  const time = getTimePart(now.dateTime);
  const hasSilencedTimeAhead = getAgenda(today).entries.some(
    ({ day }) => day.time === null && day.normalTime !== null && day.normalTime > time,
  );
  return time < NIGHT_END_TIME || hasSilencedTimeAhead ? today : addDays(today, 1);
}

function isWorkAlarm({ repeat, holidayMode }: Alarm): boolean {
  return repeat === 'weekdays' || repeat === 'roster' || (repeat === 'custom' && holidayMode !== 'ring');
}

function getDayOffCaption({ holidayName, dayOffName }: DayAgenda, dayName: string): string | null {
  const name = holidayName ?? (dayOffName === null ? null : 'a day off');
  return name === null ? null : `${capitalize(dayName)} is ${name}`;
}

function summarizeSound(sound: NextSound, input: HomeSummaryInput): HomeSummary {
  const date = getDatePart(sound.dateTime);
  const dayName = formatRelativeDate(date, getDatePart(input.now.dateTime));
  const dayOffCaption = getDayOffCaption(input.getAgenda(date), dayName);
  const usualCaption = isWorkAlarm(sound.alarm) ? `${capitalize(dayName)} is a work day` : `Next alarm ${dayName}`;
  // A snooze ends at a fraction of a minute that its local time omits, so both ends are whole minutes.
  const startMs = sound.isSnooze ? input.convertToEpochMs(input.now.dateTime) : input.now.epochMs;
  return {
    variant: dayOffCaption === null ? 'workday' : 'dayOff',
    caption: sound.isSnooze ? 'Snoozed until' : (dayOffCaption ?? usualCaption),
    headline: getTimeParts(getTimePart(sound.dateTime), input.uses24HourFormat),
    detail: `Rings in ${formatDuration((sound.epochMs ?? input.convertToEpochMs(sound.dateTime)) - startMs)}`,
  };
}

/** Answers "when will I be woken, and why?" for the coming morning. */
export function buildHomeSummary(input: HomeSummaryInput): HomeSummary {
  const sound = findNextSound(input.statuses);
  if (sound === undefined) {
    return input.statuses.length === 0
      ? { variant: 'dayOff', caption: 'No alarm is on', headline: 'All off', detail: 'Switch one on to be woken' }
      : { variant: 'dayOff', caption: 'No alarm is coming up', headline: 'All quiet', detail: 'Edit one to be woken' };
  }

  const morning = getComingMorning(input);
  const soundDate = getDatePart(sound.dateTime);
  if (soundDate <= morning) return summarizeSound(sound, input);

  const today = getDatePart(input.now.dateTime);
  const dayName = formatRelativeDate(morning, today);
  return {
    variant: 'dayOff',
    caption: getDayOffCaption(input.getAgenda(morning), dayName) ?? `No alarm ${dayName}`,
    headline: 'Sleep in',
    detail: `Next alarm ${formatDate(soundDate, today)}, ${formatTime(getTimePart(sound.dateTime), input.uses24HourFormat)}`,
  };
}
