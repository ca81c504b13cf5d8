import isEqual from 'fast-deep-equal';

import { usesAltTime, type Alarm, type AlarmDraft, type DateOverride } from './alarm';
import { getOnceDate, hasOnceDatePassed } from './alarm-draft';
import { addDays, getNextDateOfTime, type LocalDate, type LocalDateTime } from './local-time';
import { normalizeText } from './validation';
import { HISTORY_DAY_COUNT } from './work-calendar';

/** Clears the fields that the draft's modes do not read, so that equal schedules have equal fields. */
function normalizeDraft(draft: AlarmDraft, now: LocalDateTime): AlarmDraft {
  return {
    ...draft,
    label: normalizeText(draft.label),
    days: draft.repeat === 'weekly' || draft.repeat === 'custom' ? [...draft.days].sort() : [],
    onceDate: draft.repeat === 'once' ? getOnceDate(draft, now) : null,
    roster: draft.repeat === 'roster' ? draft.roster : null,
    altTime: usesAltTime(draft) ? draft.altTime : null,
  };
}

function getScheduleFields({ time, altTime, repeat, days, onceDate, roster }: AlarmDraft): unknown[] {
  return [time, altTime, repeat, days, onceDate, roster?.startDate, roster?.days];
}

function startRevision(alarm: Alarm): Alarm {
  // An earlier override could silence a rescheduled Once alarm, or add a second ring to it.
  const overrides = alarm.repeat === 'once' ? {} : alarm.overrides;
  return { ...alarm, overrides, scheduleRevision: alarm.scheduleRevision + 1 };
}

export function createAlarm(id: string, draft: AlarmDraft, now: LocalDateTime, nowMs: number): Alarm {
  return {
    ...normalizeDraft(draft, now),
    id,
    enabled: true,
    overrides: {},
    scheduleRevision: 1,
    createdAtMs: nowMs,
    updatedAtMs: nowMs,
  };
}

/** Applies `draft` to `alarm` and switches the alarm on. */
export function applyDraft(alarm: Alarm, draft: AlarmDraft, now: LocalDateTime): Alarm {
  const editedAlarm = { ...alarm, ...normalizeDraft(draft, now), enabled: true };
  const isSameSchedule = alarm.enabled && isEqual(getScheduleFields(alarm), getScheduleFields(editedAlarm));
  return isSameSchedule ? editedAlarm : startRevision(editedAlarm);
}

export function applyEnabled(alarm: Alarm, enabled: boolean, now: LocalDateTime): Alarm {
  if (!enabled || alarm.enabled) return { ...alarm, enabled };
  const onceDate = hasOnceDatePassed(alarm, now) ? getNextDateOfTime(alarm.time, now) : alarm.onceDate;
  return startRevision({ ...alarm, enabled, onceDate });
}

/** Sets the override on `date`, or removes it if `override` is null. Expired overrides are dropped. */
export function applyOverride(alarm: Alarm, date: LocalDate, override: DateOverride | null, today: LocalDate): Alarm {
  const firstDate = addDays(today, -HISTORY_DAY_COUNT);
  const overrides = Object.fromEntries(
    Object.entries(alarm.overrides).filter(([overrideDate]) => overrideDate >= firstDate && overrideDate !== date),
  );
  if (override !== null) overrides[date] = override;
  return { ...alarm, overrides, scheduleRevision: alarm.scheduleRevision + (date === today ? 1 : 0) };
}
