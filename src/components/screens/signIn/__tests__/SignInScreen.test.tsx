import { act, fireEvent, screen } from '@testing-library/react-native';

import { signInAndSync } from '@test/account';
import { createFakeAccountApi, VALID_CODE } from '@test/fakes/fakeAccountApi';
import { advanceTime, pressByLabel, renderApp } from '@test/render';
import { buildApiError } from '@test/siteFactories';

async function openSignIn() {
  const services = await renderApp();
  await pressByLabel('Account');
  await pressByLabel('Sign in');
  return services;
}

async function submitField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime();
}

function submitEmail(email = 'camille@example.org') {
  return submitField('E-mail address', email);
}

async function openSignInLink(code: string, overrides = {}) {
  const services = await renderApp(overrides);
  act(() => services.links.emit(`limni://sign-in?code=${code}`));
  await advanceTime();
  return services;
}

it('requests a link for the trimmed address', async () => {
  const { accountApi } = await openSignIn();

  await submitEmail(' camille@example.org ');

  expect(accountApi.requestLink).toHaveBeenCalledWith('camille@example.org', 'en');
  expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
});

it('refuses a malformed address without a request', async () => {
  const { accountApi } = await openSignIn();

  await submitEmail('camille');

  expect(screen.getByText('Enter an address like name@example.org.')).toBeOnTheScreen();
  expect(accountApi.requestLink).not.toHaveBeenCalled();
});

it.each([
  [/^Too many attempts/, buildApiError('RATE_LIMITED')],
  [/^We couldn’t send the e-mail/, buildApiError('UPSTREAM_UNAVAILABLE')],
  [/^Couldn’t reach Limni/, new Error('Network Error')],
])('keeps the address and shows %s', async (expectedMessage, error) => {
  const { accountApi } = await openSignIn();
  accountApi.requestLink.mockRejectedValue(error);

  await submitEmail();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('camille@example.org');
});

it('allows a resend after 30 seconds', async () => {
  const { accountApi } = await openSignIn();
  await submitEmail();
  expect(screen.getByRole('button', { name: 'Send again in 30 s' })).toBeDisabled();

  await advanceTime(30_000);
  await pressByLabel('Send the link again');

  expect(accountApi.requestLink).toHaveBeenCalledTimes(2);
});

it.each([
  [`https://limni.example.org/sign-in#code=${VALID_CODE}`, 'Signed in as camille@example.org'],
  ['https://limni.example.org/sign-in#code=expired', 'Link invalid, request a new one'],
  ['https://limni.example.org', /^This isn’t a sign-in link/],
])('answers the pasted link %s with %s', async (link, expectedText) => {
  await openSignIn();
  await pressByLabel('Paste a link');

  await submitField('Sign-in link', link);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('retries the same link after a network error', async () => {
  const accountApi = createFakeAccountApi();
  accountApi.verifyCode.mockRejectedValueOnce(new Error('Network Error'));
  await openSignInLink(VALID_CODE, { accountApi });

  await pressByLabel('Retry');

  expect(screen.getByText('Favourites synced')).toBeOnTheScreen();
});

it('does not use a link while signed in', async () => {
  const { accountApi } = await openSignInLink('other-code', await signInAndSync());

  expect(screen.getByText(/^Already signed in as camille@example.org/)).toBeOnTheScreen();
  expect(accountApi.verifyCode).not.toHaveBeenCalledWith('other-code');
});
