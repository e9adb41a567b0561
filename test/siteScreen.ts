import { act, fireEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildSiteLink } from '@/app/deepLinks';
import type { SiteTabName } from '@/components/screens/site/siteTabParams';
import type { Services } from '@/services/services';

import { advanceTime, pressControl, renderApp } from './render';

export async function followSiteLink({ links }, siteId: string) {
  act(() => links.emit(buildSiteLink(siteId)));
  await advanceTime();
}

/** Renders the app and opens the default site by its link. Returns the fake services. */
export async function openSiteScreen(overrides: Partial<Services> = {}) {
  const services = await renderApp(overrides);
  await followSiteLink(services, 'site-1');
  return services;
}

export async function openSiteTab(name: SiteTabName, overrides: Partial<Services> = {}) {
  const services = await openSiteScreen(overrides);
  await pressControl('tab', name);
  return services;
}

export async function disconnectNetwork({ launchApi, network }) {
  launchApi.fetchResource.mockRejectedValue(new Error('Network Error'));
  act(() => network.emit(false));
  await advanceTime();
}

/** Pulls down the scroll view that contains `element`. */
export async function pullToRefresh(element) {
  let ancestor = element;
  while (!ancestor.props.refreshControl) ancestor = ancestor.parent;
  fireEvent(ancestor.findByType(RefreshControl), 'refresh');
  await advanceTime();
}
