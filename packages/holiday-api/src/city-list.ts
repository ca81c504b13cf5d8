import { ACT_CITIES } from './cities/act';
import { NSW_CITIES } from './cities/nsw';
import { NT_CITIES } from './cities/nt';
import { QLD_CITIES } from './cities/qld';
import { SA_CITIES } from './cities/sa';
import { TAS_CITIES } from './cities/tas';
import { VIC_CITIES } from './cities/vic';
import { WA_CITIES } from './cities/wa';
import type { City, StateCode } from './schemas';

export const STATE_NAMES: Record<StateCode, string> = {
  ACT: 'Australian Capital Territory',
  NSW: 'New South Wales',
  NT: 'Northern Territory',
  QLD: 'Queensland',
  SA: 'South Australia',
  TAS: 'Tasmania',
  VIC: 'Victoria',
  WA: 'Western Australia',
};

/** Grouped by state. Within a state: the capital, the other cities alphabetically, then "Elsewhere in <state>". */
export const CITIES: City[] = [
  ...ACT_CITIES,
  ...NSW_CITIES,
  ...NT_CITIES,
  ...QLD_CITIES,
  ...SA_CITIES,
  ...TAS_CITIES,
  ...VIC_CITIES,
  ...WA_CITIES,
];
