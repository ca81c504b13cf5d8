import { deleteAlarmRow, findAlarm, upsertAlarm } from '@/db/alarm-repository';
import type { Alarm, AlarmDraft, DateOverride } from '@/domain/alarm';
import { applyDraft, applyEnabled, applyOverride, createAlarm } from '@/domain/alarm-changes';
import { getUnfinishedOnceRing } from '@/domain/alarm-status';
import { validateAlarmDraft, validateOverride } from '@/domain/alarm-validation';
import { getDatePart, type LocalDate, type LocalDateTime } from '@/domain/local-time';
import { assertNoFieldErrors, type FieldErrors } from '@/domain/validation';

import type { AppStore } from './app-store';
import { commitChange } from './rearm';
import { alarmStatusesAtom } from './schedule';
import { refreshTime } from './time';

// Each command has the result of `commitChange`.

/** Validates `draft` against the current time and the stored alarm's unfinished ring. */
export function getAlarmDraftErrors(store: AppStore, alarmId: string, draft: AlarmDraft): FieldErrors<AlarmDraft> {
  const now = refreshTime(store).dateTime;
  const status = store.get(alarmStatusesAtom).find(({ alarm }) => alarm.id === alarmId);
  return validateAlarmDraft(draft, now, status && getUnfinishedOnceRing(status));
}

/** Creates or updates the alarm and switches it on. The caller supplies the id, so a repeated save adds no copy. */
export async function saveAlarm(store: AppStore, alarmId: string, draft: AlarmDraft): Promise<boolean> {
  assertNoFieldErrors('draft', getAlarmDraftErrors(store, alarmId, draft));
  const { dateTime, epochMs } = refreshTime(store);
  return commitChange(store, (transaction) => {
    const storedAlarm = findAlarm(transaction, alarmId);
    const alarm = storedAlarm
      ? applyDraft(storedAlarm, draft, dateTime)
      : createAlarm(alarmId, draft, dateTime, epochMs);
    upsertAlarm(transaction, { ...alarm, updatedAtMs: epochMs });
  });
}

function updateAlarm(
  store: AppStore,
  alarmId: string,
  applyChange: (alarm: Alarm, now: LocalDateTime) => Alarm,
): Promise<boolean> {
  const { dateTime, epochMs } = refreshTime(store);
  return commitChange(store, (transaction) => {
    const alarm = findAlarm(transaction, alarmId);
    if (alarm === undefined) throw new RangeError(`alarmId must identify a stored alarm; received ${alarmId}`);
    upsertAlarm(transaction, { ...applyChange(alarm, dateTime), updatedAtMs: epochMs });
  });
}

export function setAlarmEnabled(store: AppStore, alarmId: string, enabled: boolean): Promise<boolean> {
  return updateAlarm(store, alarmId, (alarm, now) => applyEnabled(alarm, enabled, now));
}

/** A null `override` resets the date. */
export async function setDateOverride(
  store: AppStore,
  alarmId: string,
  date: LocalDate,
  override: DateOverride | null,
): Promise<boolean> {
  assertNoFieldErrors('{ date, override }', validateOverride(date, override));
  return updateAlarm(store, alarmId, (alarm, now) => applyOverride(alarm, date, override, getDatePart(now)));
}

export function deleteAlarm(store: AppStore, alarmId: string): Promise<boolean> {
  return commitChange(store, (transaction) => deleteAlarmRow(transaction, alarmId));
}

/** Undoes `deleteAlarm`. */
export function restoreDeletedAlarm(store: AppStore, alarm: Alarm): Promise<boolean> {
  return commitChange(store, (transaction) => upsertAlarm(transaction, alarm));
}

/** Silences the alarm on every personal day off, whatever it does on holidays. */
export function skipDaysOff(store: AppStore, alarmId: string): Promise<boolean> {
  return updateAlarm(store, alarmId, (alarm) => ({ ...alarm, dayOffMode: 'skip' }));
}
