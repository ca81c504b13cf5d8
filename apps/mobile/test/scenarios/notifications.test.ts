import { deleteAlarm, setDateOverride } from '@/store/alarm-commands';
import { requestPermission } from '@/store/scheduler-commands';
import { setPreferences } from '@/store/settings-commands';

import { createTestApp, type TestApp } from '../create-test-app';
import { getTriggerTime } from '../get-trigger-time';

function listKinds({ alarmScheduler }: TestApp) {
  return [...new Set(alarmScheduler.notifications.map(({ kind }) => kind))];
}

function listIds({ alarmScheduler }: TestApp) {
  return alarmScheduler.notifications.map(({ id }) => id);
}

test.each([
  [true, true, ['dayOffNotice', 'upcomingAlarm']],
  [true, false, ['dayOffNotice']],
  [false, true, ['upcomingAlarm']],
  [false, false, []],
])(
  'showsDayOffNotices %s and showsUpcomingAlarmNotices %s schedule %j',
  async (showsDayOffNotices, showsUpcomingAlarmNotices, expectedKinds) => {
    const app = await createTestApp({ alarms: [{}] });

    await setPreferences(app.store, { showsDayOffNotices, showsUpcomingAlarmNotices });

    expect(listKinds(app)).toEqual(expectedKinds);
  },
);

test('a notification is not the armed trigger', async () => {
  const app = await createTestApp({ now: '2027-01-25T12:00', alarms: [{}] });

  expect(await getTriggerTime(app)).toBe('2027-01-27T06:30');
});

test('ringing anyway withdraws the holiday notice', async () => {
  const app = await createTestApp({ alarms: [{}] });

  await setDateOverride(app.store, 'alarm-1', '2027-01-26', { action: 'ring' });

  expect(listIds(app)).not.toContain('holiday-2027-01-26');
});

test('skipping a ring withdraws its upcoming notice', async () => {
  const app = await createTestApp({ now: '2027-01-12T05:45', alarms: [{}] });

  await setDateOverride(app.store, 'alarm-1', '2027-01-12', { action: 'skip' });

  expect(listIds(app)).not.toContain('upcoming-2027-01-12T06:30');
});

test('deleting the last alarm withdraws every notification', async () => {
  const app = await createTestApp({ alarms: [{}] });

  await deleteAlarm(app.store, 'alarm-1');

  expect(listIds(app)).toEqual([]);
});

test('no notification promises a ring without the exact-alarm permission', async () => {
  const app = await createTestApp({ alarms: [{}], permissions: { exactAlarm: 'denied' } });

  expect(listIds(app)).toEqual([]);
});

test('granting the exact-alarm permission schedules the notifications', async () => {
  const app = await createTestApp({ alarms: [{}], permissions: { exactAlarm: 'denied' } });

  await requestPermission(app.store, 'exactAlarm');

  expect(listKinds(app)).toEqual(['dayOffNotice', 'upcomingAlarm']);
});
