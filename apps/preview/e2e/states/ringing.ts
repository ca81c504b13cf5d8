import type { Scenario } from '../../src/device/scenario';
import type { PreviewState } from '../support/state-catalogue';

function createState(name: string, scenario: Partial<Scenario>): PreviewState {
  return {
    name: `ringing-${name}`,
    async enter(preview) {
      await preview.openRoute('/', scenario);
      await preview.jumpToNextRing();
      await preview.page.getByRole('button', { name: 'Dismiss' }).waitFor();
    },
  };
}

export const states: PreviewState[] = [
  createState('normal', { alarms: [{ label: 'Work' }] }),
  createState('holiday-time', {
    now: '2027-03-07T22:00',
    alarms: [{ label: 'Work', holidayMode: 'altTime', altTime: '09:00' }],
  }),
  createState('snooze-limit', { alarms: [{ label: 'Work', maxSnoozeCount: 0 }] }),
  createState('several-alarms', { alarms: [{ label: 'Work' }, { label: 'Tablets', maxSnoozeCount: 0 }] }),
  createState('long-label', { alarms: [{ label: 'Pick up the trailer before the big pour!', time: '12:45' }] }),
];
