import type { Alarm, AlarmDraft, HolidayMode, RepeatMode } from './alarm';
import {
  addDays,
  getDatePart,
  getNextDateOfTime,
  getWeekday,
  getWeekStart,
  joinDateTime,
  MONDAY_TO_FRIDAY,
  type LocalDate,
  type LocalDateTime,
} from './local-time';
import { createPresetRoster, hasWeekendsOff, ROSTER_PRESETS, type Roster, type RosterPresetId } from './roster';
import { DEFAULT_TONE_ID } from './tones';

const DEFAULT_ALT_TIME = '09:00';

export function createAlarmDraft(defaultHolidayMode: HolidayMode): AlarmDraft {
  return {
    time: '06:30',
    label: '',
    repeat: 'weekdays',
    days: [],
    onceDate: null,
    roster: null,
    holidayMode: defaultHolidayMode,
    holidayModeTouched: false,
    dayOffMode: null,
    altTime: DEFAULT_ALT_TIME,
    toneId: DEFAULT_TONE_ID,
    vibrate: true,
    snoozeMinutes: 9,
    maxSnoozeCount: 3,
  };
}

export function hasOnceDatePassed(draft: AlarmDraft, now: LocalDateTime): boolean {
  return draft.onceDate !== null && joinDateTime(draft.onceDate, draft.time) <= now;
}

/** Returns the draft that edits `alarm`. A passed Once date is cleared unless its ring is still active. */
export function convertToDraft(alarm: Alarm, now: LocalDateTime, hasActiveRing: boolean): AlarmDraft {
  const { id, enabled, overrides, scheduleRevision, createdAtMs, updatedAtMs, ...draft } = alarm;
  return {
    ...draft,
    onceDate: hasOnceDatePassed(draft, now) && !hasActiveRing ? null : draft.onceDate,
    altTime: draft.altTime ?? DEFAULT_ALT_TIME,
  };
}

export function getOnceDate(draft: AlarmDraft, now: LocalDateTime): LocalDate {
  return draft.onceDate ?? getNextDateOfTime(draft.time, now);
}

function getInitialHolidayMode(draft: AlarmDraft, defaultHolidayMode: HolidayMode): HolidayMode {
  if (draft.repeat === 'weekdays' || draft.repeat === 'custom') return defaultHolidayMode;
  const presetId = draft.repeat === 'roster' ? draft.roster?.presetId : null;
  return presetId && ROSTER_PRESETS[presetId].isWeekdayWork ? 'skip' : 'ring';
}

function applyInitialHolidayMode(draft: AlarmDraft, defaultHolidayMode: HolidayMode): AlarmDraft {
  return draft.holidayModeTouched ? draft : { ...draft, holidayMode: getInitialHolidayMode(draft, defaultHolidayMode) };
}

/** Selects a roster preset. Weekday work starts next Monday, and shift work today. */
export function setRosterPreset(draft: AlarmDraft, presetId: RosterPresetId, today: LocalDate): AlarmDraft {
  const startDate = ROSTER_PRESETS[presetId].isWeekdayWork ? addDays(getWeekStart(today), 7) : today;
  const roster: Roster = { ...createPresetRoster(presetId, startDate), isSuggested: true };
  return applyInitialHolidayMode({ ...draft, repeat: 'roster', roster }, 'skip');
}

/** Keeps the current days as the template of a custom cycle, which rings on holidays by default. */
export function setCustomRoster(draft: AlarmDraft, roster: Roster): AlarmDraft {
  return applyInitialHolidayMode({ ...draft, roster: { ...roster, presetId: null } }, 'skip');
}

/** Applies an edit to the cycle. A weekday preset that is edited into shift work loses its default of Skip. */
export function setRoster(draft: AlarmDraft, { isSuggested, ...roster }: Roster): AlarmDraft {
  const keepsHolidayMode = draft.holidayModeTouched || hasWeekendsOff(roster);
  return { ...draft, roster, holidayMode: keepsHolidayMode ? draft.holidayMode : 'ring' };
}

/** Selects `repeat`, gives the fields that it reads a valid value, and applies its default holiday mode. */
export function setRepeatMode(
  draft: AlarmDraft,
  repeat: RepeatMode,
  now: LocalDateTime,
  defaultHolidayMode: HolidayMode,
): AlarmDraft {
  if (repeat === draft.repeat) return draft;
  if (repeat === 'roster' && draft.roster === null) return setRosterPreset(draft, 'nineDayFortnight', getDatePart(now));

  let { days } = draft;
  if (repeat === 'weekly' && days.length !== 1) days = [getWeekday(getNextDateOfTime(draft.time, now))];
  if (repeat === 'custom' && days.length === 0) days = [...MONDAY_TO_FRIDAY];
  return applyInitialHolidayMode({ ...draft, repeat, days }, defaultHolidayMode);
}

export function setHolidayMode(draft: AlarmDraft, holidayMode: HolidayMode): AlarmDraft {
  return { ...draft, holidayMode, holidayModeTouched: true };
}
