import type { AlarmDraft } from './alarm';
import { describeRepeat } from './alarm-text';
import { createPresetRoster } from './roster';
import { buildDraft } from '../../test/factories';

const ROSTER = createPresetRoster('fourOnFourOff', '2027-01-12');

test.each<[string, Partial<AlarmDraft>]>([
  ['Weekdays', { repeat: 'weekdays' }],
  ['Every day', { repeat: 'daily' }],
  ['Once', { repeat: 'once' }],
  ['Saturdays', { repeat: 'weekly', days: [6] }],
  ['Mon, Wed, Fri', { repeat: 'custom', days: [1, 3, 5] }],
  ['Weekends', { repeat: 'custom', days: [6, 7] }],
  ['Weekdays', { repeat: 'custom', days: [1, 2, 3, 4, 5] }],
  ['Every day', { repeat: 'custom', days: [1, 2, 3, 4, 5, 6, 7] }],
  ['4 on 4 off', { repeat: 'roster', roster: ROSTER }],
  ['8-day roster', { repeat: 'roster', roster: { ...ROSTER, presetId: null } }],
])('repeat rule %# reads "%s"', (expectedText, fields) => {
  expect(describeRepeat(buildDraft(fields))).toBe(expectedText);
});
