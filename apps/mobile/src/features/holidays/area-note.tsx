import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { isElsewhereEntry } from '@/domain/city-search';
import { settingsAtom } from '@/store/stored-data';
import { Banner } from '@/ui/banner';

/** An "Elsewhere in <state>" entry has no regional holidays, so its users must add their own. */
export function AreaNote(): ReactElement | null {
  const { cityName } = useAtomValue(settingsAtom);
  if (!isElsewhereEntry(cityName)) return null;
  return <Banner tone="info" message="Local days may differ. Add your town’s show or race day as a day off." />;
}
