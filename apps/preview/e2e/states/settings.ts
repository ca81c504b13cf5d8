import type { Scenario } from '../../src/device/scenario';
import type { PreviewState } from '../support/state-catalogue';

const ALARMS = [{ label: 'Work' }];

function createRouteState(name: string, route: string, scenario: Partial<Scenario> = {}): PreviewState {
  return { name, enter: (preview) => preview.openRoute(route, { alarms: ALARMS, ...scenario }) };
}

function createTestAlarmState(name: string, faults: Scenario['faults'], expectedText: string): PreviewState {
  return {
    name,
    async enter(preview) {
      await preview.openRoute('/will-it-ring', { alarms: ALARMS });
      await preview.setFaults(faults);
      await preview.page.getByRole('button', { name: 'Ring a test alarm' }).click();
      await preview.page.getByText(expectedText).waitFor();
    },
  };
}

export const states: PreviewState[] = [
  createRouteState('settings-all-granted', '/settings'),
  createRouteState('settings-something-to-fix', '/settings', { permissions: { fullScreen: 'denied' } }),
  createRouteState('settings-syncing', '/settings', { syncedAt: null, faults: { network: 'pending' } }),
  createRouteState('settings-sync-failed', '/settings', {
    syncedAt: '2027-01-22T07:02',
    faults: { network: 'offline' },
  }),
  createRouteState('settings-ios', '/settings', {
    platform: 'ios',
    city: 'Sunshine Coast (Maroochy)',
    permissions: { exactAlarm: 'blocked' },
  }),
  {
    name: 'settings-privacy',
    async enter(preview) {
      await preview.openRoute('/settings');
      await preview.page.getByText('CC BY 4.0').scrollIntoViewIfNeeded();
    },
  },
  createRouteState('will-it-ring-ready', '/will-it-ring'),
  createRouteState('will-it-ring-no-alarm', '/will-it-ring', { alarms: [] }),
  createRouteState('will-it-ring-at-risk', '/will-it-ring', {
    diagnostics: { alarmVolume: 'problem', doNotDisturb: 'problem', batteryRestriction: 'problem' },
  }),
  createRouteState('will-it-ring-cannot-ring', '/will-it-ring', { permissions: { exactAlarm: 'denied' } }),
  createRouteState('will-it-ring-not-synced', '/will-it-ring', { syncedAt: null, faults: { network: 'offline' } }),
  createRouteState('will-it-ring-ios', '/will-it-ring', { platform: 'ios' }),
  createTestAlarmState('will-it-ring-countdown', {}, 'Lock your phone now'),
  createTestAlarmState('will-it-ring-test-failed', { scheduler: 'allCalls' }, 'Couldn’t set the test alarm'),
];
