import type { LocalDateTime } from '@/domain/local-time';
import type { Clock } from '@/services/clock';

import { toEpochMs, toLocalDateTime } from './scheduler/zoned-time';

export type FakeClockOptions = { now: LocalDateTime; timeZone?: string; uses24HourFormat?: boolean };

type Timer = { epochMs: number; callback: () => void };

/** A clock that moves only when one of its methods is called. It uses no real timers. */
export class FakeClock implements Clock {
  private epochMs: number;
  private elapsedMs = 0;
  private timeZone: string;
  private readonly is24HourFormat: boolean;
  private readonly timers = new Set<Timer>();
  private readonly setListeners = new Set<() => void>();

  constructor({ now, timeZone = 'Australia/Melbourne', uses24HourFormat = false }: FakeClockOptions) {
    this.timeZone = timeZone;
    this.is24HourFormat = uses24HourFormat;
    this.epochMs = toEpochMs(now, timeZone);
  }

  getEpochMs(): number {
    return this.epochMs;
  }

  getLocalDateTime(): LocalDateTime {
    return toLocalDateTime(this.epochMs, this.timeZone);
  }

  convertToEpochMs(localDateTime: LocalDateTime): number {
    return toEpochMs(localDateTime, this.timeZone);
  }

  uses24HourFormat(): boolean {
    return this.is24HourFormat;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  /** Returns the monotonic time since construction, which `setTime` does not affect. */
  getElapsedMs(): number {
    return this.elapsedMs;
  }

  /** Lets time pass. Each timer that becomes due runs at its own instant, in order. */
  advanceBy(durationMs: number): void {
    assertNotNegative(durationMs);
    const endEpochMs = this.epochMs + durationMs;
    for (let timer = this.findDueTimer(endEpochMs); timer; timer = this.findDueTimer(endEpochMs)) {
      this.advanceWithoutTimers(Math.max(0, timer.epochMs - this.epochMs));
      this.timers.delete(timer);
      timer.callback();
    }
    this.advanceWithoutTimers(endEpochMs - this.epochMs);
  }

  advanceTo(localDateTime: LocalDateTime): void {
    this.advanceBy(this.convertToEpochMs(localDateTime) - this.epochMs);
  }

  /** Lets time pass while the OS delivers nothing. Overdue timers run at the next `advanceBy` or `advanceTo`. */
  advanceWithoutTimers(durationMs: number): void {
    assertNotNegative(durationMs);
    this.epochMs += durationMs;
    this.elapsedMs += durationMs;
  }

  /** Sets the clock as a user does in the system settings: no time passes. */
  setTime(localDateTime: LocalDateTime): void {
    this.epochMs = this.convertToEpochMs(localDateTime);
    this.notifySetListeners();
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
    this.notifySetListeners();
  }

  /** Runs `callback` once when time passes `epochMs`. Returns the function that cancels the timer. */
  addTimer(epochMs: number, callback: () => void): () => void {
    const timer = { epochMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Calls `listener` after `setTime` and `setTimeZone`. Returns the function that removes the listener. */
  addSetListener(listener: () => void): () => void {
    this.setListeners.add(listener);
    return () => this.setListeners.delete(listener);
  }

  private findDueTimer(endEpochMs: number): Timer | undefined {
    return [...this.timers].sort((a, b) => a.epochMs - b.epochMs).find((timer) => timer.epochMs <= endEpochMs);
  }

  private notifySetListeners(): void {
    for (const listener of [...this.setListeners]) listener();
  }
}

function assertNotNegative(durationMs: number): void {
  if (durationMs < 0) {
    throw new RangeError(`durationMs must be at least 0; received ${durationMs}. Use setTime to move the clock back.`);
  }
}
