import { buildWorkPlan, FakeIphone } from '../../../../test/fakes/ios/fake-iphone';

const NOW = '2027-01-24T22:00';

describe('permissions', () => {
  test.each([
    ['authorized', 'granted'],
    ['notDetermined', 'denied'],
    ['denied', 'blocked'],
  ] as const)('AlarmKit authorisation %s is the exactAlarm status %s', async (authorization, exactAlarm) => {
    const phone = new FakeIphone(NOW);
    phone.binding.authorizations.alarms = authorization;

    const permissions = await phone.scheduler.getPermissions();

    expect(permissions).toEqual({ exactAlarm, notifications: 'granted', fullScreen: 'unsupported' });
  });

  test('no trigger is armed without authorisation', async () => {
    const phone = new FakeIphone(NOW);
    phone.binding.authorizations.alarms = 'denied';

    await phone.openApp([buildWorkPlan()]);

    expect((await phone.scheduler.getSchedulerState()).triggerEpochMs).toBeNull();
  });

  test('a granted request arms the stored plans', async () => {
    const phone = new FakeIphone(NOW);
    phone.binding.authorizations.alarms = 'notDetermined';
    await phone.openApp([buildWorkPlan()]);

    await phone.scheduler.requestPermission('exactAlarm');

    const { triggerEpochMs } = await phone.scheduler.getSchedulerState();
    expect(triggerEpochMs).toBe(phone.clock.convertToEpochMs('2027-01-25T06:30'));
  });

  test('a request for a blocked permission opens Settings', async () => {
    const phone = new FakeIphone(NOW);
    phone.binding.authorizations.notifications = 'denied';

    await phone.scheduler.requestPermission('notifications');

    expect(phone.binding.hasOpenedSettings).toBe(true);
  });
});

describe('the test alarm', () => {
  test('survives a re-arm', async () => {
    const phone = new FakeIphone(NOW);
    await phone.openApp([]);

    await phone.scheduler.scheduleTestAlarm(10);
    await phone.openApp([buildWorkPlan()]);
    phone.clock.advanceBy(10_000);

    expect((await phone.scheduler.getSchedulerState()).activeRings).toMatchObject([
      { label: 'Test alarm', snoozedUntil: null, maxSnoozeCount: 0 },
    ]);
  });

  test('rings a second time on the same date', async () => {
    const phone = new FakeIphone(NOW);
    await phone.openApp([]);
    await phone.scheduler.scheduleTestAlarm(10);
    phone.runUntil('2027-01-24T22:05');

    await phone.scheduler.scheduleTestAlarm(10);
    phone.runUntil('2027-01-24T23:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-24T22:00 Test alarm', '2027-01-24T22:05 Test alarm']);
  });

  test('is refused before any plans are stored', async () => {
    await expect(new FakeIphone(NOW).scheduler.scheduleTestAlarm(10)).rejects.toThrow('replacePlans must be called');
  });
});

describe('the change event', () => {
  async function observePhone() {
    const phone = new FakeIphone(NOW);
    await phone.openApp([buildWorkPlan()]);
    phone.binding.isAppRunning = true;
    const listener = jest.fn();
    const removeListener = phone.scheduler.addChangeListener(listener);
    return { phone, listener, removeListener };
  }

  test('is not emitted by a call that changes nothing', async () => {
    const { phone, listener } = await observePhone();

    await phone.openApp([buildWorkPlan()]);

    expect(listener).not.toHaveBeenCalled();
  });

  test('is emitted once for a call that cancels many alarms', async () => {
    const { phone, listener } = await observePhone();

    await phone.openApp([]);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is emitted when an alarm rings', async () => {
    const { phone, listener } = await observePhone();

    phone.clock.advanceTo('2027-01-25T06:30');
    await phone.waitUntilIdle();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is emitted when a permission has changed in Settings', async () => {
    const { phone, listener } = await observePhone();

    phone.binding.authorizations.notifications = 'denied';
    phone.binding.sendEvent(false);
    await phone.waitUntilIdle();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is emitted when the clock is set', async () => {
    const { phone, listener } = await observePhone();

    phone.clock.setTime('2027-01-24T22:05');
    await phone.waitUntilIdle();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not reach a removed listener', async () => {
    const { phone, listener, removeListener } = await observePhone();

    removeListener();
    await phone.openApp([]);

    expect(listener).not.toHaveBeenCalled();
  });
});

test('overlapping calls leave the plans of the last one armed', async () => {
  const phone = new FakeIphone(NOW);

  await Promise.all([phone.scheduler.replacePlans([buildWorkPlan()]), phone.scheduler.replacePlans([])]);

  expect(phone.alarmKit.listAlarms()).toEqual([]);
});

test('notifications reach the binding with their links', async () => {
  const phone = new FakeIphone(NOW);
  const content = { id: 'notice', showAt: '2027-01-25T19:00', title: 'No alarm tomorrow', body: 'Australia Day' };
  const url = 'workdayalarm://day/2027-01-26';

  await phone.scheduler.replaceNotifications([
    { ...content, url, kind: 'dayOffNotice', expiresAt: '2027-01-26T06:30' },
  ]);

  expect(phone.binding.notifications?.pending).toEqual([{ ...content, url }]);
});
