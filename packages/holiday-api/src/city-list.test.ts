import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CITIES, STATE_NAMES } from './city-list';
import { STATE_CODES, type StateCode } from './schemas';

const CAPITALS = {
  ACT: 'Canberra',
  NSW: 'Sydney',
  NT: 'Darwin',
  QLD: 'Brisbane',
  SA: 'Adelaide',
  TAS: 'Hobart',
  VIC: 'Melbourne',
  WA: 'Perth',
};

function listCityNames(stateCode: StateCode): string[] {
  return CITIES.filter((city) => city.stateCode === stateCode).map(({ name }) => name);
}

test('city ids are unique', () => {
  assert.equal(new Set(CITIES.map(({ id }) => id)).size, CITIES.length);
});

test('cities are grouped by state', () => {
  const stateCodes = CITIES.map(({ stateCode }) => stateCode);

  assert.deepEqual(stateCodes, stateCodes.toSorted());
});

test('the ACT is one holiday area', () => {
  assert.deepEqual(listCityNames('ACT'), ['Canberra']);
});

for (const stateCode of STATE_CODES.filter((code) => code !== 'ACT')) {
  test(`${stateCode} lists its capital, its other cities alphabetically, then an Elsewhere entry`, () => {
    const names = listCityNames(stateCode);

    assert.deepEqual(names, [
      CAPITALS[stateCode],
      ...names.slice(1, -1).sort(),
      `Elsewhere in ${STATE_NAMES[stateCode]}`,
    ]);
  });
}

test('every Elsewhere entry says that local days may differ', () => {
  const areaNotes = CITIES.filter(({ name }) => name.startsWith('Elsewhere')).map(({ areaNote }) => areaNote);

  assert.deepEqual([...new Set(areaNotes)], ['Local days may differ']);
});

test('Caboolture is an alias of Moreton Bay only', () => {
  const names = CITIES.filter(({ aliases }) => aliases.includes('Caboolture')).map(({ name }) => name);

  assert.deepEqual(names, ['Moreton Bay']);
});
