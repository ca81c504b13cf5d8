import { FakeAlarmScheduler } from './fake-alarm-scheduler';
import { FakeClock } from './fake-clock';
import basePlan from '../fixtures/base-plan.json';

// The scheduler rules are tested by fixtures/scheduler-scenarios.test.ts.
function createScheduler(options = {}) {
  const clock = new FakeClock({ now: '2027-01-18T06:00' });
  const scheduler = new FakeAlarmScheduler({ clock, ...options });
  const listener = jest.fn();
  scheduler.addChangeListener(listener);
  return { clock, scheduler, listener };
}

test('replacing the plans with equal plans emits no event', async () => {
  const { scheduler, listener } = createScheduler();

  await scheduler.replacePlans([basePlan]);
  await scheduler.replacePlans([{ ...basePlan }]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('setting the clock emits an event even without plans', () => {
  const { clock, listener } = createScheduler();

  clock.setTime('2027-01-19T06:00');

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['denied', 'granted'],
  ['blocked', 'blocked'],
])('requesting a %s permission leaves it %s', async (status, expectedStatus) => {
  const { scheduler } = createScheduler({ permissions: { notifications: status } });

  await scheduler.requestPermission('notifications');

  expect((await scheduler.getPermissions()).notifications).toBe(expectedStatus);
});

test('opening the system settings fixes the diagnostic', async () => {
  const { scheduler } = createScheduler();
  scheduler.setDiagnostic('alarmVolume', 'problem');

  await scheduler.openSystemSettings('alarmVolume');

  expect((await scheduler.getDiagnostics()).alarmVolume).toBe('ok');
});

test('iOS supports neither the full-screen permission nor any diagnostic', async () => {
  const { scheduler } = createScheduler({ platform: 'ios' });

  const statuses = [(await scheduler.getPermissions()).fullScreen, ...Object.values(await scheduler.getDiagnostics())];

  expect(statuses).toEqual(['unsupported', 'unsupported', 'unsupported', 'unsupported']);
});
