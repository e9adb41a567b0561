import { fireEvent, screen } from '@testing-library/react-native';

import { launchStores } from '@/stores/launchStores';
import { buildSite } from '@test/factories';
import { createFailingLaunchApi } from '@test/fakes/fakeLaunchApi';
import { cacheLaunchData } from '@test/launchData';
import { advanceTime, pressButton, renderApp } from '@test/render';

async function searchFor(query: string) {
  await pressButton('Search sites and places');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime();
}

function listButtonLabels(name: RegExp) {
  return screen.getAllByRole('button', { name }).map(({ props }) => props.accessibilityLabel);
}

beforeEach(() => cacheLaunchData());

it('does not read the gazetteer at launch', async () => {
  const { gazetteer } = await renderApp();

  expect(gazetteer.readText).not.toHaveBeenCalled();
});

it('reads the gazetteer once for two searches', async () => {
  const { gazetteer } = await renderApp();

  await searchFor('tulle');
  await pressButton('Back');
  await searchFor('aurillac');

  expect(gazetteer.readText).toHaveBeenCalledTimes(1);
});

it('lists sites before towns', async () => {
  await renderApp();

  await searchFor('argentat');

  expect(listButtonLabels(/Argentat/)).toEqual([
    expect.stringMatching(/^La Dordogne à Argentat, Good/),
    'Argentat, Corrèze',
  ]);
});

it('tells towns of the same name apart by their département', async () => {
  await renderApp();

  await searchFor('neuvic');

  expect(listButtonLabels(/Neuvic/)).toEqual(['Neuvic, Dordogne', 'Neuvic, Corrèze']);
});

it('rates a site that lacks the selected activity for its own, and names that', async () => {
  cacheLaunchData({ sites: [buildSite({ activities: ['FISHING'] })] });
  await renderApp();

  await searchFor('dordogne');

  expect(screen.getByRole('button', { name: /No ranges set.*River fishing$/ })).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await renderApp();

  await searchFor('atlantide');

  expect(screen.getByText('No results for “atlantide”')).toBeOnTheScreen();
});

it('still finds sites when the gazetteer cannot be read', async () => {
  await renderApp({ gazetteer: { readText: () => Promise.reject(new Error('I/O error')) } });

  await searchFor('argentat');

  expect(screen.getByText('La Dordogne à Argentat')).toBeOnTheScreen();
  expect(screen.getByText(/Places couldn’t be loaded/)).toBeOnTheScreen();
});

it('says that sites are not searched when they could not be loaded', async () => {
  launchStores.sites.setState(launchStores.sites.getInitialState());
  await renderApp({ launchApi: createFailingLaunchApi() });

  await searchFor('maronne');

  expect(screen.getByText(/Sites couldn’t be loaded/)).toBeOnTheScreen();
});

describe('choosing a town', () => {
  async function chooseAurillac() {
    const services = await renderApp();
    await searchFor('aurillac');
    await pressButton('Aurillac, Cantal');
    return services;
  }

  it('centres the map on it', async () => {
    const { map } = await chooseAurillac();

    expect(map.viewport.center).toEqual({
      lat: expect.closeTo(44.9254),
      lon: expect.closeTo(2.4398),
    });
  });

  it('measures the nearby list from it', async () => {
    await chooseAurillac();

    await pressButton('Show nearby sites');

    expect(screen.getByRole('heading', { name: 'Near Aurillac' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Argentat.*43 km$/ })).toBeOnTheScreen();
  });

  it('is undone by clearing the search', async () => {
    await chooseAurillac();

    await pressButton('Clear the search');

    expect(screen.queryByRole('button', { name: /Aurillac/ })).toBeNull();
  });
});
