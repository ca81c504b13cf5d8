import { useStore } from 'jotai';
import { useEffect } from 'react';

import { useForegroundListener } from '@/common/use-foreground-listener';
import { servicesAtom } from '@/store/app-store';
import { syncInForeground } from '@/store/lifecycle';
import { rearmAlarms, restoreAlarms } from '@/store/rearm';
import { instantAtom, refreshTime } from '@/store/time';

const MINUTE_MS = 60_000;

function useMinuteTick(): void {
  const store = useStore();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Every clock read restarts the timer, which keeps it aligned after the clock is set or the app resumes.
    const startTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => refreshTime(store), MINUTE_MS - (store.get(instantAtom).epochMs % MINUTE_MS));
    };
    startTimer();
    const unsubscribe = store.sub(instantAtom, startTimer);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);
}

function useSchedulerChanges(): void {
  const store = useStore();
  useEffect(() => {
    const removeListener = store.get(servicesAtom).alarmScheduler.addChangeListener(() => void rearmAlarms(store));
    // An alarm can start to ring between the launch and this subscription.
    void rearmAlarms(store);
    return removeListener;
  }, [store]);
}

function useForegroundRefresh(): void {
  const store = useStore();
  useEffect(() => void syncInForeground(store), [store]);
  useForegroundListener(() => {
    void restoreAlarms(store);
    void syncInForeground(store);
  });
}

/** Keeps the store current while the app is open: as time passes, on scheduler changes, and on each foreground. */
export function useStoreUpdates(): void {
  useMinuteTick();
  useSchedulerChanges();
  useForegroundRefresh();
}
