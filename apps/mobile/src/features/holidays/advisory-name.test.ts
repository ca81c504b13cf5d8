import { getAdvisoryDayOffName } from './advisory-name';

test('a name of 40 characters is kept', () => {
  expect(getAdvisoryDayOffName({ name: 'a'.repeat(40) })).toBe('a'.repeat(40));
});

test('a longer name is truncated to 40 characters with an ellipsis', () => {
  const name = 'Royal Agricultural and Pastoral Society Show Day';

  expect(getAdvisoryDayOffName({ name })).toBe('Royal Agricultural and Pastoral Society…');
});

test('truncation does not split a surrogate pair', () => {
  expect(getAdvisoryDayOffName({ name: '🏇'.repeat(41) })).toBe(`${'🏇'.repeat(39)}…`);
});
