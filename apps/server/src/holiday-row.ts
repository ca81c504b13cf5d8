import type { Advisory, StateCode } from '@workday-alarm/holiday-api';

import type { DateRow, HolidayDefinition } from './data-file';

const UNANNOUNCED_DETAIL = 'The date has not been announced yet.';

/** One holiday in one year, for a whole state or for one region. */
export type HolidayRow = Omit<Advisory, 'kind' | 'detail'> & {
  stateCode: StateCode;
  key: string;
  /** Null for a confirmed, full-day holiday that applies to every worker. */
  advisory: Pick<Advisory, 'kind' | 'detail'> | null;
  /** The id of the state-wide row that this row replaces in its region. */
  replacedId: string | null;
  /** `<file>:<line>` of the row in the data directory. */
  location: string;
};

type RowOrigin = Pick<HolidayRow, 'stateCode' | 'regionId' | 'location'>;

/** The id omits the date and name, so a user's ignore survives a correction of either. */
function createHolidayId(stateCode: StateCode, regionId: string | null, year: number, key: string): string {
  const state = stateCode.toLowerCase();
  return regionId === null ? `${state}-${year}-${key}` : `${state}-${regionId}-${year}-${key}`;
}

function getAdvisory(definition: HolidayDefinition, dateRow: DateRow): HolidayRow['advisory'] {
  if (dateRow.unconfirmed !== undefined) return { kind: 'unconfirmed', detail: dateRow.unconfirmed };
  if (dateRow.date === undefined) return { kind: 'unconfirmed', detail: UNANNOUNCED_DETAIL };
  return definition.limit ?? null;
}

export function createHolidayRow(definition: HolidayDefinition, dateRow: DateRow, origin: RowOrigin): HolidayRow {
  const year = dateRow.year ?? Number(dateRow.date?.slice(0, 4));
  return {
    ...origin,
    id: createHolidayId(origin.stateCode, origin.regionId, year, definition.key),
    key: definition.key,
    name: definition.name,
    tier: definition.tier,
    year,
    date: dateRow.date ?? null,
    advisory: getAdvisory(definition, dateRow),
    replacedId: dateRow.replaces === undefined ? null : createHolidayId(origin.stateCode, null, year, dateRow.replaces),
  };
}
