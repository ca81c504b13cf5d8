import { defineCities } from './define-cities';

export const SA_CITIES = defineCities('SA', [
  { name: 'Adelaide', aliases: ['Glenelg', 'Elizabeth', 'Salisbury', 'Noarlunga', 'Gawler'] },
  { name: 'Mount Barker', aliases: ['Adelaide Hills'] },
  { name: 'Mount Gambier' },
  { name: 'Murray Bridge' },
  { name: 'Port Augusta' },
  { name: 'Port Lincoln' },
  { name: 'Port Pirie' },
  { name: 'Victor Harbor', aliases: ['Goolwa'] },
  { name: 'Whyalla' },
  { name: 'Elsewhere in South Australia', areaNote: 'Local days may differ' },
]);
