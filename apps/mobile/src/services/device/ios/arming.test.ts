import { AlarmRecordsModel } from '../../../../test/fakes/ios/alarm-records-model';
import { MaximumLimitReachedError } from '../../../../test/fakes/ios/fake-alarm-kit';
import { buildOncePlan, buildWeekdayCycle, buildWorkPlan, FakeIphone } from '../../../../test/fakes/ios/fake-iphone';

const SUNDAY_NIGHT = '2027-01-24T22:00';

const listIds = (phone: FakeIphone) => phone.alarmKit.listAlarms().map(({ id }) => id);
const listDates = (phone: FakeIphone) => phone.alarmKit.listAlarms().map(({ configuration }) => configuration.date);
const buildLaterPlan = () => buildWorkPlan({ scheduleRevision: 2, cycleTimes: buildWeekdayCycle('07:00') });

async function armPhone(plans = [buildWorkPlan()], alarmLimit = 64) {
  const phone = new FakeIphone(SUNDAY_NIGHT);
  phone.alarmKit.alarmLimit = alarmLimit;
  await phone.openApp(plans);
  return phone;
}

describe('the window', () => {
  test('rings on work days and skips the holiday', async () => {
    const phone = await armPhone();

    phone.runUntil('2027-01-27T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-25T06:30 Work', '2027-01-27T06:30 Work']);
  });

  test('is refilled by each stop, for a year without the app', async () => {
    const phone = await armPhone();

    phone.runUntil('2028-01-23T12:00');

    expect(phone.alarmKit.alertLog).toHaveLength(52 * 5 - 2);
  });

  test('keeps every id when the same plans are armed a day later', async () => {
    const phone = await armPhone([buildWorkPlan(), buildWorkPlan({ alarmId: 'weekly', dateExceptions: {} })]);
    phone.runUntil('2027-01-25T22:00');
    const ids = listIds(phone);

    await phone.openApp([buildWorkPlan(), buildWorkPlan({ alarmId: 'weekly', dateExceptions: {} })]);

    expect(listIds(phone)).toEqual(ids);
  });

  test('replaces only the alarm of a new day off', async () => {
    const phone = await armPhone();
    const ids = listIds(phone);
    const dateExceptions = { ...buildWorkPlan().dateExceptions, '2027-01-25': { time: null, reason: null } };

    await phone.openApp([buildWorkPlan({ dateExceptions })]);

    expect(listIds(phone).slice(0, -1)).toEqual(ids.slice(1));
  });

  test('is empty once the plan is removed', async () => {
    const phone = await armPhone();

    await phone.openApp([]);

    expect(phone.alarmKit.listAlarms()).toEqual([]);
  });

  test('ends, for the warning, at the first ring that is not armed', async () => {
    const phone = await armPhone();

    expect(phone.binding.model.windowEndEpochMs).toBe(phone.clock.convertToEpochMs('2027-04-06T06:30'));
  });

  test('has no end when every ring is armed', async () => {
    const phone = await armPhone([buildOncePlan('2027-01-25', '04:00')]);

    expect(phone.binding.model.windowEndEpochMs).toBeUndefined();
  });

  test('skips a day off that is added in the minute in which a weekly alarm was stopped', async () => {
    const phone = await armPhone([buildWorkPlan({ dateExceptions: {} })]);
    phone.runUntil('2027-01-25T06:30');

    await phone.openApp([buildWorkPlan()]);
    phone.runUntil('2027-01-26T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-25T06:30 Work']);
  });

  test('does not ring twice after a change from fixed to weekly alarms', async () => {
    const phone = await armPhone();

    await phone.openApp([buildWorkPlan({ dateExceptions: {} })]);
    phone.runUntil('2027-01-26T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-25T06:30 Work', '2027-01-26T06:30 Work']);
  });
});

describe('a failure part-way through arming', () => {
  test.each([0, 1, 10])('after %i alarms keeps every earlier alarm', async (remainingScheduleCount) => {
    const phone = await armPhone();
    const ids = listIds(phone);
    phone.alarmKit.remainingScheduleCount = remainingScheduleCount;

    await expect(phone.openApp([buildLaterPlan()])).rejects.toThrow('unavailable');

    expect(listIds(phone)).toEqual(expect.arrayContaining(ids));
  });

  test('is repaired by the next call', async () => {
    const phone = await armPhone();
    phone.alarmKit.remainingScheduleCount = 3;
    await expect(phone.openApp([buildLaterPlan()])).rejects.toThrow('unavailable');
    phone.alarmKit.remainingScheduleCount = Infinity;

    await phone.openApp([buildLaterPlan()]);
    phone.runUntil('2027-01-25T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-25T07:00 Work']);
  });

  test('still cancels a removed plan', async () => {
    const phone = await armPhone();
    phone.alarmKit.remainingScheduleCount = 0;

    await expect(phone.openApp([buildWorkPlan({ alarmId: 'other' })])).rejects.toThrow('unavailable');

    expect(phone.alarmKit.listAlarms()).toEqual([]);
  });
});

