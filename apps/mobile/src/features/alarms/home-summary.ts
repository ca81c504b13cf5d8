import { describeCountdown, getNextSound, type NextSound } from '@/common/next-sound';
import type { Alarm } from '@/domain/alarm';
import type { AlarmStatus, Instant } from '@/domain/alarm-status';
import type { DayAgenda } from '@/domain/day-agenda';
import { capitalize, formatDate, formatRelativeDate, formatTime, getTimeParts, type TimeParts } from '@/domain/format';
import { addDays, getDatePart, getTimePart, type LocalDate } from '@/domain/local-time';
import type { Clock } from '@/services/clock';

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
  clock: Clock;
  uses24HourFormat: boolean;
};

function findEarliestSound(statuses: readonly AlarmStatus[]): NextSound | undefined {
  const sounds = statuses.flatMap((status) => getNextSound(status) ?? []);
  const [earliestDateTime] = sounds.map(({ dateTime }) => dateTime).sort();
  return sounds.find(({ dateTime }) => dateTime === earliestDateTime);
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

  return {
    variant: dayOffCaption === null ? 'workday' : 'dayOff',
    caption: sound.isSnooze ? 'Snoozed until' : (dayOffCaption ?? usualCaption),
    headline: getTimeParts(getTimePart(sound.dateTime), input.uses24HourFormat),
    detail: describeCountdown(sound, input.now, input.clock),
  };
}

/** Answers "when will I be woken, and why?" for the coming morning. */
export function buildHomeSummary(input: HomeSummaryInput): HomeSummary {
  const sound = findEarliestSound(input.statuses);
  if (sound === undefined) {
    return input.statuses.length === 0
      ? { variant: 'dayOff', caption: 'No alarm is on', headline: 'All off', detail: 'Switch one on to be woken' }
      : {
          variant: 'dayOff',
          caption: 'No alarm is coming up',
          headline: 'All quiet',
          detail: 'Tap an alarm to change it',
        };
  }

  const morning = getComingMorning(input);
  const soundDate = getDatePart(sound.dateTime);
  if (soundDate <= morning) return summarizeSound(sound, input);

  const today = getDatePart(input.now.dateTime);
  const dayName = formatRelativeDate(morning, today);
  const agenda = input.getAgenda(morning);
  const isRosteredOff = agenda.entries.some(({ alarm, day }) => alarm.repeat === 'roster' && day.normalTime === null);
  const usualCaption = isRosteredOff ? `Rostered off ${dayName}` : `No alarm ${dayName}`;
  return {
    variant: 'dayOff',
    caption: getDayOffCaption(agenda, dayName) ?? usualCaption,
    headline: 'Sleep in',
    detail: `Next alarm ${formatDate(soundDate, today)}, ${formatTime(getTimePart(sound.dateTime), input.uses24HourFormat)}`,
  };
}
