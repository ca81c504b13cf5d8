import type { City } from '@workday-alarm/holiday-api';
import { useStore } from 'jotai';
import { useEffect, useRef, useState } from 'react';

import { useCommandRunner } from '@/common/use-command-runner';
import { getLastSyncAt, type SyncFailure } from '@/domain/settings';
import { settingsAtom } from '@/store/stored-data';
import { changeCity } from '@/store/sync';

export type CityChoice = {
  city: City | null;
  isDownloading: boolean;
  failure: SyncFailure | null;
  selectCity: (city: City) => void;
  /** Stores the selected city and downloads its holidays. */
  confirmCity: () => Promise<void>;
};

/** Holds the picker's selection, starting at the stored city. Calls `onDone` once that city has its holidays. */
export function useCityChoice(cities: readonly City[], onDone: () => void): CityChoice {
  const store = useStore();
  const runCommand = useCommandRunner();
  const [city, setCity] = useState(() => cities.find(({ id }) => id === store.get(settingsAtom).cityId) ?? null);
  const [isDownloading, setIsDownloading] = useState(false);
  const [failure, setFailure] = useState<SyncFailure | null>(null);
  // A download's result is discarded if the user has since selected another city or closed the screen.
  const awaitedCityIdRef = useRef<string | null>(null);
  useEffect(
    () => () => {
      awaitedCityIdRef.current = null;
    },
    [],
  );

  function selectCity(newCity: City): void {
    if (newCity.id === city?.id) return;
    awaitedCityIdRef.current = null;
    setCity(newCity);
    setIsDownloading(false);
    setFailure(null);
  }

  async function confirmCity(): Promise<void> {
    if (city === null) return;
    const settings = store.get(settingsAtom);
    if (settings.cityId === city.id && getLastSyncAt(settings) !== null) return onDone();

    awaitedCityIdRef.current = city.id;
    setIsDownloading(true);
    setFailure(null);
    const result = await runCommand(() => changeCity(store, city));
    if (awaitedCityIdRef.current !== city.id) return;

    awaitedCityIdRef.current = null;
    setIsDownloading(false);
    if (result === 'ok') onDone();
    else if (result !== 'superseded') setFailure(result);
  }

  return { city, isDownloading, failure, selectCity, confirmCity };
}
