import { getWeekday, listDates, MONDAY_TO_FRIDAY, type LocalDate, type LocalTime } from './local-time';

export const MIN_ROSTER_DAY_COUNT = 2;
export const MAX_ROSTER_DAY_COUNT = 56;

export type RosterDay = {
  isWorkDay: boolean;
  /** Null follows the alarm's time. */
  time: LocalTime | null;
};

export type RosterPresetId =
  'nineDayFortnight' | 'fourWeeklyRdo' | 'alternateWeeks' | 'fourOnFourOff' | 'fourteenOnSevenOff';

/** A cycle that repeats in both directions from `startDate`, the date of `days[0]`. */
export type Roster = {
  /** Null once the user has changed the length, or which days are work days. */
  presetId: RosterPresetId | null;
  startDate: LocalDate;
  days: RosterDay[];
};

export type RosterPreset = {
  name: string;
  /** What `startDate` means to the user. */
  startDateLabel: string;
  dayCount: number;
  /** Weekday work has its weekends off, and skips holidays by default. */
  isWeekdayWork: boolean;
  /** Whether the day at `dayIndex` is rostered on, weekends aside. */
  isRosteredOn: (dayIndex: number) => boolean;
};

export const ROSTER_PRESETS: Record<RosterPresetId, RosterPreset> = {
  nineDayFortnight: {
    name: 'Nine-day fortnight',
    startDateLabel: 'Next RDO',
    dayCount: 14,
    isWeekdayWork: true,
    isRosteredOn: (dayIndex) => dayIndex > 0,
  },
  fourWeeklyRdo: {
    name: 'RDO every four weeks',
    startDateLabel: 'Next RDO',
    dayCount: 28,
    isWeekdayWork: true,
    isRosteredOn: (dayIndex) => dayIndex > 0,
  },
  alternateWeeks: {
    name: 'Alternate weeks',
    startDateLabel: 'First day on',
    dayCount: 14,
    isWeekdayWork: true,
    isRosteredOn: (dayIndex) => dayIndex < 7,
  },
  fourOnFourOff: {
    name: '4 on 4 off',
    startDateLabel: 'First day on',
    dayCount: 8,
    isWeekdayWork: false,
    isRosteredOn: (dayIndex) => dayIndex < 4,
  },
  fourteenOnSevenOff: {
    name: '14 on 7 off',
    startDateLabel: 'First day on',
    dayCount: 21,
    isWeekdayWork: false,
    isRosteredOn: (dayIndex) => dayIndex < 14,
  },
};

export function createPresetRoster(presetId: RosterPresetId, startDate: LocalDate): Roster {
  const preset = ROSTER_PRESETS[presetId];
  const days = listDates(startDate, preset.dayCount).map((date, dayIndex) => {
    const isWeekendOff = preset.isWeekdayWork && !MONDAY_TO_FRIDAY.includes(getWeekday(date));
    return { isWorkDay: preset.isRosteredOn(dayIndex) && !isWeekendOff, time: null };
  });
  return { presetId, startDate, days };
}
