import type { Preview } from '../support/preview';
import type { PreviewState } from '../support/state-catalogue';

/** Shows a whole roster form in one screenshot. */
const TALL_VIEWPORT = { width: 390, height: 1640 };

function pressButton({ page }: Preview, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

function selectRadio({ page }: Preview, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function openNewAlarm(preview: Preview, ...radioNames: string[]): Promise<void> {
  await preview.openRoute('/alarm/new');
  await preview.page.getByRole('heading', { name: 'New alarm' }).waitFor();
  for (const name of radioNames) await selectRadio(preview, name);
}

async function openWorkAlarm(preview: Preview): Promise<void> {
  await preview.openRoute('/alarm/alarm-1', { alarms: [{ label: 'Work', holidayMode: 'altTime' }] });
  await preview.page.getByRole('heading', { name: 'Edit alarm' }).waitFor();
}

async function saveInvalidDraft(preview: Preview, message: string): Promise<void> {
  await pressButton(preview, 'Save');
  await preview.page.getByText(message).waitFor();
}

export const states: PreviewState[] = [
  { name: 'alarm-editor-new', enter: (preview) => openNewAlarm(preview) },
  { name: 'alarm-editor-existing-different-time', enter: openWorkAlarm },
  { name: 'alarm-editor-ring-normally', enter: (preview) => openNewAlarm(preview, 'Ring normally') },
  { name: 'alarm-editor-every-day', enter: (preview) => openNewAlarm(preview, 'Every day') },
  { name: 'alarm-editor-weekly', enter: (preview) => openNewAlarm(preview, 'Weekly') },
  { name: 'alarm-editor-custom', enter: (preview) => openNewAlarm(preview, 'Custom') },
  { name: 'alarm-editor-once', enter: (preview) => openNewAlarm(preview, 'Once') },
  { name: 'alarm-editor-roster', viewport: TALL_VIEWPORT, enter: (preview) => openNewAlarm(preview, 'Roster') },
  {
    name: 'alarm-editor-roster-days-and-nights',
    viewport: TALL_VIEWPORT,
    async enter(preview) {
      await openNewAlarm(preview, 'Roster', '4 on 4 off');
      await pressButton(preview, 'Add a time');
      await preview.pickTime('22:30');
      await pressButton(preview, /^Wednesday, January 27/);
      await pressButton(preview, /^Thursday, January 28/);
    },
  },
  {
    name: 'alarm-editor-roster-weekend-rdo',
    async enter(preview) {
      await openNewAlarm(preview, 'Roster');
      await pressButton(preview, /^RDO date/);
      await preview.pickDate('2027-02-06');
      await preview.page.getByText('That’s a Saturday').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'alarm-editor-days-off-apart',
    async enter(preview) {
      await openWorkAlarm(preview);
      await pressButton(preview, /^Set separately/);
      await selectRadio(preview, 'Skip on days off');
    },
  },
  {
    name: 'alarm-editor-error-no-days',
    async enter(preview) {
      await preview.openRoute('/alarm/alarm-1', { alarms: [{ repeat: 'custom', days: [3] }] });
      await preview.page.getByRole('checkbox', { name: 'Wednesday' }).click();
      await saveInvalidDraft(preview, 'Choose at least one day');
    },
  },
  {
    name: 'alarm-editor-error-once-passed',
    async enter(preview) {
      await openNewAlarm(preview, 'Once');
      await pressButton(preview, /^Date/);
      await preview.pickDate('2027-01-25');
      await saveInvalidDraft(preview, 'That date and time have passed');
    },
  },
  {
    name: 'alarm-editor-error-no-work-days',
    async enter(preview) {
      await openNewAlarm(preview, 'Roster', '4 on 4 off');
      for (const day of [25, 26, 27, 28]) await pressButton(preview, new RegExp(`January ${day},`));
      await saveInvalidDraft(preview, 'Choose at least one work day');
    },
  },
  {
    name: 'alarm-editor-error-same-holiday-time',
    async enter(preview) {
      await openWorkAlarm(preview);
      await pressButton(preview, /^Holiday time/);
      await preview.pickTime('06:30');
      await saveInvalidDraft(preview, 'Choose a time that differs from the alarm time');
    },
  },
  {
    name: 'alarm-editor-error-long-label',
    async enter(preview) {
      await openWorkAlarm(preview);
      await preview.page.getByLabel('Label').fill('Early start at the Port Melbourne depot with Sam');
      await saveInvalidDraft(preview, 'Keep the label to 40 characters');
    },
  },
  {
    name: 'alarm-editor-keyboard-open',
    viewport: { width: 390, height: 520 },
    async enter(preview) {
      await openWorkAlarm(preview);
      await preview.page.getByLabel('Label').click();
      await preview.waitUntilIdle();
      await preview.page.getByLabel('Label').fill('Early start');
    },
  },
  {
    name: 'alarm-editor-tone-playing',
    async enter(preview) {
      await openWorkAlarm(preview);
      await pressButton(preview, /^Tone/);
      await selectRadio(preview, /^Bellbird/);
      await preview.page.getByText('Playing').waitFor();
    },
  },
  {
    name: 'alarm-editor-snooze',
    async enter(preview) {
      await openWorkAlarm(preview);
      await pressButton(preview, /^Snooze/);
      await preview.page.getByRole('heading', { name: 'Snooze' }).waitFor();
    },
  },
  {
    name: 'alarm-editor-discard-confirmation',
    async enter(preview) {
      await openNewAlarm(preview, 'Every day');
      await pressButton(preview, 'Close');
      await preview.page.getByRole('heading', { name: 'Discard changes?' }).waitFor();
    },
  },
  {
    name: 'alarm-editor-delete-confirmation',
    async enter(preview) {
      await openWorkAlarm(preview);
      await pressButton(preview, 'Delete alarm');
      await preview.page.getByRole('heading', { name: 'Delete this alarm?' }).waitFor();
    },
  },
  {
    name: 'alarm-editor-save-failed',
    async enter(preview) {
      await preview.openRoute('/alarm/new', { faults: { database: 'writes' } });
      await pressButton(preview, 'Save');
      await preview.page.getByText('Couldn’t save this alarm').waitFor();
    },
  },
  {
    name: 'alarm-editor-roster-date-confirmation',
    async enter(preview) {
      await openNewAlarm(preview, 'Roster');
      await pressButton(preview, 'Save');
      await preview.page.getByText('Is Mon 1 Feb an RDO?').waitFor();
    },
  },
  {
    name: 'alarm-editor-ios',
    async enter(preview) {
      await preview.openRoute('/alarm/new', { platform: 'ios', uses24HourFormat: true });
      await preview.page.getByRole('heading', { name: 'New alarm' }).waitFor();
    },
  },
  {
    name: 'alarm-editor-not-found',
    async enter(preview) {
      await preview.openRoute('/alarm/unknown');
      await preview.page.getByText('Alarm not found').waitFor();
    },
  },
];
