import {
  floorMod,
  getWeekday,
  listDates,
  MONDAY_TO_FRIDAY,
  toDayNumber,
  type LocalDate,
  type LocalTime,
} from './local-time';

export const MIN_ROSTER_DAY_COUNT = 2;
export const MAX_ROSTER_DAY_COUNT = 56;

export type RosterDay = {
  isWorkDay: boolean;
  /** Null follows the alarm's time. */
  time: LocalTime | null;
};

export const ROSTER_PRESET_IDS = [
  'nineDayFortnight',
  'fourWeeklyRdo',
  'alternateWeeks',
  'fourOnFourOff',
  'fourteenOnSevenOff',
] as const;

export type RosterPresetId = (typeof ROSTER_PRESET_IDS)[number];

/** A cycle that repeats in both directions from `startDate`, the date of `days[0]`. */
export type Roster = {
  /** Null once the user has changed the length, or which days are work days. */
  presetId: RosterPresetId | null;
  startDate: LocalDate;
  days: RosterDay[];
  /** Only in a draft: the app chose `startDate`, and the user has not yet edited or confirmed the roster. */
  isSuggested?: true;
};

export type RosterPreset = {
  name: string;
  /** Whether `startDate` is a rostered day off (RDO) or the first of a run of work days. */
  startsOn: 'rdo' | 'workDay';
  dayCount: number;
  /** Weekday work has its weekends off, and skips holidays by default. */
  isWeekdayWork: boolean;
  /** Whether the day at `dayIndex` is rostered on, weekends aside. */
  isRosteredOn: (dayIndex: number) => boolean;
};

export const ROSTER_PRESETS: Record<RosterPresetId, RosterPreset> = {
  nineDayFortnight: {
    name: 'Nine-day fortnight',
    startsOn: 'rdo',
    dayCount: 14,
    isWeekdayWork: true,
    isRosteredOn: (dayIndex) => dayIndex > 0,
  },
  fourWeeklyRdo: {
    name: 'RDO every four weeks',
    startsOn: 'rdo',
    dayCount: 28,
    isWeekdayWork: true,
    isRosteredOn: (dayIndex) => dayIndex > 0,
  },
  alternateWeeks: {
    name: 'Alternate weeks',
    startsOn: 'workDay',
    dayCount: 14,
    isWeekdayWork: true,
    isRosteredOn: (dayIndex) => dayIndex < 7,
  },
  fourOnFourOff: {
    name: '4 on 4 off',
    startsOn: 'workDay',
    dayCount: 8,
    isWeekdayWork: false,
    isRosteredOn: (dayIndex) => dayIndex < 4,
  },
  fourteenOnSevenOff: {
    name: '14 on 7 off',
    startsOn: 'workDay',
    dayCount: 21,
    isWeekdayWork: false,
    isRosteredOn: (dayIndex) => dayIndex < 14,
  },
};

/** Returns the index in `roster.days` of the date whose day number is `dayNumber`. */
export function getRosterDayIndex(roster: Roster, dayNumber: number): number {
  return floorMod(dayNumber - toDayNumber(roster.startDate), roster.days.length);
}

/** Returns null if the date of `dayNumber` is rostered off. */
export function getRosterTimeOfDayNumber(roster: Roster, dayNumber: number, alarmTime: LocalTime): LocalTime | null {
  const day = roster.days[getRosterDayIndex(roster, dayNumber)];
  return day?.isWorkDay ? (day.time ?? alarmTime) : null;
}

export function isWeekend(date: LocalDate): boolean {
  return !MONDAY_TO_FRIDAY.includes(getWeekday(date));
}

/** Returns whether no cycle of `roster` has a work day on a weekend. */
export function hasWeekendsOff({ startDate, days }: Roster): boolean {
  const workDates = listDates(startDate, days.length).filter((_, dayIndex) => days[dayIndex]?.isWorkDay);
  return days.length % 7 === 0 && !workDates.some(isWeekend);
}

export function createPresetRoster(presetId: RosterPresetId, startDate: LocalDate): Roster {
  const preset = ROSTER_PRESETS[presetId];
  const days = listDates(startDate, preset.dayCount).map((date, dayIndex) => {
    const isWeekendOff = preset.isWeekdayWork && isWeekend(date);
    return { isWorkDay: preset.isRosteredOn(dayIndex) && !isWeekendOff, time: null };
  });
  return { presetId, startDate, days };
}
