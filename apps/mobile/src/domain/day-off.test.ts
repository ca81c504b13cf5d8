import { validateDayOffDraft, type DayOffDraft } from './day-off';

const TODAY = '2027-01-12';

function validateFields(fields: Partial<DayOffDraft>) {
  return validateDayOffDraft({ name: 'Leave', startDate: TODAY, endDate: TODAY, ...fields }, TODAY);
}

test.each<[string, Partial<DayOffDraft>]>([
  ['one day', {}],
  ['60 days', { endDate: '2027-03-12' }],
  ['a start in the past', { startDate: '2027-01-04' }],
  ['a name of 40 characters', { name: 'a'.repeat(40) }],
])('a day off with %s is valid', (_, fields) => {
  expect(validateFields(fields)).toEqual({});
});

test.each<[string, Partial<DayOffDraft>, object]>([
  ['a blank name', { name: ' \n' }, { name: 'Give it a name' }],
  ['a name of control characters', { name: '\u0000' }, { name: 'Give it a name' }],
  ['a name of 41 characters', { name: 'a'.repeat(41) }, { name: 'Keep the name to 40 characters' }],
  ['an end before its start', { startDate: '2027-01-13' }, { endDate: 'The last day can’t be before the first day' }],
  [
    'an end in the past',
    { startDate: '2027-01-11', endDate: '2027-01-11' },
    { endDate: 'The last day can’t be in the past' },
  ],
  ['61 days', { endDate: '2027-03-13' }, { endDate: 'Choose up to 60 days. For longer leave, add another.' }],
  ['an end on 30 February', { endDate: '2027-02-30' }, { endDate: 'Choose a date' }],
  ['a start on 30 February', { startDate: '2027-02-30', endDate: '2027-03-02' }, { startDate: 'Choose a date' }],
])('a day off with %s is invalid', (_, fields, expectedErrors) => {
  expect(validateFields(fields)).toEqual(expectedErrors);
});
