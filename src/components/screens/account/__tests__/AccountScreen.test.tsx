import { screen } from '@testing-library/react-native';

import { signInAndSync } from '@test/account';
import { TOKEN } from '@test/fakes/fakeAccountApi';
import { createFakeNotifications } from '@test/fakes/fakeNotifications';
import { pressByLabel, renderApp } from '@test/render';

const ALERT_SWITCH = 'Alerts on favourites';

async function openAccount(overrides = {}) {
  const services = await renderApp(overrides);
  await pressByLabel('Account');
  return services;
}

async function openSignedInAccount(overrides = {}) {
  return openAccount(await signInAndSync(overrides));
}

it('says what signing in gives, in place of the notification switches', async () => {
  await openAccount();

  expect(screen.getByText('Get notified of new alerts on your favourites')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('applies the chosen theme', async () => {
  const { appearance } = await openAccount();

  await pressByLabel('Dark');

  expect(appearance.applyTheme).toHaveBeenLastCalledWith('dark');
});

it('applies the chosen language', async () => {
  await openAccount();

  await pressByLabel('Français');

  expect(screen.getByRole('heading', { name: 'Compte' })).toBeOnTheScreen();
});

it('requests permission and schedules the check when a switch is turned on', async () => {
  const { backgroundTask, notifications } = await openSignedInAccount();

  await pressByLabel(ALERT_SWITCH);

  expect(screen.getByRole('switch', { name: ALERT_SWITCH })).toBeChecked();
  expect(notifications.requestPermission).toHaveBeenCalled();
  expect(backgroundTask.setEnabled).toHaveBeenLastCalledWith(true);
});

it('turns the switch back and says so when saving fails', async () => {
  const { accountApi } = await openSignedInAccount();
  accountApi.updateProfile.mockRejectedValue(new Error('Network Error'));

  await pressByLabel(ALERT_SWITCH);

  expect(screen.getByRole('switch', { name: ALERT_SWITCH })).not.toBeChecked();
  expect(screen.getByText(/^Couldn’t save this setting/)).toBeOnTheScreen();
});

it('opens the system settings from the hint when permission is denied', async () => {
  const { links } = await openSignedInAccount({ notifications: createFakeNotifications('denied') });
  await pressByLabel(ALERT_SWITCH);

  await pressByLabel('Enable in settings');

  expect(links.openSettings).toHaveBeenCalled();
});

it('revokes the token and cancels the check on sign-out', async () => {
  const { accountApi, backgroundTask } = await openSignedInAccount();
  await pressByLabel(ALERT_SWITCH);

  await pressByLabel('Sign out');

  expect(accountApi.revokeToken).toHaveBeenCalledWith(TOKEN);
  expect(backgroundTask.setEnabled).toHaveBeenLastCalledWith(false);
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { accountApi } = await openSignedInAccount();
  await pressByLabel('Delete account');

  await pressByLabel('Cancel');

  expect(accountApi.deleteAccount).not.toHaveBeenCalled();
  expect(screen.queryByText('Delete your account?')).toBeNull();
});

it('shows the failure in the dialog when deletion fails', async () => {
  const { accountApi } = await openSignedInAccount();
  accountApi.deleteAccount.mockRejectedValue(new Error('Network Error'));
  await pressByLabel('Delete account');

  await pressByLabel('Delete permanently');

  expect(screen.getByText(/^Couldn’t delete your account/)).toBeOnTheScreen();
});
