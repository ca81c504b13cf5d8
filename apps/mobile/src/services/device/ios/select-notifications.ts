import type { LocalDateTime } from '@/domain/local-time';
import type { ScheduledNotification } from '@/domain/scheduler-state';

import { WINDOW_WARNING } from './build-schedule';
import { removeUnpairedSurrogates } from './unpaired-surrogates';
import type { IosNotifications } from '../../../../modules/alarm-clock/src/ios-binding';

const SYSTEM_PENDING_LIMIT = 64;
const MAX_PENDING_COUNT = SYSTEM_PENDING_LIMIT - WINDOW_WARNING.leadMinutes.length;
/** Day-off notices explain a silence, so the daily upcoming-alarm notifications must not displace the nearest ones. */
const RESERVED_NOTICE_COUNT = 20;

/** Chooses the notifications that fit in the iOS limit beside the window warnings. */
export function selectNotifications(notifications: ScheduledNotification[], now: LocalDateTime): IosNotifications {
  const unexpired = notifications.filter(({ expiresAt }) => expiresAt > now);
  const upcoming = unexpired.filter(({ showAt }) => showAt > now).sort((a, b) => a.showAt.localeCompare(b.showAt));
  const reservedNotices = upcoming.filter(({ kind }) => kind === 'dayOffNotice').slice(0, RESERVED_NOTICE_COUNT);
  const selected = [...new Set([...reservedNotices, ...upcoming])].slice(0, MAX_PENDING_COUNT);

  return {
    pending: selected.map(({ id, showAt, title, body, url }) => ({
      id,
      showAt,
      title: removeUnpairedSurrogates(title),
      body: removeUnpairedSurrogates(body),
      url,
    })),
    retainedIds: unexpired.map(({ id }) => id),
  };
}
