import { buildOncePlan, buildWeekdayCycle, buildWorkPlan, FakeIphone } from '../../../../test/fakes/ios/fake-iphone';

const buildDailyPlan = (time: string) => buildWorkPlan({ cycleTimes: [time] });

async function armPhone(now: string, timeZone: string, plans = [buildWorkPlan()]) {
  const phone = new FakeIphone(now, timeZone);
  await phone.openApp(plans);
  return phone;
}

async function changeWithAppOpen(phone: FakeIphone, change: () => void) {
  phone.binding.isAppRunning = true;
  change();
  await phone.waitUntilIdle();
  phone.binding.isAppRunning = false;
}

const getTriggerTime = async (phone: FakeIphone) =>
  new Date((await phone.scheduler.getSchedulerState()).triggerEpochMs!).toISOString();

describe('a time zone change', () => {
  test('re-arms in the new zone while the app runs', async () => {
    const phone = await armPhone('2027-02-08T12:00', 'Australia/Sydney');

    await changeWithAppOpen(phone, () => phone.clock.setTimeZone('Australia/Perth'));
    phone.runUntil('2027-02-09T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-02-09T06:30 Work']);
  });

  test('moves a weekly alarm without the app', async () => {
    const phone = await armPhone('2027-02-08T12:00', 'Australia/Sydney', [buildWorkPlan({ dateExceptions: {} })]);

    phone.clock.setTimeZone('Australia/Perth');
    phone.runUntil('2027-02-09T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-02-09T06:30 Work']);
  });

  test('westward without the app rings early once, and again at the planned time', async () => {
    const phone = await armPhone('2027-02-08T12:00', 'Australia/Sydney');

    phone.clock.setTimeZone('Australia/Perth');
    phone.runUntil('2027-02-10T12:00');

    expect(phone.alarmKit.alertLog).toEqual([
      '2027-02-09T03:30 Work',
      '2027-02-09T06:30 Work',
      '2027-02-10T06:30 Work',
    ]);
  });

  test('past the ring time rings at once while the app runs', async () => {
    const phone = await armPhone('2027-02-09T05:45', 'Australia/Brisbane');

    await changeWithAppOpen(phone, () => phone.clock.setTimeZone('Australia/Sydney'));
    phone.runUntil('2027-02-09T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-02-09T06:45 Work']);
  });

  test('past the ring time keeps the armed alarm when only Swift runs', async () => {
    const phone = await armPhone('2027-02-09T05:45', 'Australia/Brisbane');

    phone.clock.setTimeZone('Australia/Sydney');
    phone.binding.model.refillWindow();
    phone.runUntil('2027-02-09T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-02-09T07:30 Work']);
  });

  test('past the ring time rings once although the re-arm could not cancel the earlier alarm', async () => {
    const phone = await armPhone('2027-02-09T05:45', 'Australia/Brisbane');
    phone.clock.setTimeZone('Australia/Sydney');
    phone.alarmKit.remainingScheduleCount = 1;
    await expect(phone.openApp([buildWorkPlan()])).rejects.toThrow('unavailable');
    phone.alarmKit.remainingScheduleCount = Infinity;

    phone.runUntil('2027-02-09T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-02-09T06:45 Work']);
  });

  test('eastward the evening before rings on time after the refill task', async () => {
    const phone = await armPhone('2027-02-08T18:00', 'Australia/Perth');
    phone.clock.setTimeZone('Australia/Sydney');

    phone.binding.model.refillWindow();
    phone.runUntil('2027-02-09T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-02-09T06:30 Work']);
  });

  test('westward after a dismissal does not ring again that day', async () => {
    const phone = await armPhone('2027-02-09T06:00', 'Australia/Sydney');
    phone.runUntil('2027-02-09T06:40');

    await changeWithAppOpen(phone, () => phone.clock.setTimeZone('Australia/Brisbane'));
    phone.runUntil('2027-02-09T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-02-09T06:30 Work']);
  });

  test('across the date line lets the repeated date ring', async () => {
    const phone = await armPhone('2027-02-09T06:00', 'Australia/Sydney');
    phone.runUntil('2027-02-09T12:00');

    await changeWithAppOpen(phone, () => phone.clock.setTimeZone('Pacific/Honolulu'));
    phone.runUntil('2027-02-09T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-02-09T06:30 Work', '2027-02-09T06:30 Work']);
  });
});

