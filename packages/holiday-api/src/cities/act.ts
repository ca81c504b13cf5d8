import { defineCities } from './define-cities';

export const ACT_CITIES = defineCities('ACT', [
  {
    name: 'Canberra',
    aliases: ['Belconnen', 'Gungahlin', 'Tuggeranong', 'Woden'],
    areaNote: 'All of the ACT, but not Queanbeyan',
  },
]);
