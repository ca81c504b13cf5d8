import { defineCities } from './define-cities';

export const WA_CITIES = defineCities('WA', [
  { name: 'Perth', aliases: ['Fremantle', 'Joondalup', 'Rockingham', 'Midland', 'Armadale'] },
  { name: 'Albany' },
  { name: 'Broome' },
  { name: 'Bunbury' },
  { name: 'Busselton', aliases: ['Dunsborough'] },
  { name: 'Esperance' },
  { name: 'Geraldton' },
  { name: 'Kalgoorlie', aliases: ['Boulder'] },
  {
    name: 'Karratha',
    regionIds: ['karratha'],
    aliases: ['Dampier', 'Wickham'],
    areaNote: 'Includes Dampier and Wickham',
  },
  { name: 'Mandurah' },
  { name: 'Port Hedland', regionIds: ['port-hedland'], aliases: ['South Hedland'], areaNote: 'Includes South Hedland' },
  { name: 'Elsewhere in Western Australia', areaNote: 'Local days may differ' },
]);
