import { createPresetRoster } from '@/domain/roster';

import type { Scenario } from '../../src/device/scenario';
import type { Preview } from '../support/preview';
import type { PreviewState } from '../support/state-catalogue';

const KEYBOARD_VIEWPORT = { width: 390, height: 520 };
const ANNUAL_LEAVE = { name: 'Annual leave', startDate: '2027-02-08', endDate: '2027-02-19' };

function openExistingDayOff(preview: Preview, alarms: Scenario['alarms'] = [{ label: 'Work' }]): Promise<void> {
  return preview.openRoute('/day-off/day-off-1', { alarms, daysOff: [ANNUAL_LEAVE] });
}

function pressButton(preview: Preview, name: string | RegExp): Promise<void> {
  return preview.page.getByRole('button', { name }).click();
}

function createEndDateErrorState(name: string, endDate: string, expectedText: string): PreviewState {
  return {
    name,
    async enter(preview) {
      await openExistingDayOff(preview);
      await pressButton(preview, /^Last day/);
      await preview.pickDate(endDate);
      await preview.page.getByText(expectedText).waitFor();
    },
  };
}

function createNameErrorState(name: string, dayOffName: string, expectedText: string): PreviewState {
  return {
    name,
    async enter(preview) {
      await openExistingDayOff(preview);
      await preview.page.getByRole('textbox', { name: 'Name' }).fill(dayOffName);
      await pressButton(preview, 'Save');
      await preview.page.getByText(expectedText).waitFor();
    },
  };
}

export const states: PreviewState[] = [
  { name: 'day-off-new', enter: (preview) => preview.openRoute('/day-off/new', { alarms: [{ label: 'Work' }] }) },
  { name: 'day-off-existing', enter: (preview) => openExistingDayOff(preview) },
  {
    name: 'day-off-still-rings',
    enter: (preview) => openExistingDayOff(preview, [{ label: 'Tablets', repeat: 'daily', holidayMode: 'ring' }]),
  },
  {
    name: 'day-off-roster-still-rings',
    enter: (preview) =>
      openExistingDayOff(preview, [
        {
          label: 'Swing',
          repeat: 'roster',
          roster: createPresetRoster('fourOnFourOff', '2027-02-08'),
          holidayMode: 'ring',
        },
      ]),
  },
  {
    name: 'day-off-keyboard-open',
    viewport: KEYBOARD_VIEWPORT,
    async enter(preview) {
      await openExistingDayOff(preview);
      await preview.page.getByRole('textbox', { name: 'Name' }).fill('Trip to Bright');
      await preview.page.getByRole('radio', { name: 'Day in lieu' }).scrollIntoViewIfNeeded();
    },
  },
  createNameErrorState('day-off-error-name-empty', '', 'Give it a name'),
  createNameErrorState('day-off-error-name-long', 'Driving to Nan’s for her ninetieth birthday', 'Keep the name'),
  createEndDateErrorState('day-off-error-end-before-start', '2027-02-05', 'before the first day'),
  createEndDateErrorState('day-off-error-range-long', '2027-04-09', 'Choose up to 60 days'),
  {
    name: 'day-off-error-date-missing',
    async enter(preview) {
      await preview.openRoute('/day-off/new?advisoryId=vic-geelong-2027-local-holiday', { city: 'Geelong' });
      await pressButton(preview, 'Save');
      await preview.page.getByText('Choose the date').waitFor();
    },
  },
  {
    name: 'day-off-delete-confirmation',
    async enter(preview) {
      await openExistingDayOff(preview);
      await pressButton(preview, 'Delete day off');
      await preview.page.getByText('Delete this day off?').waitFor();
    },
  },
  {
    name: 'day-off-discard-confirmation',
    async enter(preview) {
      await preview.openRoute('/holidays');
      await pressButton(preview, 'Add day off');
      await preview.page.getByRole('radio', { name: 'RDO' }).click();
      await pressButton(preview, 'Close');
      await preview.page.getByText('Discard changes?').waitFor();
    },
  },
];
