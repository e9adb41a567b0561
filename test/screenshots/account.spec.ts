import { test } from './support/fixtures';
import { scrollToText, stubResponse } from './support/states';
import { openApp, openTab, pressButton, relaunchOffline, stallApi } from '../e2e/support/app';
import { stack } from '../e2e/support/stack';
import { buildProfile } from '../fakes/fakeAccountApi';

const SIGN_IN_LINK = 'limni://sign-in?code=example';

test('account signed out, and the sign-in forms', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await openTab(page, t('account.title'));
  await captureScreen('account-signed-out');

  await pressButton(page, t('signIn.title'));
  await captureScreen('sign-in-form');

  await stubResponse(page, '/auth/request-link', { code: 'UPSTREAM_UNAVAILABLE' }, 502);
  await page.getByLabel(t('signIn.email.label')).fill('camille.martin@example.org');
  await pressButton(page, t('signIn.email.submit'));
  await captureScreen('sign-in-error');

  await stubResponse(page, '/auth/request-link', null, 202);
  await pressButton(page, t('signIn.email.submit'));
  await captureScreen('sign-in-inbox');

  await pressButton(page, t('signIn.paste.title'));
  await captureScreen('sign-in-paste');
});

test('sign-in link invalid, failed and pending', async ({ page, t, captureScreen }) => {
  await openApp(page, { link: SIGN_IN_LINK });
  await page.getByText(t('signIn.invalidLink.title')).waitFor();
  await captureScreen('sign-in-link-invalid');

  await page.route(`${stack.apiUrl}/auth/verify`, (route) => route.abort());
  await page.goto(`${page.url()}#${SIGN_IN_LINK}2`);
  await captureScreen('sign-in-link-offline');

  await stallApi(page, '/auth/verify');
  await pressButton(page, t('common.retry'));
  await captureScreen('sign-in-link-loading');
});

test('account signed in, offline and deleting', async ({ page, t, captureScreen }) => {
  await page.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'denied' }),
  );
  const profile = buildProfile({ notifyFavourites: true });
  await stubResponse(page, '/auth/verify', { token: 'example', profile });
  await stubResponse(page, '/me', profile);
  await stubResponse(page, '/me/favourites', []);
  await openApp(page, { link: SIGN_IN_LINK });
  await page.getByText(t('account.sync.synced')).waitFor();
  await captureScreen('account-signed-in');

  await relaunchOffline(page);
  await openTab(page, t('account.title'));
  await captureScreen('account-offline');

  await page.getByText(t('connection.refreshFailed')).waitFor({ state: 'hidden' });
  await scrollToText(page, t('account.deletion.action'));
  await captureScreen('account-actions');

  await pressButton(page, t('account.deletion.action'));
  await captureScreen('account-delete');

  await pressButton(page, t('account.deletion.confirm'));
  await captureScreen('account-delete-error');
});

test('about loaded', async ({ page, t, captureScreen }) => {
  await openApp(page);
  await openTab(page, t('account.title'));
  await pressButton(page, t('about.title'));
  await captureScreen('about-loaded');

  for (const section of ['levels', 'privacy', 'credits']) {
    await scrollToText(page, t(`about.${section}.title`));
    await captureScreen(`about-${section}`);
  }
});
