import { act, screen } from '@testing-library/react-native';

import { cacheLaunchData } from '@test/launchData';
import { advanceTime, launchApp, pressButton, renderApp } from '@test/render';

async function pressNotification({ notifications }) {
  act(() => notifications.emit('limni://sites/site-1'));
  await advanceTime();
}

function querySiteHeading() {
  return screen.queryByRole('heading', { name: 'La Dordogne à Argentat' });
}

beforeEach(() => cacheLaunchData());

it('opens the site of a pressed notification', async () => {
  await pressNotification(await renderApp());

  expect(querySiteHeading()).toBeOnTheScreen();
});

it('opens the site only after the safety notice is accepted', async () => {
  await pressNotification(await launchApp());
  expect(querySiteHeading()).toBeNull();

  await pressButton('Accept');

  expect(querySiteHeading()).toBeOnTheScreen();
});
