import { AlarmRecordsModel } from '../../../../test/fakes/ios/alarm-records-model';
import { buildOncePlan, buildWeekdayCycle, buildWorkPlan, FakeIphone } from '../../../../test/fakes/ios/fake-iphone';

const RING = '2027-01-25T06:30 Work';
const SNOOZED_RING = '2027-01-25T06:39 Work';

async function ringPhone(plan = buildWorkPlan(), alarmLimit = 64) {
  const phone = new FakeIphone('2027-01-24T22:00');
  phone.alarmKit.alarmLimit = alarmLimit;
  await phone.openApp([plan]);
  phone.clock.advanceTo('2027-01-25T06:30');
  return phone;
}

async function snoozePhone(plan = buildWorkPlan()) {
  const phone = await ringPhone(plan);
  phone.tapSnooze();
  phone.clock.advanceTo('2027-01-25T06:33');
  return phone;
}

function listAlertsUntilNoon(phone: FakeIphone) {
  phone.runUntil('2027-01-25T12:00');
  return phone.alarmKit.alertLog;
}

describe.each([
  ['fixed', buildWorkPlan()],
  ['weekly', buildWorkPlan({ dateExceptions: {} })],
])('a snooze of a %s alarm', (_kind, plan) => {
  test('rings after the snooze length', async () => {
    expect(listAlertsUntilNoon(await snoozePhone(plan))).toEqual([RING, SNOOZED_RING]);
  });

  test('is reported with its end time', async () => {
    const phone = await snoozePhone(plan);

    expect((await phone.scheduler.getSchedulerState()).activeRings).toEqual([
      {
        alarmId: 'work',
        label: 'Work',
        date: '2027-01-25',
        time: '06:30',
        reason: null,
        snoozedUntil: '2027-01-25T06:39',
        snoozeMinutes: 9,
        snoozeCount: 1,
        maxSnoozeCount: 3,
      },
    ]);
  });

  test('survives a label change', async () => {
    const phone = await snoozePhone(plan);

    await phone.openApp([{ ...plan, label: 'Site' }]);

    expect(listAlertsUntilNoon(phone)).toEqual([RING, SNOOZED_RING]);
  });

  test('is cancelled by a new revision, which rings on the same date', async () => {
    const phone = await snoozePhone(plan);

    await phone.openApp([{ ...plan, scheduleRevision: 2, cycleTimes: buildWeekdayCycle('07:00') }]);

    expect(listAlertsUntilNoon(phone)).toEqual([RING, '2027-01-25T07:00 Work']);
  });

  test('is cancelled by removing the plan', async () => {
    const phone = await snoozePhone(plan);

    await phone.openApp([]);

    expect(listAlertsUntilNoon(phone)).toEqual([RING]);
  });

  test('is cancelled by Dismiss, and the next ring stays armed', async () => {
    const phone = await snoozePhone(plan);

    await phone.scheduler.dismissAlarms(['work']);
    phone.runUntil('2027-01-27T12:00');

    expect(phone.alarmKit.alertLog).not.toContain(SNOOZED_RING);
    expect(phone.alarmKit.alertLog).toContain('2027-01-27T06:30 Work');
  });

  test('survives a stop intent that iOS runs after the snooze intent', async () => {
    const phone = await ringPhone(plan);
    const { id } = phone.listAlerting()[0]!;

    phone.tapSnooze();
    phone.binding.model.stopAlarm(id);

    expect(listAlertsUntilNoon(phone)).toEqual([RING, SNOOZED_RING]);
  });

  test('is armed although iOS runs the stop intent first', async () => {
    const phone = await ringPhone(plan);
    const { id, configuration } = phone.listAlerting()[0]!;

    phone.tapStop();
    phone.binding.model.snoozeAlarm(id, configuration);

    expect(listAlertsUntilNoon(phone)).toEqual([RING, SNOOZED_RING]);
  });

  test('is armed once after a double tap', async () => {
    const phone = await ringPhone(plan);
    const { id, configuration } = phone.listAlerting()[0]!;

    phone.tapSnooze();
    phone.binding.model.snoozeAlarm(id, configuration);

    expect(listAlertsUntilNoon(phone)).toEqual([RING, SNOOZED_RING]);
  });
});

