import { defineCities } from './define-cities';

export const TAS_CITIES = defineCities('TAS', [
  {
    name: 'Hobart',
    regionIds: ['hobart'],
    aliases: ['Glenorchy', 'Clarence', 'Kingston', 'Sorell', 'New Norfolk'],
    areaNote: 'Includes Kingston, Sorell and New Norfolk',
  },
  {
    name: 'Burnie',
    regionIds: ['burnie', 'northern-tasmania'],
    aliases: ['Queenstown', 'Strahan'],
    areaNote: 'Includes the West Coast',
  },
  {
    name: 'Devonport',
    regionIds: ['devonport', 'northern-tasmania'],
    aliases: ['Latrobe', 'Sheffield'],
    areaNote: 'Includes Latrobe and Sheffield',
  },
  { name: 'Flinders Island', regionIds: ['flinders-island', 'northern-tasmania'] },
  { name: 'King Island', regionIds: ['king-island', 'northern-tasmania'] },
  {
    name: 'Launceston',
    regionIds: ['launceston', 'northern-tasmania'],
    aliases: ['George Town', 'Deloraine', 'Longford', 'Scottsdale'],
    areaNote: 'Includes George Town and Deloraine',
  },
  {
    name: 'Smithton',
    regionIds: ['circular-head', 'northern-tasmania'],
    aliases: ['Stanley', 'Circular Head'],
    areaNote: 'All of Circular Head',
  },
  { name: 'Ulverstone', regionIds: ['northern-tasmania'], aliases: ['Penguin'], areaNote: 'Includes Penguin' },
  { name: 'Wynyard', regionIds: ['burnie', 'northern-tasmania'] },
  { name: 'Elsewhere in Tasmania', areaNote: 'Local days may differ' },
]);
