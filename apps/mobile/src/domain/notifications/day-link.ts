import type { LocalDate } from '../local-time';

/** Returns the deep link that opens the day sheet of `date`. */
export function getDayLink(date: LocalDate): string {
  return `workdayalarm://day/${date}`;
}
