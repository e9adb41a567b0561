import {
  createApiSession,
  createEmail,
  getFavouriteRows,
  signInByEmail,
  toggleFavourite,
} from './support/account';
import { openApp, openTab, relaunchOffline } from './support/app';
import { insertSite } from './support/database';
import { expect, test } from './support/fixtures';

function insertSites(...names: string[]) {
  return names.map((name) => insertSite({ name }));
}

test('acceptance 6: Favourites is empty, then lists a starred site with its rating', async ({
  page,
}) => {
  const siteId = insertSite();
  await openApp(page);
  await openTab(page, 'Favourites');
  await expect(page.getByText('No favourites yet – tap the star on a site.')).toBeVisible();

  await toggleFavourite(page, siteId);

  await expect(getFavouriteRows(page)).toHaveText([/La Dordogne à Argentat.*Good/]);
  await expect(page.getByText('No favourites yet')).toBeHidden();
});

test('acceptance 7: sign-in merges 2 local favourites with 1 on the server', async ({
  page,
  request,
}) => {
  const [argentat, beaulieu, souillac] = insertSites('Argentat', 'Beaulieu', 'Souillac');
  const email = createEmail();
  const server = await createApiSession(request, email);
  await server.replaceSiteIds([souillac]);
  await openApp(page);
  await toggleFavourite(page, argentat);
  await toggleFavourite(page, beaulieu);

  await signInByEmail(page, email);

  await openTab(page, 'Favourites');
  await expect(getFavouriteRows(page)).toHaveText([/Souillac/, /Argentat/, /Beaulieu/]);
  expect(await server.fetchSiteIds()).toEqual([souillac, argentat, beaulieu]);
});

test('the order set by dragging survives an offline relaunch', async ({ page }) => {
  const siteIds = insertSites('Argentat', 'Beaulieu', 'Souillac');
  await openApp(page);
  await openTab(page, 'Favourites');
  for (const siteId of siteIds) await toggleFavourite(page, siteId);
  const handles = page.getByTestId('drag-handle');
  const target = await handles.last().boundingBox();

  await handles.first().hover();
  await page.mouse.down();
  await expect(getFavouriteRows(page).first()).not.toHaveCSS('box-shadow', 'none');
  await page.mouse.move(target.x, target.y + target.height, { steps: 20 });
  await page.mouse.up();
  await expect(getFavouriteRows(page).last()).toContainText('Argentat');
  await relaunchOffline(page);

  await openTab(page, 'Favourites');
  await expect(getFavouriteRows(page)).toHaveText([/Beaulieu/, /Souillac/, /Argentat/]);
});

test('two devices keep an offline addition and a concurrent removal', async ({
  page,
  browser,
  request,
}) => {
  const [argentat, beaulieu] = insertSites('Argentat', 'Beaulieu');
  const email = createEmail();
  const server = await createApiSession(request, email);
  await server.replaceSiteIds([beaulieu]);
  const otherPage = await browser.newPage();
  for (const device of [page, otherPage]) {
    await openApp(device);
    await signInByEmail(device, email);
    await openTab(device, 'Favourites');
  }

  await page.context().setOffline(true);
  await toggleFavourite(page, argentat);
  await toggleFavourite(otherPage, beaulieu);
  await expect.poll(server.fetchSiteIds).toEqual([]);
  await page.context().setOffline(false);

  await expect(getFavouriteRows(page)).toHaveText([/Argentat/]);
  await otherPage.reload();
  await openTab(otherPage, 'Favourites');
  await expect(getFavouriteRows(otherPage)).toHaveText([/Argentat/]);
  await otherPage.close();
});