test('a ring keeps sounding if its snooze cannot be armed', async () => {
  const phone = await ringPhone();
  phone.alarmKit.remainingScheduleCount = 0;

  await expect(phone.scheduler.snoozeAlarms(['work'])).rejects.toThrow('unavailable');

  expect(phone.listAlerting()).toHaveLength(1);
});

test('a ring without remaining snoozes keeps sounding', async () => {
  const phone = await snoozePhone(buildWorkPlan({ maxSnoozeCount: 1 }));
  phone.clock.advanceTo('2027-01-25T06:39');

  await phone.scheduler.snoozeAlarms(['work']);

  expect(phone.listAlerting()).toHaveLength(1);
});

test('a ring keeps sounding while the plans are replaced', async () => {
  const phone = await ringPhone();

  await phone.openApp([buildWorkPlan({ label: 'Site' })]);

  expect(phone.listAlerting()).toHaveLength(1);
});

test('a snooze rings at the alarm limit', async () => {
  const phone = await ringPhone(buildWorkPlan(), 3);

  phone.tapSnooze();

  expect(listAlertsUntilNoon(phone)).toEqual([RING, SNOOZED_RING]);
});

test('a snooze survives the loss of its record', async () => {
  const phone = await snoozePhone();
  phone.binding.model.records = new AlarmRecordsModel();

  phone.binding.model.refillWindow();

  expect(listAlertsUntilNoon(phone)).toEqual([RING, SNOOZED_RING]);
});

test('a snooze rings past midnight into a holiday', async () => {
  const phone = new FakeIphone('2027-01-25T22:00');
  await phone.openApp([buildWorkPlan({ cycleTimes: buildWeekdayCycle('23:55') })]);
  phone.clock.advanceTo('2027-01-25T23:55');

  phone.tapSnooze();
  phone.runUntil('2027-01-26T12:00');

  expect(phone.alarmKit.alertLog).toEqual(['2027-01-25T23:55 Work', '2027-01-26T00:04 Work']);
});

describe('a Once alarm', () => {
  const plan = buildOncePlan('2027-01-25', '06:30');
  const getAlarmState = async (phone: FakeIphone) => (await phone.scheduler.getSchedulerState()).alarmStates.work;

  test('has no outcome while it rings', async () => {
    expect(await getAlarmState(await ringPhone(plan))).toMatchObject({ lastOutcome: null });
  });

  test('has no outcome while it is snoozed', async () => {
    expect(await getAlarmState(await snoozePhone(plan))).toMatchObject({ lastOutcome: null });
  });

  test('is dismissed once its snooze is stopped', async () => {
    const phone = await snoozePhone(plan);

    phone.runUntil('2027-01-25T07:00');

    expect(await getAlarmState(phone)).toEqual({
      scheduleRevision: 1,
      lastRingDate: '2027-01-25',
      lastOutcome: 'dismissed',
      pendingRing: null,
    });
  });

  test('is dismissed when it ends without the stop intent', async () => {
    const phone = await ringPhone(plan);

    phone.alarmKit.stop(phone.listAlerting()[0]!.id);

    expect(await getAlarmState(phone)).toMatchObject({ lastRingDate: '2027-01-25', lastOutcome: 'dismissed' });
  });

  test('has no outcome after it is switched on again', async () => {
    const phone = await ringPhone(plan);
    phone.tapStop();

    await phone.openApp([{ ...buildOncePlan('2027-01-26', '06:30'), scheduleRevision: 2 }]);

    expect(await getAlarmState(phone)).toMatchObject({ scheduleRevision: 2, lastRingDate: null, lastOutcome: null });
  });
});
