import type { Alarm } from '@/domain/alarm';
import { describeRepeat } from '@/domain/alarm-text';
import type { AgendaEntry, DayAgenda } from '@/domain/day-agenda';
import { DEFAULT_DAY_OFF_NAME } from '@/domain/day-off';
import { getWeekdayName } from '@/domain/format';
import { getWeekday, joinDateTime, type LocalDate, type LocalDateTime, type LocalTime } from '@/domain/local-time';

export type DayAction = 'skip' | 'skipDaysOff' | 'ring' | 'ringAt' | 'reset';

export type DayAlarmModel = {
  alarm: Alarm;
  /** The ring time, or for a silent alarm the time at which "Ring anyway" would ring. */
  time: LocalTime;
  status: 'rings' | 'silent' | 'passed';
  reason: string;
  actions: DayAction[];
};

type FormatTime = (time: LocalTime) => string;

function explainOverride({ day }: AgendaEntry, formatTime: FormatTime): string {
  if (day.time === null) return 'You skipped this day';
  if (day.normalTime === null) return 'You added this day';
  return day.time === day.normalTime ? 'You chose to ring anyway' : `You moved it from ${formatTime(day.normalTime)}`;
}

function explainRepeatRule({ alarm, day }: AgendaEntry, date: LocalDate): string {
  if (day.time !== null) return describeRepeat(alarm);
  return alarm.repeat === 'roster' ? 'Rostered off' : `Not set for ${getWeekdayName(getWeekday(date))}s`;
}

function explainEntry(entry: AgendaEntry, date: LocalDate, formatTime: FormatTime): string {
  const { day } = entry;
  if (day.cause === 'override') return explainOverride(entry, formatTime);
  if (day.name === null) return explainRepeatRule(entry, date);

  const name = day.name === DEFAULT_DAY_OFF_NAME ? 'your day off' : day.name;
  if (day.time === null) return `Silent for ${name}`;
  if (day.time !== day.normalTime) return `Different time for ${name}`;
  return day.cause === 'holiday' ? 'Set to ring on holidays' : 'Set to ring on days off';
}

function buildModel(entry: AgendaEntry, date: LocalDate, now: LocalDateTime, formatTime: FormatTime): DayAlarmModel {
  const { alarm, day, isUpcoming } = entry;
  const time = day.time ?? day.normalTime ?? alarm.time;
  const isSilent = day.time === null;

  const actions: DayAction[] = [];
  if (day.cause === 'override') actions.push('reset');
  if (isUpcoming) actions.push('skip');
  if (isUpcoming && day.cause === 'dayOff' && day.time === day.normalTime) actions.push('skipDaysOff');
  if (isSilent && day.cause !== 'override' && joinDateTime(date, time) > now) actions.push('ring');
  actions.push('ringAt');

  const ringStatus = isUpcoming ? 'rings' : 'passed';
  return {
    alarm,
    time,
    status: isSilent ? 'silent' : ringStatus,
    reason: explainEntry(entry, date, formatTime),
    actions,
  };
}

/** Lists the enabled alarms. A Once alarm appears only on its own date and where it has an override. */
export function buildDayAlarmModels(agenda: DayAgenda, now: LocalDateTime, formatTime: FormatTime): DayAlarmModel[] {
  return agenda.entries
    .filter(({ alarm, day }) => alarm.repeat !== 'once' || day.normalTime !== null || day.cause === 'override')
    .map((entry) => buildModel(entry, agenda.date, now, formatTime));
}