describe('daylight saving', () => {
  test('a ring in the gap moves forward, also when the app opens in between', async () => {
    const phone = await armPhone('2027-10-02T22:00', 'Australia/Melbourne', [buildDailyPlan('02:30')]);
    phone.runUntil('2027-10-03T03:10');

    await phone.openApp([buildDailyPlan('02:30')]);
    phone.runUntil('2027-10-03T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-10-03T03:30 Work']);
  });

  test('a repeated time rings at its first instance', async () => {
    const phone = await armPhone('2027-04-03T22:00', 'Australia/Melbourne', [buildDailyPlan('02:30')]);

    expect(await getTriggerTime(phone)).toBe('2027-04-03T15:30:00.000Z');
  });

  test('a repeated time rings once, also when the app opens between the instances', async () => {
    const phone = await armPhone('2027-04-03T22:00', 'Australia/Melbourne', [buildDailyPlan('02:30')]);
    phone.runUntil('2027-04-04T02:50');

    await phone.openApp([buildDailyPlan('02:30')]);
    phone.runUntil('2027-04-04T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-04-04T02:30 Work']);
  });

  test.each([
    ['Australia/Melbourne', '02:45', '02:30', '2027-04-03T16:30:00.000Z'],
    ['Australia/Lord_Howe', '01:50', '01:45', '2027-04-03T15:15:00.000Z'],
  ])('in %s an alarm saved between the instances rings at the second', async (zone, now, time, expectedTime) => {
    const phone = await armPhone(`2027-04-04T${now}`, zone, [buildDailyPlan(time)]);

    await phone.openApp([buildDailyPlan(time)]);

    expect(await getTriggerTime(phone)).toBe(expectedTime);
  });
});

describe('an overdue ring', () => {
  async function openAppAfterNoDelivery(dateTime: string, plan = buildWorkPlan()) {
    const phone = await armPhone('2027-01-18T05:00', 'Australia/Melbourne', [plan]);
    phone.alarmKit.cancelTimers();
    phone.clock.advanceTo(dateTime);
    await phone.openApp([plan]);
    return phone;
  }

  test('rings at once when it is 60 minutes late', async () => {
    const phone = await openAppAfterNoDelivery('2027-01-18T07:30');

    phone.runUntil('2027-01-18T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-18T07:30 Work']);
  });

  test('is still armed after a second re-arm within its lead time', async () => {
    const phone = await openAppAfterNoDelivery('2027-01-18T07:30');
    phone.clock.advanceBy(1000);

    await phone.openApp([buildWorkPlan()]);
    phone.runUntil('2027-01-18T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-18T07:30 Work']);
  });

  test('is reported as missed when it is 61 minutes late', async () => {
    const phone = await openAppAfterNoDelivery('2027-01-18T07:31');

    expect((await phone.scheduler.getSchedulerState()).missedRings).toEqual([
      { alarmId: 'work', label: 'Work', date: '2027-01-18', time: '06:30', reason: null },
    ]);
  });

  test('is not reported again after it is acknowledged', async () => {
    const phone = await openAppAfterNoDelivery('2027-01-18T08:00');

    await phone.scheduler.acknowledgeEvents();
    await phone.openApp([buildWorkPlan()]);

    expect((await phone.scheduler.getSchedulerState()).missedRings).toEqual([]);
  });

  test('is no longer missed when a corrected clock makes it upcoming', async () => {
    const phone = await openAppAfterNoDelivery('2027-01-18T08:00');

    await changeWithAppOpen(phone, () => phone.clock.setTime('2027-01-18T05:00'));

    expect(await phone.scheduler.getSchedulerState()).toMatchObject({
      missedRings: [],
      triggerEpochMs: phone.clock.convertToEpochMs('2027-01-18T06:30'),
    });
  });

  test('of a Once alarm ends it as missed', async () => {
    const phone = await openAppAfterNoDelivery('2027-01-20T08:00', buildOncePlan('2027-01-18', '06:30'));

    const { alarmStates } = await phone.scheduler.getSchedulerState();

    expect(alarmStates.work).toMatchObject({ lastRingDate: '2027-01-18', lastOutcome: 'missed' });
  });
});

