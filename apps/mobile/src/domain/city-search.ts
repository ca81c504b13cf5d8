import { STATE_NAMES, type City } from '@workday-alarm/holiday-api';

/** `alias` is the suburb or town that matched, or null if the city's name or state did. */
export type CityMatch = { city: City; alias: string | null };

type IndexEntry = {
  city: City;
  stateCodeKey: string;
  stateNameKey: string;
  nameKeys: string[];
  laterWordKeys: string[];
  aliases: { alias: string; keys: string[] }[];
};

export type CityIndex = readonly IndexEntry[];

/** Lower ranks are listed first. */
const RANKS = { state: 0, nameStart: 1, statePrefix: 2, laterWord: 3, alias: 4 };

/** A shorter prefix, such as "new", is more often the start of a town's name. */
const MIN_STATE_PREFIX_LENGTH = 4;

function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      .replace(/['’\u0300-\u036f]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

function createKey(text: string): string {
  return splitWords(text).join('');
}

/** Returns the words of `name` twice: with "Mount" and "Saint" in full, and abbreviated. */
function listSpellings(name: string): string[][] {
  return [
    splitWords(name.replace(/\bMt\b/g, 'Mount').replace(/\bSt\b/g, 'Saint')),
    splitWords(name.replace(/\bMount\b/g, 'Mt').replace(/\bSaint\b/g, 'St')),
  ];
}

function listLaterWordKeys(name: string): string[] {
  return listSpellings(name).flatMap((words) => words.slice(1).map((_, index) => words.slice(index + 1).join('')));
}

function buildIndexEntry(city: City): IndexEntry {
  const stateCodeKey = createKey(city.stateCode);
  const stateNameKey = createKey(STATE_NAMES[city.stateCode]);
  // The state follows each name, so that "Perth" and "Perth, WA" are both prefixes of a key.
  const listNameKeys = (name: string): string[] =>
    listSpellings(name).flatMap((words) => [words.join('') + stateCodeKey, words.join('') + stateNameKey]);
  return {
    city,
    stateCodeKey,
    stateNameKey,
    nameKeys: listNameKeys(city.name),
    laterWordKeys: listLaterWordKeys(city.name),
    aliases: city.aliases.map((alias) => ({ alias, keys: [...listNameKeys(alias), ...listLaterWordKeys(alias)] })),
  };
}

/** Normalises every name once, so that a search only compares prefixes. */
export function buildCityIndex(cities: readonly City[]): CityIndex {
  return cities.map(buildIndexEntry);
}

function matchEntry(entry: IndexEntry, queryKey: string): { rank: number; alias: string | null } | null {
  const startsWithQuery = (key: string): boolean => key.startsWith(queryKey);
  if (queryKey === entry.stateCodeKey || queryKey === entry.stateNameKey) return { rank: RANKS.state, alias: null };
  if (entry.nameKeys.some(startsWithQuery)) return { rank: RANKS.nameStart, alias: null };
  if (queryKey.length >= MIN_STATE_PREFIX_LENGTH && startsWithQuery(entry.stateNameKey)) {
    return { rank: RANKS.statePrefix, alias: null };
  }
  if (entry.laterWordKeys.some(startsWithQuery)) return { rank: RANKS.laterWord, alias: null };
  const aliasEntry = entry.aliases.find(({ keys }) => keys.some(startsWithQuery));
  return aliasEntry ? { rank: RANKS.alias, alias: aliasEntry.alias } : null;
}

/**
 * Returns the cities whose name, alias or state has a word that starts with `query`, best match first. Case, spaces,
 * accents and punctuation are ignored. A blank query returns every city in its original order.
 */
export function searchCities(index: CityIndex, query: string): CityMatch[] {
  const queryKey = createKey(query);
  return index
    .flatMap((entry) => {
      const match = matchEntry(entry, queryKey);
      return match ? [{ ...match, city: entry.city }] : [];
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ city, alias }) => ({ city, alias }));
}

/** Returns whether `cityName` is an "Elsewhere in <state>" entry, which has no regional holidays. */
export function isElsewhereEntry(cityName: string | null): boolean {
  return cityName?.startsWith('Elsewhere in ') ?? false;
}
