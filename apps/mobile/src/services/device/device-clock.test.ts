import { requireNativeModule } from 'expo';

import { deviceClock } from './device-clock';

jest.mock('expo', () => {
  const nativeModule = { getLocalDateTime: jest.fn(), convertToEpochMs: jest.fn(), uses24HourFormat: jest.fn() };
  return { requireNativeModule: () => nativeModule };
});

const nativeModule = requireNativeModule('AlarmClock');

test('the local time is read from the OS on every call, so it follows a zone change', () => {
  nativeModule.getLocalDateTime.mockReturnValueOnce('2027-02-08T15:00').mockReturnValueOnce('2027-02-08T12:00');

  expect([deviceClock.getLocalDateTime(), deviceClock.getLocalDateTime()]).toEqual([
    '2027-02-08T15:00',
    '2027-02-08T12:00',
  ]);
});

test('the OS converts a local time to an instant', () => {
  nativeModule.convertToEpochMs.mockImplementation((localDateTime) => Date.parse(`${localDateTime}+08:00`));

  expect(deviceClock.convertToEpochMs('2027-02-09T06:30')).toBe(Date.parse('2027-02-08T22:30Z'));
});

test('the time format is the setting of the OS', () => {
  nativeModule.uses24HourFormat.mockReturnValue(true);

  expect(deviceClock.uses24HourFormat()).toBe(true);
});
