import type { Scenario } from '../../src/device/scenario';
import type { PreviewState } from '../support/state-catalogue';

const ALARMS: Scenario['alarms'] = [
  { label: 'Work' },
  { label: 'Tablets', time: '20:00', repeat: 'daily', holidayMode: 'ring' },
];

function createState(name: string, date: string, scenario: Partial<Scenario> = {}): PreviewState {
  return {
    name: `day-sheet-${name}`,
    enter: (preview) => preview.openRoute(`/day/${date}`, { alarms: ALARMS, ...scenario }),
  };
}

export const states: PreviewState[] = [
  createState('holiday', '2027-01-26'),
  createState('work-day', '2027-01-27', { alarms: [{ label: 'Work' }] }),
  createState('overridden', '2027-01-27', {
    alarms: [
      { label: 'Work', overrides: { '2027-01-27': { action: 'ringAt', time: '05:15' } } },
      { label: 'Gym', time: '17:30', overrides: { '2027-01-27': { action: 'skip' } } },
    ],
  }),
  createState('leave', '2027-01-28', {
    daysOff: [{ name: 'Camping trip', startDate: '2027-01-27', endDate: '2027-01-29' }],
  }),
  createState('leave-still-rings', '2027-01-28', {
    alarms: [{ label: 'Swing', time: '04:30', repeat: 'daily', holidayMode: 'ring' }],
    daysOff: [{ name: 'Annual leave', startDate: '2027-01-27', endDate: '2027-01-29' }],
  }),
  createState('no-alarms', '2027-01-27', { alarms: [] }),
  createState('past', '2027-01-20'),
  {
    name: 'day-sheet-time-passed',
    async enter(preview) {
      await preview.openRoute('/day/2027-01-25', { alarms: [{ label: 'Work' }] });
      await preview.page.getByRole('button', { name: /^Another time/ }).click();
      await preview.pickTime('07:00');
      await preview.page.getByText(/has already passed/).waitFor();
    },
  },
];
