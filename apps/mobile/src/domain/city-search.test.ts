import { CITIES } from '@workday-alarm/holiday-api';

import { buildCityIndex, searchCities } from './city-search';

const index = buildCityIndex(CITIES);

function findCityNames(query: string) {
  return searchCities(index, query).map(({ city }) => city.name);
}

test.each(['', '   '])('the blank query %j returns every city in its original order', (query) => {
  expect(findCityNames(query)).toEqual(CITIES.map(({ name }) => name));
});

test.each([
  ['MELBOURNE', 'Melbourne'],
  ['  gold   coast ', 'Gold Coast'],
  ['goldcoast', 'Gold Coast'],
  ['Gold-Coast', 'Gold Coast'],
  ['Coff’s Harbour', 'Coffs Harbour'],
  ["Coff's Harbour", 'Coffs Harbour'],
  ['Mélbourne', 'Melbourne'],
  ['sunshine coast caloundra', 'Sunshine Coast (Caloundra)'],
])('the query %j matches %s despite case, spaces and punctuation', (query, expectedName) => {
  expect(findCityNames(query)).toEqual([expectedName]);
});

test.each([
  ['Mt Isa', 'Mount Isa'],
  ['mt. isa', 'Mount Isa'],
  ['Saint Kilda', 'Melbourne'],
  ['St. Kilda', 'Melbourne'],
])('the query %j matches %s whether or not a word is abbreviated', (query, expectedName) => {
  expect(findCityNames(query)).toEqual([expectedName]);
});

test('"st" still matches a name that starts with those letters', () => {
  expect(findCityNames('st')).toContain('Stanthorpe');
});

test('a later word of a name matches', () => {
  expect(findCityNames('towers')).toEqual(['Charters Towers']);
});

test('the middle of a word does not match', () => {
  expect(findCityNames('bourne')).toEqual([]);
});

test('an alias match reports the alias', () => {
  expect(searchCities(index, 'caboolture')).toMatchObject([{ city: { name: 'Moreton Bay' }, alias: 'Caboolture' }]);
});

test.each(['Perth WA', 'Perth, Western Australia'])('the query %j may end with the state', (query) => {
  expect(findCityNames(query)).toEqual(['Perth']);
});

test.each(['qld', 'Queensland', 'queensl'])('the query %j lists the whole state in its original order', (query) => {
  const expectedNames = CITIES.filter(({ stateCode }) => stateCode === 'QLD').map(({ name }) => name);

  expect(findCityNames(query)).toEqual(expectedNames);
});

test('a name match ranks above an alias match', () => {
  expect(findCityNames('sunshine coast')).toEqual(['Sunshine Coast (Caloundra)', 'Sunshine Coast (Maroochy)', 'Noosa']);
});

test('a state code ranks above the names that start with it', () => {
  expect(findCityNames('wa')[0]).toBe('Perth');
});

test('the full name of every city returns that city first', () => {
  const names = CITIES.map(({ name }) => name);

  expect(names.map((name) => findCityNames(name)[0])).toEqual(names);
});
