import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { saveDayOff } from '@/store/calendar-commands';

import type { TestAppOptions } from '../../../test/create-test-app';
import { pressButton, pressControl, renderApp, runExternally } from '../../../test/render-app';

const CAMPING_TRIP = { name: 'Camping trip', startDate: '2027-02-11', endDate: '2027-02-12' };

function renderHolidays(options: TestAppOptions = {}) {
  return renderApp({ url: '/holidays', alarms: [{}], ...options });
}

describe('month view', () => {
  async function renderMonth(options: TestAppOptions = {}) {
    const app = await renderHolidays(options);
    await pressControl('radio', 'Month');
    return app;
  }

  function swipeMonth(translationX: number) {
    return runExternally(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{}, { translationX }]));
  }

  test('paging announces the month', async () => {
    await renderMonth();

    await pressButton('Next month');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('February 2027');
  });

  test('a work day shows its wake time', async () => {
    await renderMonth();

    expect(screen.getByRole('button', { name: 'Wednesday, January 27, 6:30 am alarm' })).toHaveTextContent('276:30');
  });

  test('a holiday opens its day sheet', async () => {
    const app = await renderMonth();

    await pressButton('Tuesday, January 26, no alarm, Australia Day');

    expect(app.getPathname()).toBe('/day/2027-01-26');
  });

  test('a day off that is added appears in its cell', async () => {
    const app = await renderMonth();

    await runExternally(() =>
      saveDayOff(app.store, 'rdo', { name: 'RDO', startDate: '2027-01-29', endDate: '2027-01-29' }),
    );

    expect(screen.getByRole('button', { name: 'Friday, January 29, no alarm, RDO' })).toBeOnTheScreen();
  });

  test('the next month lists its leave by name', async () => {
    await renderMonth({ daysOff: [CAMPING_TRIP] });

    await pressButton('Next month');

    expect(screen.getByText('Camping trip')).toBeOnTheScreen();
  });

  test('a swipe to the left shows the next month', async () => {
    await renderMonth();

    await swipeMonth(-120);

    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  });

  test('a swipe to the right stops at the current month', async () => {
    await renderMonth();

    await swipeMonth(120);

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  test('"Back to today" returns to the current month', async () => {
    await renderMonth();
    await pressButton('Next month');

    await pressButton('Back to today');

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  test('a month without holidays says so', async () => {
    await renderMonth();

    await pressButton('Next month');

    expect(screen.getByText('No holidays or days off in February 2027')).toBeOnTheScreen();
  });

  test('a month without holiday data says so', async () => {
    await renderMonth({ now: '2028-12-20T12:00' });

    await pressButton('Next month');

    expect(screen.getByText(/^No holiday data for 2029/)).toBeOnTheScreen();
  });
});
