import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../test/render-app';

test('saving says how long it is until the alarm rings', async () => {
  await renderApp({ url: '/alarm/new', now: '2027-01-27T22:40' });

  await pressButton('Save');

  expect(screen.getByText('Rings in 7 h 50 min')).toBeOnTheScreen();
});
