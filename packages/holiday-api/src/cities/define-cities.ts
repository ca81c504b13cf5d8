import type { City, StateCode } from '../schemas';

type CityDefinition = Pick<City, 'name'> & Partial<Pick<City, 'regionIds' | 'aliases' | 'areaNote'>>;

/** Phones store the id and send the name, so a released city keeps its name. */
function createCityId(name: string): string {
  return name.toLowerCase().replace(/[()]/g, '').replace(/ /g, '-');
}

export function defineCities(stateCode: StateCode, definitions: CityDefinition[]): City[] {
  return definitions.map(({ name, regionIds = [], aliases = [], areaNote = null }) => ({
    id: createCityId(name),
    name,
    stateCode,
    regionIds,
    aliases,
    areaNote,
  }));
}