test.each([
  ['fixed', buildWorkPlan()],
  ['weekly', buildWorkPlan({ dateExceptions: {} })],
])('a %s alarm rings once when a re-arm precedes its delivery', async (_kind, plan) => {
  const phone = await armPhone('2027-01-18T06:29', 'Australia/Melbourne', [plan]);
  phone.clock.advanceWithoutTimers(60_200);

  await phone.openApp([{ ...plan, label: 'Site' }]);
  phone.runUntil('2027-01-18T12:00');

  expect(phone.alarmKit.alertLog).toEqual(['2027-01-18T06:30 Work']);
});

test('a time that had passed when the alarm was saved does not ring', async () => {
  const phone = await armPhone('2027-01-18T06:35', 'Australia/Melbourne');

  await phone.openApp([buildWorkPlan()]);
  phone.runUntil('2027-01-18T12:00');

  expect(phone.alarmKit.alertLog).toEqual([]);
});

test('a sync that moves the upcoming ring into the past rings at once', async () => {
  const holidayPlan = buildWorkPlan({ dateExceptions: { '2027-01-18': { time: '09:00', reason: 'Holiday: Test' } } });
  const phone = await armPhone('2027-01-18T08:00', 'Australia/Melbourne', [holidayPlan]);

  await phone.openApp([buildWorkPlan()]);
  phone.runUntil('2027-01-18T12:00');

  expect(phone.alarmKit.alertLog).toEqual(['2027-01-18T08:00 Work']);
});

test('a sync that moves the upcoming ring of a weekly alarm into the past rings at once', async () => {
  const phone = await armPhone('2027-01-18T06:00', 'Australia/Melbourne', [buildWorkPlan({ dateExceptions: {} })]);

  await phone.openApp([buildWorkPlan({ dateExceptions: { '2027-01-18': { time: '05:00', reason: null } } })]);
  phone.runUntil('2027-01-18T12:00');

  expect(phone.alarmKit.alertLog).toEqual(['2027-01-18T06:00 Work']);
});

test('a day off added after the ring does not ring again at the holiday time', async () => {
  const phone = await armPhone('2027-01-18T06:00', 'Australia/Melbourne');
  phone.runUntil('2027-01-18T07:00');

  await phone.openApp([buildWorkPlan({ dateExceptions: { '2027-01-18': { time: '09:00', reason: 'Day off' } } })]);
  phone.runUntil('2027-01-18T12:00');

  expect(phone.alarmKit.alertLog).toEqual(['2027-01-18T06:30 Work']);
});

test('a ring that was tested by setting the clock forward rings again in the morning', async () => {
  const plan = buildWorkPlan({ cycleTimes: buildWeekdayCycle('06:00') });
  const phone = await armPhone('2027-01-17T22:00', 'Australia/Melbourne', [plan]);
  phone.clock.setTime('2027-01-18T05:59');
  phone.runUntil('2027-01-18T06:01');

  await changeWithAppOpen(phone, () => phone.clock.setTime('2027-01-17T22:02'));
  phone.runUntil('2027-01-18T12:00');

  expect(phone.alarmKit.alertLog).toEqual(['2027-01-18T06:00 Work', '2027-01-18T06:00 Work']);
});
