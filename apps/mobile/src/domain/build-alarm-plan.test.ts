import type { Alarm } from './alarm';
import { getRingOnDate } from './alarm-plan';
import { buildAlarmPlan } from './build-alarm-plan';
import { listDates } from './local-time';
import { createPresetRoster } from './roster';
import { buildAlarm, buildCalendar } from '../../test/factories';

const TODAY = '2027-01-10';
const MONDAY = '2027-01-11';
const WORK_DAY = '2027-01-12';
const SATURDAY = '2027-01-16';
const AUSTRALIA_DAY = '2027-01-26';
const GOOD_FRIDAY = '2027-03-26';

function buildPlan(fields: Partial<Alarm>, calendar = buildCalendar(), today = TODAY) {
  return buildAlarmPlan(buildAlarm(fields), calendar, today);
}

function getTime(fields: Partial<Alarm>, date: string, calendar = buildCalendar()) {
  return getRingOnDate(buildPlan(fields, calendar), date)?.time ?? null;
}

function buildLeaveCalendar(date: string, name = 'Leave') {
  return buildCalendar({ daysOff: [{ name, startDate: date, endDate: date }] });
}

test('a plan carries the ring settings of its alarm', () => {
  const settings = { label: 'Work', toneId: 4, vibrate: false, snoozeMinutes: 5, maxSnoozeCount: 1 };

  const plan = buildPlan({ ...settings, id: 'work', scheduleRevision: 7 });

  expect(plan).toMatchObject({ ...settings, alarmId: 'work', scheduleRevision: 7 });
});

describe('repeat modes', () => {
  test.each<[Partial<Alarm>, string]>([
    [{ repeat: 'weekdays' }, '1111100'],
    [{ repeat: 'daily' }, '1111111'],
    [{ repeat: 'weekly', days: [7] }, '0000001'],
    [{ repeat: 'custom', days: [1, 3, 6] }, '1010010'],
    [{ repeat: 'once', onceDate: WORK_DAY }, '0100000'],
    [{ repeat: 'roster', roster: createPresetRoster('fourOnFourOff', WORK_DAY) }, '0111100'],
  ])('case %# rings on its days from Monday to Sunday', (fields, expectedPattern) => {
    const pattern = listDates(MONDAY, 7).map((date) => Number(getTime(fields, date) !== null));

    expect(pattern.join('')).toBe(expectedPattern);
  });

  test('a Once alarm is a silent cycle with one exception', () => {
    const { cycleTimes, dateExceptions } = buildPlan({ repeat: 'once', onceDate: WORK_DAY });

    expect(cycleTimes).toEqual([null]);
    expect(dateExceptions).toEqual({ [WORK_DAY]: { time: '06:30', reason: null } });
  });

  test('a roster day rings at its own time', () => {
    const days = [null, '18:00'].map((time) => ({ isWorkDay: true, time }));

    const plan = buildPlan({ repeat: 'roster', roster: { presetId: null, startDate: MONDAY, days } });

    expect(plan.cycleTimes).toEqual(['06:30', '18:00']);
  });

  test.each([
    ['2027-02-01', null],
    ['2027-02-08', '06:30'],
  ])('an RDO every second Monday from 18 January gives %s the time %s', (date, expectedTime) => {
    const roster = createPresetRoster('nineDayFortnight', '2027-01-18');

    expect(getTime({ repeat: 'roster', roster }, date)).toBe(expectedTime);
  });

  test.each([
    ['2027-01-11', null],
    ['2027-01-25', '06:30'],
    ['2027-01-26', null],
    ['2027-02-01', null],
    ['2027-02-02', '06:30'],
    [GOOD_FRIDAY, '06:30'],
  ])('14 on 7 off from 12 January gives %s the time %s', (date, expectedTime) => {
    const roster = createPresetRoster('fourteenOnSevenOff', '2027-01-12');

    expect(getTime({ repeat: 'roster', roster, holidayMode: 'ring' }, date)).toBe(expectedTime);
  });
});

describe.each<Partial<Alarm>>([
  { repeat: 'weekdays' },
  { repeat: 'daily' },
  { repeat: 'weekly', days: [2] },
  { repeat: 'custom', days: [2, 4] },
  { repeat: 'once', onceDate: AUSTRALIA_DAY },
  { repeat: 'roster', roster: createPresetRoster('fourOnFourOff', AUSTRALIA_DAY) },
])('a $repeat alarm', (repeatFields) => {
  describe.each([
    ['ring', '06:30'],
    ['skip', null],
    ['altTime', '09:00'],
  ] as const)('with holidayMode %s', (holidayMode, expectedTime) => {
    const fields = { ...repeatFields, holidayMode, altTime: '09:00' };

    test(`has the time ${expectedTime} on a holiday`, () => {
      expect(getTime(fields, AUSTRALIA_DAY)).toBe(expectedTime);
    });

    test(`has the time ${expectedTime} on a day off`, () => {
      const daysOff = [{ name: 'Leave', startDate: AUSTRALIA_DAY, endDate: AUSTRALIA_DAY }];

      expect(getTime(fields, AUSTRALIA_DAY, buildCalendar({ holidays: [], daysOff }))).toBe(expectedTime);
    });
  });
});

