import { screen } from '@testing-library/react-native';

import { createFailingLaunchApi } from '@test/fakes/fakeLaunchApi';
import { cacheLaunchData } from '@test/launchData';
import { pressByLabel, renderApp } from '@test/render';

async function openAbout(overrides = {}) {
  const services = await renderApp(overrides);
  await pressByLabel('Account');
  await pressByLabel('About Limni');
  return services;
}

it('opens the website of a partner from the server', async () => {
  const websiteUrl = 'https://club.example.org';
  cacheLaunchData({
    organisations: [{ id: 'club', name: 'Canoe club', kind: 'PARTNER', websiteUrl }],
  });
  const { links } = await openAbout();

  await pressByLabel('Canoe club');

  expect(links.openUrl).toHaveBeenCalledWith(websiteUrl);
});

it('says so when the partners could not be loaded', async () => {
  await openAbout({ launchApi: createFailingLaunchApi() });

  expect(screen.getByText('The list of partners couldn’t be loaded.')).toBeOnTheScreen();
});

it('repeats the safety notice', async () => {
  await openAbout();

  expect(screen.getByText('The data is indicative')).toBeOnTheScreen();
});

it('shows the version of the build', async () => {
  await openAbout({ buildInfo: { appVersion: '2.3.4', disclaimerVersion: 1 } });

  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});
