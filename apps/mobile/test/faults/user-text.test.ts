import { saveAlarm } from '@/store/alarm-commands';
import { alarmsAtom, daysOffAtom } from '@/store/stored-data';

import { createTestApp } from '../create-test-app';
import { buildDraft } from '../factories';
import { startProcess } from './start-process';

const UNCHANGED_TEXTS = [
  '👩‍⚕️ Early shift 🇦🇺',
  `Mum’s "lift" 'home' \\`,
  '\u200fاستيقظ للعمل בוקר טוב',
  `'); DROP TABLE alarms; --`,
  '%s ${x} $& <b>?1</b> :id',
  '007',
];

describe.each([
  ...UNCHANGED_TEXTS.map((text) => [text, text]),
  ['Early\u0000shift', 'Early shift'],
  ['\u0000 Early\r\n\tshift\u001b ', 'Early shift'],
])('the text %j', (text, expectedText) => {
  function createApp() {
    return createTestApp({
      now: '2027-01-11T21:00',
      alarms: [{ label: text, dayOffMode: 'altTime', altTime: '09:00' }],
      daysOff: [{ name: text, startDate: '2027-01-12', endDate: '2027-01-12' }],
    });
  }

  test('is read back from the database as a label and a day-off name', async () => {
    const { store } = await startProcess(await createApp());

    expect([store.get(alarmsAtom)[0].label, store.get(daysOffAtom)[0].name]).toEqual([expectedText, expectedText]);
  });

  test('is in the plan', async () => {
    const { alarmScheduler } = await createApp();

    expect(alarmScheduler.plans).toMatchObject([
      { label: expectedText, dateExceptions: { '2027-01-12': { reason: `Day off: ${expectedText}` } } },
    ]);
  });

  test('is in the notification', async () => {
    const { alarmScheduler } = await createApp();

    expect(alarmScheduler.notifications.map(({ title }) => title)).toContain(`Alarm at 9:00 am — ${expectedText}`);
  });
});

test('an alarm id with SQL changes no other alarm', async () => {
  const { store } = await createTestApp({ alarms: [{ label: 'Work' }] });

  await saveAlarm(store, `' OR 1=1 --`, buildDraft({ label: 'Other', time: '07:00' }));

  expect(store.get(alarmsAtom).map(({ label }) => label)).toEqual(['Work', 'Other']);
});
