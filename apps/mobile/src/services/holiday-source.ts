import type { HolidayResponse } from '@workday-alarm/holiday-api';

import type { SyncFailure } from '@/domain/settings';

export class HolidaySourceError extends Error {
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'HolidaySourceError';
    this.failure = failure;
  }
}

export type HolidaySource = {
  /** Makes one request. Rejects with a `HolidaySourceError`. */
  fetchHolidays(cityName: string, fromYear: number, toYear: number): Promise<HolidayResponse>;
};
