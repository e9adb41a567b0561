import type { Services } from '@/services/services';

import { createEmitter } from './createEmitter';
import { createFakeAccountApi } from './fakeAccountApi';
import { createFakeGazetteer } from './fakeGazetteer';
import { createFakeLaunchApi } from './fakeLaunchApi';
import { createFakeLiveUpdates } from './fakeLiveUpdates';
import { createFakeLocation } from './fakeLocation';
import { createFakeMap } from './fakeMap';
import { createFakeNotifications } from './fakeNotifications';
import { createFakeRouting } from './fakeRouting';
import { createFakeSiteApi } from './fakeSiteApi';
import { createFakeTokenStorage } from './fakeTokenStorage';

export function createFakeServices(overrides: Partial<Services> = {}) {
  return {
    accountApi: createFakeAccountApi(),
    apiUrl: 'https://limni.example.org',
    appearance: { applyTheme: jest.fn() },
    backgroundTask: { setEnabled: jest.fn(async () => {}) },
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
    notifications: createFakeNotifications(),
    routing: createFakeRouting(),
    sharing: { shareLink: jest.fn(async () => {}) },
    siteApi: createFakeSiteApi(),
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
  };
}