describe('at the alarm limit', () => {
  test('the nearest rings are armed', async () => {
    const phone = await armPhone([buildWorkPlan()], 3);

    expect(listDates(phone)).toEqual(['2027-01-25', '2027-01-27', '2027-01-28']);
  });

  test('the last fully armed date is reported', async () => {
    const phone = await armPhone([buildWorkPlan(), buildWorkPlan({ alarmId: 'other' })], 5);

    expect((await phone.scheduler.getSchedulerState()).armedUntilDate).toBe('2027-01-27');
  });

  test('a nearer ring replaces the furthest', async () => {
    const phone = await armPhone([buildWorkPlan()], 3);

    await phone.openApp([buildWorkPlan(), { ...buildOncePlan('2027-01-26', '08:00'), alarmId: 'once' }]);

    expect(listDates(phone).sort()).toEqual(['2027-01-25', '2027-01-26', '2027-01-27']);
  });

  test('an alarm that made room is armed again if its replacement fails', async () => {
    const phone = await armPhone([buildWorkPlan()], 3);
    jest
      .spyOn(phone.alarmKit, 'schedule')
      .mockImplementationOnce(() => {
        throw new MaximumLimitReachedError();
      })
      .mockImplementationOnce(() => {
        throw new Error('schedule failed');
      });

    const plans = [buildWorkPlan(), { ...buildOncePlan('2027-01-26', '08:00'), alarmId: 'once' }];
    await expect(phone.openApp(plans)).rejects.toThrow('schedule failed');

    expect(listDates(phone).sort()).toEqual(['2027-01-25', '2027-01-27', '2027-01-28']);
  });

  test('an edit replaces every alarm', async () => {
    const phone = await armPhone([buildWorkPlan()], 3);

    await phone.openApp([buildLaterPlan()]);

    const times = phone.alarmKit.listAlarms().map(({ configuration }) => configuration.time);
    expect(times).toEqual(['07:00', '07:00', '07:00']);
  });

  test('an edit keeps the nearest earlier alarm if the device accepts no new one', async () => {
    const phone = await armPhone();
    phone.alarmKit.alarmLimit = 0;

    await phone.openApp([buildLaterPlan()]);
    phone.runUntil('2027-01-25T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-25T06:30 Work']);
  });
});

test('an alert left unanswered since yesterday does not make a stopped ring overdue', async () => {
  const plan = buildWorkPlan({ cycleTimes: ['06:30'], dateExceptions: {} });
  const phone = await armPhone([plan]);
  phone.clock.advanceTo('2027-01-26T06:30');
  phone.binding.model.stopAlarm(phone.listAlerting()[1]!.id);
  phone.clock.advanceTo('2027-01-26T06:40');

  await phone.openApp([plan]);
  phone.runUntil('2027-01-26T12:00');

  expect(phone.alarmKit.alertLog).toEqual(['2027-01-25T06:30 Work', '2027-01-26T06:30 Work']);
});

test('armedUntilDate is null below the alarm limit', async () => {
  const phone = await armPhone();

  expect((await phone.scheduler.getSchedulerState()).armedUntilDate).toBeNull();
});

describe('lost state', () => {
  test('alarms without a record are replaced, not doubled', async () => {
    const phone = await armPhone();
    phone.binding.model.records = new AlarmRecordsModel();

    await phone.openApp([buildWorkPlan()]);
    phone.runUntil('2027-01-25T12:00');

    expect(phone.alarmKit.alertLog).toEqual(['2027-01-25T06:30 Work']);
  });

  test('a time zone change without a stored schedule cancels nothing', async () => {
    const phone = await armPhone();
    const ids = listIds(phone);
    phone.binding.model.schedule = undefined;
    phone.binding.isAppRunning = true;

    phone.clock.setTimeZone('Australia/Perth');
    await phone.waitUntilIdle();

    expect(listIds(phone)).toEqual(ids);
  });

  test('an unreadable plan state is rebuilt by replacePlans', async () => {
    const phone = await armPhone();
    phone.binding.model.schedule!.planState = '{"version":';

    await phone.openApp([buildWorkPlan()]);

    expect(Object.keys((await phone.scheduler.getSchedulerState()).alarmStates)).toEqual(['work']);
  });
});
