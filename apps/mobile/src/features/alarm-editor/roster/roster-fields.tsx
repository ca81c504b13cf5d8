import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { setCustomRoster, setRoster, setRosterPreset } from '@/domain/alarm-draft';
import { formatCount } from '@/domain/format';
import {
  MAX_ROSTER_DAY_COUNT,
  MIN_ROSTER_DAY_COUNT,
  ROSTER_PRESET_IDS,
  ROSTER_PRESETS,
  type Roster,
  type RosterPresetId,
} from '@/domain/roster';
import { setRosterLength } from '@/domain/roster-changes';
import { todayAtom } from '@/store/time';
import type { ChipOption } from '@/ui/chip';
import { ChoiceChips } from '@/ui/choice-chips';
import { ListRow } from '@/ui/list-row';
import { RowPanel } from '@/ui/row-panel';
import { Stepper } from '@/ui/stepper';

import type { FieldProps } from '../field-props';
import { RosterDaysPanel } from './roster-days-panel';
import { StartDateRow } from './start-date-row';

type Pattern = RosterPresetId | 'custom';

const PATTERN_OPTIONS: ChipOption<Pattern>[] = [
  ...ROSTER_PRESET_IDS.map((presetId) => ({ value: presetId, label: ROSTER_PRESETS[presetId].name })),
  { value: 'custom', label: 'My own cycle' },
];

export function RosterFields({ draft, roster, onChange }: FieldProps & { roster: Roster }): ReactElement {
  const today = useAtomValue(todayAtom);
  const selectedPattern = roster.presetId ?? 'custom';

  function selectPattern(pattern: Pattern): void {
    if (pattern === selectedPattern) return;
    onChange(pattern === 'custom' ? setCustomRoster(draft, roster) : setRosterPreset(draft, pattern, today));
  }

  function changeRoster(newRoster: Roster): void {
    onChange(setRoster(draft, newRoster));
  }

  return (
    <>
      <RowPanel title="Pattern">
        <ChoiceChips
          label="Pattern"
          options={PATTERN_OPTIONS}
          value={selectedPattern}
          onChange={selectPattern}
          columnCount={2}
        />
      </RowPanel>
      {/* Shown for presets too: editing a day makes the cycle custom, and a new row would move the calendar. */}
      <ListRow
        title="Repeats every"
        control={
          <Stepper
            label="cycle length"
            value={roster.days.length}
            min={MIN_ROSTER_DAY_COUNT}
            max={MAX_ROSTER_DAY_COUNT}
            formatValue={(dayCount) => formatCount(dayCount, 'day')}
            onChange={(dayCount) => changeRoster(setRosterLength(roster, dayCount))}
          />
        }
      />
      <StartDateRow roster={roster} onChange={changeRoster} />
      <RosterDaysPanel roster={roster} alarmTime={draft.time} onChange={changeRoster} />
    </>
  );
}
