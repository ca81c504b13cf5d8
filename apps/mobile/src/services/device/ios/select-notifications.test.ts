import { addDays } from '@/domain/local-time';
import type { ScheduledNotification } from '@/domain/scheduler-state';

import { selectNotifications } from './select-notifications';

const NOW = '2027-01-25T12:00';

function buildNotification(date: string, overrides: Partial<ScheduledNotification> = {}): ScheduledNotification {
  return {
    id: date,
    kind: 'upcomingAlarm',
    showAt: `${date}T05:30`,
    expiresAt: `${date}T06:30`,
    title: 'Upcoming alarm',
    body: '06:30',
    url: `workdayalarm://day/${date}`,
    ...overrides,
  };
}

const dailyNotifications = Array.from({ length: 300 }, (_, index) => buildNotification(addDays('2027-01-26', index)));

test('the 62 nearest notifications are pending, which leaves room for the two warnings', () => {
  const { pending } = selectNotifications([...dailyNotifications].reverse(), NOW);

  expect(pending.map(({ id }) => id)).toEqual(dailyNotifications.slice(0, 62).map(({ id }) => id));
});

test('a distant day-off notice is not displaced by upcoming-alarm notifications', () => {
  const notice = buildNotification('2027-12-24', { id: 'christmas', kind: 'dayOffNotice' });

  const { pending } = selectNotifications([...dailyNotifications, notice], NOW);

  expect(pending.map(({ id }) => id)).toContain('christmas');
});

test('a notification that is already due is retained and not scheduled again', () => {
  const notification = buildNotification('2027-01-25', { expiresAt: '2027-01-25T13:00' });

  expect(selectNotifications([notification], NOW)).toEqual({ pending: [], retainedIds: ['2027-01-25'] });
});

test('an expired notification is withdrawn', () => {
  expect(selectNotifications([buildNotification('2027-01-25')], NOW)).toEqual({ pending: [], retainedIds: [] });
});