describe('holidays and days off', () => {
  test('an ignored holiday rings', () => {
    expect(getTime({}, AUSTRALIA_DAY, buildCalendar({ ignoredHolidayIds: ['vic-2027-01-26'] }))).toBe('06:30');
  });

  test('a date with two holidays stays silent when one is ignored', () => {
    const holidays = ['a', 'b'].map((id) => ({ id, date: WORK_DAY, name: id, tier: 'state' as const, regionId: null }));

    expect(getTime({}, WORK_DAY, buildCalendar({ holidays, ignoredHolidayIds: ['a'] }))).toBeNull();
  });

  test('a day off includes its first and last date', () => {
    const daysOff = [{ name: 'Leave', startDate: '2027-01-12', endDate: '2027-01-14' }];

    const { dateExceptions } = buildPlan({}, buildCalendar({ holidays: [], daysOff }));

    expect(Object.keys(dateExceptions)).toEqual(['2027-01-12', '2027-01-13', '2027-01-14']);
  });

  test.each([
    ['ring', 'skip', null],
    ['altTime', 'skip', null],
    ['skip', 'ring', '06:30'],
    ['skip', 'altTime', '09:00'],
  ] as const)('holidayMode %s with dayOffMode %s gives a day off the time %s', (holidayMode, dayOffMode, expected) => {
    const fields = { holidayMode, dayOffMode, altTime: '09:00' };

    expect(getTime(fields, WORK_DAY, buildLeaveCalendar(WORK_DAY))).toBe(expected);
  });

  test('dayOffMode does not apply to a holiday', () => {
    expect(getTime({ holidayMode: 'ring', dayOffMode: 'skip' }, AUSTRALIA_DAY)).toBe('06:30');
  });

  test.each([
    ['a holiday', buildCalendar(), 'Holiday: Australia Day'],
    ['a named day off', buildLeaveCalendar(AUSTRALIA_DAY, 'Bali'), 'Day off: Bali'],
    ['an unnamed day off', buildLeaveCalendar(AUSTRALIA_DAY, 'Day off'), 'Day off'],
  ])('a ring that %s has moved carries its reason', (_, calendar, expectedReason) => {
    const plan = buildPlan({ holidayMode: 'altTime', altTime: '09:00' }, calendar);

    expect(plan.dateExceptions[AUSTRALIA_DAY]?.reason).toBe(expectedReason);
  });
});

describe('precedence', () => {
  test('a day off takes precedence over a holiday', () => {
    const fields = { holidayMode: 'altTime', altTime: '09:00', dayOffMode: 'skip' } as const;

    expect(getTime(fields, AUSTRALIA_DAY, buildLeaveCalendar(AUSTRALIA_DAY))).toBeNull();
  });

  test('a holiday time adds no ring outside the repeat rule', () => {
    expect(getTime({ holidayMode: 'altTime', altTime: '09:00' }, '2027-03-27')).toBeNull();
  });

  test('a day-off time adds no ring outside the repeat rule', () => {
    expect(getTime({ dayOffMode: 'altTime', altTime: '09:00' }, SATURDAY, buildLeaveCalendar(SATURDAY))).toBeNull();
  });

  describe.each([
    ['a work day', WORK_DAY, buildCalendar()],
    ['a weekend', SATURDAY, buildCalendar()],
    ['a holiday', AUSTRALIA_DAY, buildCalendar()],
    ['a day off', WORK_DAY, buildLeaveCalendar(WORK_DAY)],
  ])('on %s', (_, date, calendar) => {
    test.each([
      [{ action: 'skip' }, null],
      [{ action: 'ring' }, '06:30'],
      [{ action: 'ringAt', time: '05:15' }, '05:15'],
    ] as const)('the override %j gives the time %s', (override, expectedTime) => {
      const fields = { holidayMode: 'altTime', altTime: '09:00', overrides: { [date]: override } } as const;

      expect(getTime(fields, date, calendar)).toBe(expectedTime);
    });
  });
});

describe('exceptions', () => {
  test('include yesterday', () => {
    expect(buildPlan({}, buildCalendar(), '2027-01-27').dateExceptions).toHaveProperty(AUSTRALIA_DAY);
  });

  test('omit the day before yesterday', () => {
    expect(buildPlan({}, buildCalendar(), '2027-01-28').dateExceptions).not.toHaveProperty(AUSTRALIA_DAY);
  });

  test('omit the dates that equal the cycle', () => {
    expect(buildPlan({ holidayMode: 'ring' }).dateExceptions).toEqual({});
  });

  test('end with the holiday data, after which the alarm rings', () => {
    expect(getTime({}, '2029-01-26')).toBe('06:30');
  });
});
