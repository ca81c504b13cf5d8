import { CITIES, type HolidayResponse } from '@workday-alarm/holiday-api';

import { getYear } from '@/domain/local-time';
import type { SyncFailure } from '@/domain/settings';
import { HolidaySourceError, type HolidaySource } from '@/services/holiday-source';

import { HOLIDAY_FIXTURES } from './holiday-fixtures';

export class FakeHolidaySource implements HolidaySource {
  readonly requests: { cityName: string; fromYear: number; toYear: number }[] = [];
  /** The data by city name. A test may replace an entry; an absent city gets a 404. */
  readonly dataByCity = { ...HOLIDAY_FIXTURES };
  /** `offline` stands for a timeout, `server` for a 5xx response and `cityNotSupported` for a 404. */
  failure: SyncFailure | null = null;
  private nextResponseRelease: Promise<void> | null = null;

  /** Delays the next response until the returned function is called. */
  holdNextResponse(): () => void {
    let releaseResponse = (): void => {};
    this.nextResponseRelease = new Promise((resolve) => {
      releaseResponse = resolve;
    });
    return releaseResponse;
  }

  async fetchHolidays(cityName: string, fromYear: number, toYear: number): Promise<HolidayResponse> {
    this.requests.push({ cityName, fromYear, toYear });
    const responseRelease = this.nextResponseRelease;
    this.nextResponseRelease = null;
    await responseRelease;

    if (this.failure !== null) throw new HolidaySourceError(this.failure, `failure is set to ${this.failure}`);
    const data = this.dataByCity[cityName];
    if (!data) throw new HolidaySourceError('cityNotSupported', `dataByCity has no entry for cityName ${cityName}`);

    const isRequested = (year: number): boolean => year >= fromYear && year <= toYear;
    return {
      holidays: data.holidays.filter((holiday) => isRequested(getYear(holiday.date))),
      advisories: data.advisories.filter((advisory) => isRequested(advisory.year)),
      cities: [...CITIES],
    };
  }
}
