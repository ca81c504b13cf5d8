import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { alarmsAtom } from '@/store/stored-data';

import { pressControl, renderApp, runExternally } from '../../../test/render-app';

const CARD_NAME = /^6:30 am, .*skips holidays$/;
const CARD_WIDTH = 358;

// Swipeable measures its actions, and Reanimated's `measure` returns null under Jest. With x = 0 they fill the row.
// expo-router's test helper supplies this module in place of Reanimated.
jest.mock('react-native-reanimated/mock', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ pageX: 0 }),
}));

function buildAlarms(alarmCount: number) {
  return Array.from({ length: alarmCount }, (_, index) => ({ label: `Shift ${index + 1}` }));
}

function getCards() {
  return screen.getAllByRole('button', { name: CARD_NAME });
}

/** Swipeable gives its pan gesture no test id, so it is read from the card's ancestors. */
function getSwipeGesture() {
  let fiber = screen.getByRole('button', { name: CARD_NAME }).unstable_fiber;
  while (fiber && fiber.memoizedProps?.gesture?.type !== 'PanGestureHandler') fiber = fiber.return;
  return fiber?.memoizedProps.gesture;
}

async function layOutSwipeable() {
  let element = screen.getByRole('button', { name: CARD_NAME });
  while (element.parent && !element.props.onLayout) element = element.parent;
  await fireEvent(element, 'layout', { nativeEvent: { layout: { width: CARD_WIDTH } } });
}

async function swipeCard(translationX: number) {
  await layOutSwipeable();
  await runExternally(() => fireGestureHandler(getSwipeGesture(), [{}, { translationX, velocityX: 0 }]));
  await runExternally(() => jest.advanceTimersByTimeAsync(2000));
}

test('a toggle re-renders only its own card among 10', async () => {
  await renderApp({ alarms: buildAlarms(10) });
  // A host element receives a new props object on each render.
  const previousProps = getCards().map((card) => card.props);

  await pressControl('switch', '6:30 am Shift 4');

  const renderedCards = getCards().filter((card) => !previousProps.includes(card.props));
  expect(previousProps).toHaveLength(10);
  expect(renderedCards).toEqual([screen.getByRole('button', { name: /^6:30 am, Shift 4,/ })]);
});

test('a list of 100 alarms mounts only the cards near the viewport', async () => {
  await renderApp({ alarms: buildAlarms(100) });

  // The test viewport is 4000 dp, which holds 54 rows.
  expect(getCards().length).toBeLessThan(70);
});

test('a swipe past half of a card deletes its alarm', async () => {
  const app = await renderApp({ alarms: [{}] });

  await swipeCard(-200);

  expect(app.store.get(alarmsAtom)).toEqual([]);
});

test.each([-100, 200])('a swipe of %d dp keeps the alarm', async (translationX) => {
  const app = await renderApp({ alarms: [{}] });

  await swipeCard(translationX);

  expect(app.store.get(alarmsAtom)).toHaveLength(1);
});

test.each(['🏥 Early shift 👩🏽‍⚕️', `Sam's "big" day`, 'استيقظ للعمل', `'); DROP TABLE alarms; --`, '<b>%s {0}</b>'])(
  'the label %s shows as text',
  async (label) => {
    await renderApp({ alarms: [{ label }] });

    expect(screen.getByText(`${label} · Weekdays`)).toBeOnTheScreen();
  },
);
