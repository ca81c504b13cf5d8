import type { Advisory } from '@workday-alarm/holiday-api';

import { MAX_DAY_OFF_NAME_LENGTH } from '@/domain/day-off';
import { countCharacters, normalizeText } from '@/domain/validation';

/** Returns the name of a day off made from `advisory`, truncated to `MAX_DAY_OFF_NAME_LENGTH` with an ellipsis. */
export function getAdvisoryDayOffName(advisory: Pick<Advisory, 'name'>): string {
  const name = normalizeText(advisory.name);
  if (countCharacters(name) <= MAX_DAY_OFF_NAME_LENGTH) return name;
  const keptCharacters = Array.from(name).slice(0, MAX_DAY_OFF_NAME_LENGTH - 1);
  return `${keptCharacters.join('').trimEnd()}…`;
}
