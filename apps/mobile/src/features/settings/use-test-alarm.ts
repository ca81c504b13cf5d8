import { useEffect, useState } from 'react';

import { useServices } from '@/common/use-services';

export const TEST_ALARM_DELAY_SECONDS = 10;
const TICK_INTERVAL_MS = 250;

type TestAlarmState =
  | { phase: 'idle' | 'scheduling' | 'finished' | 'failed' }
  | { phase: 'countingDown'; ringEpochMs: number; remainingSeconds: number };

export function useTestAlarm(): { state: TestAlarmState; startTestAlarm: () => Promise<void> } {
  const { alarmScheduler, clock } = useServices();
  const [state, setState] = useState<TestAlarmState>({ phase: 'idle' });
  const ringEpochMs = state.phase === 'countingDown' ? state.ringEpochMs : null;

  useEffect(() => {
    if (ringEpochMs === null) return;
    // Each tick reads the clock, because timers pause while the phone is locked.
    const timer = setInterval(() => {
      const remainingSeconds = Math.ceil((ringEpochMs - clock.getEpochMs()) / 1000);
      setState(remainingSeconds > 0 ? { phase: 'countingDown', ringEpochMs, remainingSeconds } : { phase: 'finished' });
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, ringEpochMs]);

  async function startTestAlarm(): Promise<void> {
    setState({ phase: 'scheduling' });
    try {
      await alarmScheduler.scheduleTestAlarm(TEST_ALARM_DELAY_SECONDS);
      setState({
        phase: 'countingDown',
        ringEpochMs: clock.getEpochMs() + TEST_ALARM_DELAY_SECONDS * 1000,
        remainingSeconds: TEST_ALARM_DELAY_SECONDS,
      });
    } catch {
      setState({ phase: 'failed' });
    }
  }

  return { state, startTestAlarm };
}
