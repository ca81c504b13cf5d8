import { atom, useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { missingPermissionsAtom } from '@/common/permission-details';
import { useForegroundListener } from '@/common/use-foreground-listener';
import { servicesAtom, type AppStore } from '@/store/app-store';
import { missingHolidayYearAtom } from '@/store/schedule';
import { rearmErrorAtom } from '@/store/scheduler-atoms';
import { holidaysAtom, settingsAtom } from '@/store/stored-data';
import { nowAtom } from '@/store/time';

import { getHolidayCoverage, getVerdict, type ReadinessChecks, type Verdict } from './readiness';

export const diagnosticsAtom = atom<ReadinessChecks['diagnostics']>('loading');

export const holidayCoverageAtom = atom((get) =>
  getHolidayCoverage(get(settingsAtom), get(holidaysAtom), get(missingHolidayYearAtom), get(nowAtom)),
);

const verdictAtom = atom((get) =>
  getVerdict({
    platform: get(servicesAtom).alarmScheduler.platform,
    missingPermissionNames: get(missingPermissionsAtom).map(({ name }) => name),
    diagnostics: get(diagnosticsAtom),
    hasRearmFailed: get(rearmErrorAtom) !== null,
    hasHolidayProblem: get(holidayCoverageAtom).isProblem,
  }),
);

export async function refreshDiagnostics(store: AppStore): Promise<void> {
  const { alarmScheduler } = store.get(servicesAtom);
  store.set(diagnosticsAtom, await alarmScheduler.getDiagnostics().catch(() => 'failed' as const));
}

/** Returns the verdict. Reads the diagnostics on mount, on each foreground and on each scheduler change. */
export function useVerdict(): Verdict {
  const store = useStore();
  useEffect(() => {
    void refreshDiagnostics(store);
    return store.get(servicesAtom).alarmScheduler.addChangeListener(() => void refreshDiagnostics(store));
  }, [store]);
  useForegroundListener(() => void refreshDiagnostics(store));
  return useAtomValue(verdictAtom);
}
