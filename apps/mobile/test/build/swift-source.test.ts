import { listStoredProperties, listSyntaxErrors, readSwiftFile, SWIFT_FILE_NAMES } from './swift-source';
import { FakeIosBinding } from '../fakes/ios/fake-ios-binding';
import { buildWorkPlan, FakeIphone } from '../fakes/ios/fake-iphone';

describe('syntax', () => {
  test.each(SWIFT_FILE_NAMES)('%s has no syntax error', (fileName) => {
    expect(listSyntaxErrors(readSwiftFile(fileName))).toEqual([]);
  });

  test.each([
    ['a missing brace', 'func ring() {\n  let count = 1\n'],
    ['a missing parenthesis', 'func ring() {\n  print(1\n}\n'],
    ['an unterminated string', 'let title = "Work\n'],
    ['a declaration without a name', 'struct {\n  let = 1\n}\n'],
  ])('the check detects %s', (_description, source) => {
    expect(listSyntaxErrors(source)).not.toEqual([]);
  });
});

test('the Swift module declares the functions of the bindings', () => {
  const declarations = readSwiftFile('AlarmClockModule.swift').matchAll(/Function\("(\w+)"\)/g);
  const schedulerFunctions = Object.getOwnPropertyNames(FakeIosBinding.prototype).filter(
    (name) => !['constructor', 'addListener', 'sendEvent'].includes(name),
  );

  expect([...declarations].map(([, name]) => name).sort()).toEqual(
    [...schedulerFunctions, 'getLocalDateTime', 'convertToEpochMs', 'uses24HourFormat'].sort(),
  );
});

describe('the JSON keys equal the stored properties of the Swift struct', () => {
  const samples: Record<string, object[]> = {};

  // This phone has a value for every optional key: a reason, a pinned test alarm, a past ring and the alarm limit.
  beforeAll(async () => {
    const phone = new FakeIphone('2027-01-25T06:00');
    phone.alarmKit.alarmLimit = 5;
    await phone.openApp([
      buildWorkPlan({ dateExceptions: { '2027-01-26': { time: '09:00', reason: 'Holiday: Australia Day' } } }),
      buildWorkPlan({ alarmId: 'weekly', dateExceptions: {} }),
    ]);
    phone.runUntil('2027-01-25T07:00');
    await phone.scheduler.scheduleTestAlarm(10);
    const times = { showAt: '2027-01-25T19:00', expiresAt: '2027-01-26T06:30' };
    await phone.scheduler.replaceNotifications([
      { id: 'notice', kind: 'dayOffNotice', title: 'Title', body: 'Body', url: 'workdayalarm://', ...times },
    ]);

    const schedule = phone.binding.model.schedule!;
    const snapshot = JSON.parse(await phone.binding.getSnapshot());
    Object.assign(samples, {
      Schedule: [schedule],
      Plan: schedule.plans,
      Occurrence: schedule.plans.flatMap((plan) => plan.occurrences),
      WeeklyRule: schedule.plans.flatMap((plan) => plan.weeklyRules),
      Warning: [schedule.warning],
      Snapshot: [snapshot],
      SystemAlarm: Object.values(snapshot.systemAlarms),
      LastRing: Object.values(snapshot.lastRings),
      Replacement: [phone.binding.notifications],
      Item: phone.binding.notifications!.pending,
    });
  });

  test.each([
    ['Schedule', 'Schedule.swift'],
    ['Plan', 'Schedule.swift'],
    ['Occurrence', 'Schedule.swift'],
    ['WeeklyRule', 'Schedule.swift'],
    ['Warning', 'Schedule.swift'],
    ['Snapshot', 'AlarmScheduler.swift'],
    ['SystemAlarm', 'SystemAlarm.swift'],
    ['LastRing', 'SystemAlarm.swift'],
    ['Replacement', 'LocalNotifications.swift'],
    ['Item', 'LocalNotifications.swift'],
  ])('%s', (structName, fileName) => {
    const keys = new Set(samples[structName]!.flatMap((sample) => Object.keys(sample)));

    expect([...keys].sort()).toEqual(listStoredProperties(fileName, structName));
  });
});
