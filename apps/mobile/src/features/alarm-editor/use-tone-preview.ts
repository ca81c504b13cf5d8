import { useFocusEffect } from 'expo-router';
import { useStore } from 'jotai';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/common/use-services';
import { soundingRingsAtom } from '@/store/scheduler-atoms';

type Preview = { toneId: number; status: 'playing' | 'failed' };

type TonePreview = {
  preview: Preview | null;
  startPreview: (toneId: number) => Promise<void>;
  stopPreview: () => void;
};

/** Plays one tone at a time. It stops when the screen loses focus, the app leaves the foreground or an alarm rings. */
export function useTonePreview(): TonePreview {
  const store = useStore();
  const { tonePlayer } = useServices();
  const [preview, setPreview] = useState<Preview | null>(null);

  const stopPreview = useCallback((): void => {
    tonePlayer.stopTone();
    setPreview(null);
  }, [tonePlayer]);

  async function startPreview(toneId: number): Promise<void> {
    const startedPreview: Preview = { toneId, status: 'playing' };
    setPreview(startedPreview);
    try {
      await tonePlayer.playTone(toneId);
    } catch {
      // A preview that has since been stopped or replaced is not reported.
      setPreview((current) => (current === startedPreview ? { toneId, status: 'failed' } : current));
    }
  }

  useFocusEffect(
    useCallback(() => {
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') stopPreview();
      });
      const unsubscribeFromRings = store.sub(soundingRingsAtom, () => {
        if (store.get(soundingRingsAtom).length > 0) stopPreview();
      });
      return () => {
        appStateSubscription.remove();
        unsubscribeFromRings();
        stopPreview();
      };
    }, [store, stopPreview]),
  );

  return { preview, startPreview, stopPreview };
}
