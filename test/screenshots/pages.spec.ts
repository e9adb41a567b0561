import { test } from './support/fixtures';
import { runServerModule } from '../e2e/support/database';
import { stack } from '../e2e/support/stack';

// The simulated text size applies only to the app's style sheet.
test.use({ fontScale: 1 });

test('public pages', async ({ page, findSite, captureScreen }) => {
  const pathsByName = {
    'page-sign-in': '/sign-in#code=example',
    'page-share': `/share/${(await findSite('Argentat')).id}`,
    'page-share-no-photo': `/share/${(await findSite('Serverette')).id}`,
    'page-share-not-found': '/share/unknown',
    'page-sign-in-incomplete': '/sign-in',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(stack.apiUrl + path);
    await captureScreen(name);
  }
});

test('sign-in e-mail', async ({ page, locale, captureScreen }) => {
  await page.setContent(runServerModule(['dev.render_email', locale]));
  await captureScreen('sign-in-email');
});
