import type { Scenario } from '../../src/device/scenario';
import type { Preview } from '../support/preview';
import type { PreviewState } from '../support/state-catalogue';

type Alarms = Scenario['alarms'];

const WORK: Alarms = [{ label: 'Work' }];
const WORK_AND_PARKRUN: Alarms = [
  ...WORK,
  { label: 'Parkrun', time: '07:15', repeat: 'weekly', days: [6], holidayMode: 'ring' },
];

function createState(name: string, scenario: Partial<Scenario>): PreviewState {
  return { name: `alarms-${name}`, enter: (preview) => preview.openRoute('/', { alarms: WORK, ...scenario }) };
}

/** Drags the first card left by `widthFraction` of its width, and leaves the mouse button down. */
async function dragFirstAlarm({ page }: Preview, widthFraction: number): Promise<void> {
  const card = page.getByRole('button', { name: /^6:30 am, Work, / });
  await card.scrollIntoViewIfNeeded();
  const box = await card.boundingBox();
  if (box === null) throw new Error('The first alarm card has no bounding box');
  const start = { x: box.x + box.width - 8, y: box.y + 40 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - box.width * widthFraction, start.y, { steps: 8 });
}

export const states: PreviewState[] = [
  createState('empty', { alarms: [] }),
  createState('one', { now: '2027-01-27T22:40' }),
  createState('day-off', { alarms: WORK_AND_PARKRUN }),
  createState('work-day', {
    city: 'Brisbane',
    now: '2027-08-08T21:55',
    alarms: [
      { label: 'Site', time: '05:45' },
      { label: 'Airport', time: '09:10', repeat: 'once', holidayMode: 'ring', enabled: false },
    ],
  }),
  createState('many', {
    city: 'Sunshine Coast (Caloundra)',
    now: '2027-03-25T20:15',
    alarms: [
      ...WORK_AND_PARKRUN,
      { label: 'Drop the kids at before-school care', time: '07:00', repeat: 'custom', days: [1, 2, 4, 5] },
      { time: '12:30', repeat: 'weekdays' },
      { label: 'Tablets', time: '22:45', repeat: 'daily', holidayMode: 'ring' },
    ],
  }),
  createState('all-off', { alarms: WORK_AND_PARKRUN.map((alarm) => ({ ...alarm, enabled: false })) }),
  createState('holiday-time', { alarms: [{ label: 'Work', holidayMode: 'altTime', altTime: '09:00' }] }),
  createState('leave', {
    now: '2027-02-07T20:00',
    uses24HourFormat: true,
    daysOff: [{ name: 'Annual leave', startDate: '2027-02-08', endDate: '2027-02-11' }],
  }),
  createState('wont-ring', { alarms: [{ label: 'Early start', repeat: 'once', onceDate: '2027-01-26' }] }),
  createState('banner-exact-alarm', { permissions: { exactAlarm: 'denied' } }),
  createState('banner-exact-alarm-empty', { city: 'Hobart', alarms: [], permissions: { exactAlarm: 'denied' } }),
  createState('banner-ios-authorisation', { platform: 'ios', permissions: { exactAlarm: 'blocked' } }),
  createState('banner-notifications', { permissions: { notifications: 'denied' } }),
  createState('banner-full-screen', { permissions: { fullScreen: 'denied' } }),
  createState('banner-not-synced', { syncedAt: null, faults: { network: 'offline' } }),
  createState('banner-data-missing', { now: '2028-12-04T21:00' }),
  {
    name: 'alarms-snoozed',
    async enter(preview) {
      await preview.openRoute('/', { alarms: WORK });
      await preview.jumpToNextRing();
      await preview.page.getByRole('button', { name: /^Snooze/ }).click();
      await preview.advanceClock(3);
      await preview.page.getByText('Snoozed until 6:39 am').waitFor();
    },
  },
  {
    name: 'alarms-missed',
    async enter(preview) {
      await preview.openRoute('/', { now: '2027-01-27T06:00', alarms: WORK });
      await preview.advanceClock(150);
      await preview.page.getByText(/^Missed Work/).waitFor();
    },
  },
  {
    name: 'alarms-skipped',
    async enter(preview) {
      await preview.openRoute('/', { now: '2027-01-27T22:40', alarms: WORK });
      await preview.page.getByRole('button', { name: /^Skip next/ }).click();
      await preview.page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  {
    name: 'alarms-swipe-revealed',
    isMidSwipe: true,
    async enter(preview) {
      await preview.openRoute('/', { alarms: WORK_AND_PARKRUN });
      await dragFirstAlarm(preview, 0.4);
    },
  },
  {
    name: 'alarms-undo-toast',
    async enter(preview) {
      await preview.openRoute('/', { alarms: WORK_AND_PARKRUN });
      await dragFirstAlarm(preview, 0.8);
      await preview.page.mouse.up();
      await preview.page.getByRole('button', { name: 'Undo' }).waitFor();
      await preview.page.getByRole('button', { name: /^7:15 am, Parkrun/ }).waitFor();
    },
  },
  {
    name: 'alarms-re-armed',
    async enter(preview) {
      await preview.openRoute('/', { alarms: WORK });
      await preview.rebootDevice();
      await preview.page.getByText('Alarms re-armed').waitFor();
    },
  },
];
