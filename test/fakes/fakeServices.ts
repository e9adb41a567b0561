import type { Services } from '@/services/services';

import { createEmitter } from './createEmitter';
import { createFakeGazetteer } from './fakeGazetteer';
import { createFakeLaunchApi } from './fakeLaunchApi';
import { createFakeLiveUpdates } from './fakeLiveUpdates';
import { createFakeLocation } from './fakeLocation';
import { createFakeMap } from './fakeMap';
import { createFakeRouting } from './fakeRouting';
import { createFakeSiteApi } from './fakeSiteApi';

export function createFakeServices(overrides: Partial<Services> = {}) {
  return {
    apiUrl: 'https://limni.example.org',
    appearance: { applyTheme: jest.fn() },
    buildInfo: { appVersion: '1.0.0', disclaimerVersion: 1 },
    gazetteer: createFakeGazetteer(),
    launchApi: createFakeLaunchApi(),
    links: {
      ...createEmitter<string>(),
      getInitialUrl: jest.fn(async () => null),
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    liveUpdates: createFakeLiveUpdates(),
    location: createFakeLocation(),
    map: createFakeMap(),
    network: createEmitter<boolean>(),
    routing: createFakeRouting(),
    sharing: { shareLink: jest.fn(async () => {}) },
    siteApi: createFakeSiteApi(),
    ...overrides,
  };
}
