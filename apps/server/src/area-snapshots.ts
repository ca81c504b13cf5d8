import { getDayOfWeek, parseDate } from '@internationalized/date';
import { type Advisory, CITIES, type City, type Holiday } from '@workday-alarm/holiday-api';

import { getCityCalendar } from './city-calendar';
import { type HolidayTable, listYears } from './holiday-table';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Cities with the same state and regions form one holiday area. */
function getSnapshotFileName(city: City): string {
  return `${[city.stateCode.toLowerCase(), ...city.regionIds].join('.')}.txt`;
}

function formatDate(date: string | null): string {
  return date === null ? 'not announced' : `${date} ${WEEKDAY_NAMES[getDayOfWeek(parseDate(date), 'en-AU', 'mon')]}`;
}

function formatEntry({ date, tier, name, id }: Holiday | Advisory): string {
  return `${formatDate(date).padEnd(14)}  ${tier.padEnd(8)}  ${name.padEnd(30)}  ${id}`;
}

function formatYear(table: HolidayTable, city: City, year: number): string {
  const { holidays, advisories } = getCityCalendar(table, city, year, year);
  return [
    `# ${year}`,
    ...holidays.map((holiday) => `holiday   ${formatEntry(holiday)}`),
    ...advisories.map((advisory) => `advisory  ${formatEntry(advisory)}  (${advisory.kind}: ${advisory.detail})`),
  ].join('\n');
}

function formatArea(table: HolidayTable, city: City): string {
  const areaCities = CITIES.filter((other) => getSnapshotFileName(other) === getSnapshotFileName(city));
  const header = ['# Cities', ...areaCities.map(({ name, id }) => `${name} (${id})`)].join('\n');
  return `${[header, ...listYears(table).map((year) => formatYear(table, city, year))].join('\n\n')}\n`;
}

/** Returns the text of each holiday area's snapshot, by file name. */
export function createAreaSnapshots(table: HolidayTable): Map<string, string> {
  return new Map(CITIES.map((city) => [getSnapshotFileName(city), formatArea(table, city)]));
}
