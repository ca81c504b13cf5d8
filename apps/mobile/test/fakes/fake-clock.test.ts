import { FakeClock } from './fake-clock';

test('timers run in order, each at its own time', () => {
  const clock = new FakeClock({ now: '2027-01-18T06:00' });
  const runTimes = [];
  for (const time of ['2027-01-18T06:30', '2027-01-18T06:10', '2027-01-18T08:00']) {
    clock.addTimer(clock.convertToEpochMs(time), () => runTimes.push(clock.getLocalDateTime()));
  }

  clock.advanceTo('2027-01-18T07:00');

  expect(runTimes).toEqual(['2027-01-18T06:10', '2027-01-18T06:30']);
});

test('setting the clock lets no monotonic time pass', () => {
  const clock = new FakeClock({ now: '2027-01-18T06:00' });

  clock.setTime('2027-01-19T06:00');

  expect(clock.getElapsedMs()).toBe(0);
});

test('a zone change keeps the instant', () => {
  const clock = new FakeClock({ now: '2027-02-08T15:00', timeZone: 'Australia/Sydney' });

  clock.setTimeZone('Australia/Perth');

  expect(clock.getLocalDateTime()).toBe('2027-02-08T12:00');
});

test('time cannot pass backwards', () => {
  const clock = new FakeClock({ now: '2027-01-18T06:00' });

  expect(() => clock.advanceTo('2027-01-18T05:59')).toThrow('durationMs must be at least 0; received -60000');
});
