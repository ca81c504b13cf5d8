import type { Advisory } from '@workday-alarm/holiday-api';

import { formatMonth } from '@/domain/format';
import { getMonthStart, type LocalDate } from '@/domain/local-time';
import { getRowPosition, type RowPosition } from '@/ui/row-position';

import {
  listMonthEntries,
  listUndatedAdvisories,
  listUpcomingEntries,
  type CalendarSources,
  type DatedEntry,
} from './calendar-entries';

type Entry = DatedEntry | { type: 'undatedAdvisory'; key: string; advisory: Advisory };

type Section = { title: string; entries: Entry[] };

export type ListItem =
  { type: 'heading'; key: string; title: string; hasIgnoreSwitch: boolean } | (Entry & { position: RowPosition });

function buildSectionItems({ title, entries }: Section, today: LocalDate): ListItem[] {
  const hasIgnoreSwitch = entries.some((entry) => entry.type === 'holiday' && entry.date >= today);
  return [
    { type: 'heading', key: `heading:${title}`, title, hasIgnoreSwitch },
    ...entries.map((entry, index) => ({ ...entry, position: getRowPosition(index, entries.length) })),
  ];
}

/** One section for each month. A year's undated advisories follow its December. */
export function buildUpcomingItems(sources: CalendarSources, today: LocalDate): ListItem[] {
  const sectionsBySortKey = new Map<string, Section>();

  function addEntry(sortKey: string, title: string, entry: Entry): void {
    const section = sectionsBySortKey.get(sortKey) ?? { title, entries: [] };
    section.entries.push(entry);
    sectionsBySortKey.set(sortKey, section);
  }

  for (const entry of listUpcomingEntries(sources, today)) {
    addEntry(getMonthStart(entry.date), formatMonth(entry.date), entry);
  }
  for (const advisory of listUndatedAdvisories(sources, today)) {
    const entry: Entry = { type: 'undatedAdvisory', key: `undatedAdvisory:${advisory.id}`, advisory };
    addEntry(`${advisory.year}-12-31`, `No date yet for ${advisory.year}`, entry);
  }
  return [...sectionsBySortKey]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .flatMap(([, section]) => buildSectionItems(section, today));
}

export function buildMonthItems(sources: CalendarSources, monthStart: LocalDate, today: LocalDate): ListItem[] {
  const entries = listMonthEntries(sources, monthStart);
  return entries.length === 0 ? [] : buildSectionItems({ title: 'Holidays and days off', entries }, today);
}
