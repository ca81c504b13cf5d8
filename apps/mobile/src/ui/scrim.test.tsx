import { act, render, screen } from '@testing-library/react-native';

import { Scrim } from './scrim';

async function releaseScrimAfter(delayMs: number) {
  jest.useFakeTimers();
  const onPress = jest.fn();
  await render(<Scrim onPress={onPress} />);
  await act(() => jest.advanceTimersByTime(delayMs));
  screen.root?.props.onResponderRelease?.();
  return onPress;
}

test('the second tap of a double tap leaves the overlay open', async () => {
  expect(await releaseScrimAfter(250)).not.toHaveBeenCalled();
});

test('a later tap closes the overlay', async () => {
  expect(await releaseScrimAfter(350)).toHaveBeenCalledTimes(1);
});
