import { STATE_NAMES, type City } from '@workday-alarm/holiday-api';

import { isElsewhereEntry, type CityMatch } from '@/domain/city-search';
import { getRowPosition, type RowPosition } from '@/ui/row-position';

export type CityListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'city'; key: string; city: City; note: string | null; position: RowPosition };

/** Returns the area note, preceded by the matched alias unless the note already names it. */
function describeMatch({ city: { areaNote }, alias }: CityMatch): string | null {
  if (alias === null || areaNote?.includes(alias)) return areaNote;
  return areaNote === null ? `Matches ${alias}` : `Matches ${alias} · ${areaNote}`;
}

function buildSection(title: string, matches: CityMatch[]): CityListItem[] {
  return [
    { type: 'heading', key: title, title },
    ...matches.map((match, index): CityListItem => ({
      type: 'city',
      key: match.city.id,
      city: match.city,
      note: describeMatch(match),
      position: getRowPosition(index, matches.length),
    })),
  ];
}

/** Groups `matches` by state. The states are in the order of their first match. */
function buildStateSections(matches: CityMatch[]): CityListItem[] {
  const stateCodes = [...new Set(matches.map(({ city }) => city.stateCode))];
  return stateCodes.flatMap((stateCode) =>
    buildSection(
      STATE_NAMES[stateCode],
      matches.filter(({ city }) => city.stateCode === stateCode),
    ),
  );
}

/** Lists the city `pinnedCityId` first, so that it is visible without scrolling, and the others by state. */
export function buildSections(matches: CityMatch[], pinnedCityId: string | null): CityListItem[] {
  const pinnedMatch = matches.find(({ city }) => city.id === pinnedCityId);
  const stateSections = buildStateSections(matches.filter((match) => match !== pinnedMatch));
  return pinnedMatch ? [...buildSection('Current city', [pinnedMatch]), ...stateSections] : stateSections;
}

/** Lists the "Elsewhere in <state>" entries, for a search without a match. */
export function buildElsewhereSection(cities: readonly City[]): CityListItem[] {
  const matches = cities.filter(({ name }) => isElsewhereEntry(name)).map((city) => ({ city, alias: null }));
  return buildSection('States and territories', matches);
}
