import { deleteDayOffRow, upsertDayOff } from '@/db/day-off-repository';
import { deleteIgnore, insertIgnore } from '@/db/holiday-repository';
import { validateDayOffDraft, type DayOffDraft } from '@/domain/day-off';
import { getDatePart } from '@/domain/local-time';
import { assertNoFieldErrors, normalizeText } from '@/domain/validation';

import type { AppStore } from './app-store';
import { commitChange } from './rearm';
import { refreshTime } from './time';

// Each command has the result of `commitChange`.

/** Creates or updates the day off. The caller supplies the id, so a repeated save adds no copy. */
export async function saveDayOff(store: AppStore, dayOffId: string, draft: DayOffDraft): Promise<boolean> {
  const { dateTime, epochMs } = refreshTime(store);
  assertNoFieldErrors('draft', validateDayOffDraft(draft, getDatePart(dateTime)));
  const dayOff = { ...draft, id: dayOffId, name: normalizeText(draft.name), createdAtMs: epochMs };
  return commitChange(store, (transaction) => upsertDayOff(transaction, dayOff));
}

export function deleteDayOff(store: AppStore, dayOffId: string): Promise<boolean> {
  return commitChange(store, (transaction) => deleteDayOffRow(transaction, dayOffId));
}

export function setHolidayIgnored(store: AppStore, holidayId: string, isIgnored: boolean): Promise<boolean> {
  const { epochMs } = refreshTime(store);
  return commitChange(store, (transaction) =>
    isIgnored ? insertIgnore(transaction, holidayId, epochMs) : deleteIgnore(transaction, holidayId),
  );
}
