import { useStore } from 'jotai';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { launchStore } from '@/store/lifecycle';
import { useAppFonts } from '@/ui/use-app-fonts';

import { FailureScreen } from './failure-screen';

/** Renders `children` once the fonts and the store have loaded, so that the first frame is the right screen. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const store = useStore();
  const areFontsReady = useAppFonts();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  const launchApp = useCallback(() => {
    launchStore(store).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [store]);

  useEffect(launchApp, [launchApp]);

  if (!areFontsReady || status === 'loading') return null;
  if (status === 'ready') return children;
  return (
    <FailureScreen
      title="Couldn’t open your alarms"
      message="Alarms you’ve already set will still ring. If your phone’s storage is full, free some space first."
      onRetry={launchApp}
    />
  );
}
