import { DEFAULT_SETTINGS } from '@/db/settings-repository';

import { getHolidayCoverage, getVerdict, type ReadinessChecks } from './readiness';

const NOW = '2027-12-01T08:00';
const SETTINGS = { ...DEFAULT_SETTINGS, cityId: 'perth', cityName: 'Perth', syncedCityId: 'perth', syncedAt: NOW };
const HOLIDAYS = [{ id: 'wa-day', date: '2027-06-07', name: 'WA Day', tier: 'state', regionId: null } as const];
const PASSING_CHECKS: ReadinessChecks = {
  platform: 'android',
  missingPermissionNames: [],
  diagnostics: { alarmVolume: 'ok', doNotDisturb: 'ok', batteryRestriction: 'ok' },
  hasRearmFailed: false,
  hasHolidayProblem: false,
};

test('current holidays name the last covered year', () => {
  expect(getHolidayCoverage(SETTINGS, HOLIDAYS, null, NOW)).toEqual({
    isProblem: false,
    description: 'Perth, to the end of 2027',
  });
});

test('a missing year is a problem', () => {
  expect(getHolidayCoverage(SETTINGS, HOLIDAYS, 2028, NOW)).toEqual({
    isProblem: true,
    description: 'Holiday data missing for 2028',
  });
});

test('holidays older than a week are a problem', () => {
  const settings = { ...SETTINGS, syncedAt: '2027-11-23T08:00' };

  expect(getHolidayCoverage(settings, HOLIDAYS, null, NOW).isProblem).toBe(true);
});

test.each([
  ['loading', 'checking'],
  ['failed', 'atRisk'],
] as const)('with the diagnostics %s, the verdict is %s instead of ready', (diagnostics, expectedLevel) => {
  expect(getVerdict({ ...PASSING_CHECKS, diagnostics }).level).toBe(expectedLevel);
});

test.each([
  ['android', 'It might not wake you'],
  ['ios', 'Yes, but notifications are off'],
] as const)('without notifications on %s, the title is "%s"', (platform, expectedTitle) => {
  const verdict = getVerdict({ ...PASSING_CHECKS, platform, missingPermissionNames: ['notifications'] });

  expect(verdict.title).toBe(expectedTitle);
});
