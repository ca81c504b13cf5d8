import { defineCities } from './define-cities';

export const NT_CITIES = defineCities('NT', [
  { name: 'Darwin', regionIds: ['darwin'], aliases: ['Casuarina'] },
  { name: 'Alice Springs', regionIds: ['alice-springs'] },
  { name: 'Borroloola', regionIds: ['borroloola'] },
  { name: 'Katherine', regionIds: ['katherine'] },
  { name: 'Palmerston', regionIds: ['darwin'] },
  { name: 'Tennant Creek', regionIds: ['tennant-creek'] },
  { name: 'Elsewhere in Northern Territory', areaNote: 'Local days may differ' },
]);
