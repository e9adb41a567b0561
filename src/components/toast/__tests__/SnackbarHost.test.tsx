import { screen } from '@testing-library/react-native';

import { showSnackbar } from '@/stores/snackbarStore';
import { advanceTime, pressButton, renderComponent } from '@test/render';

import { SnackbarHost } from '../SnackbarHost';

const MESSAGE = 'Couldn’t refresh';

function buildAction() {
  return { label: 'Retry', onPress: jest.fn() };
}

async function renderSnackbar(action = undefined) {
  showSnackbar({ message: MESSAGE, action });
  await renderComponent(<SnackbarHost />);
}

it('is dismissed by its close button, without running the action', async () => {
  const action = buildAction();
  await renderSnackbar(action);

  await pressButton('Dismiss the message');

  expect(screen.queryByText(MESSAGE)).toBeNull();
  expect(action.onPress).not.toHaveBeenCalled();
});

it('hides a plain message after 5 seconds', async () => {
  await renderSnackbar();

  await advanceTime(5000);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

it('keeps an action available for longer than a plain message', async () => {
  const action = buildAction();
  await renderSnackbar(action);
  await advanceTime(7000);

  await pressButton('Retry');

  expect(action.onPress).toHaveBeenCalled();
});
