import type { UserProfile } from '@/api/types';

import { buildTimestamp } from '../factories';
import { buildApiError } from '../siteFactories';

export const VALID_CODE = 'valid-code';
export const TOKEN = 'session-token';

export function buildProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    userId: 'user-1',
    email: 'camille@example.org',
    notifyFavourites: false,
    notifyPracticable: false,
    createdAt: buildTimestamp(-48),
    ...overrides,
  };
}

export function buildSiteIds(count: number) {
  return Array.from({ length: count }, (_, index) => `other-site-${index}`);
}

export function buildFavourites(siteIds: string[]) {
  return siteIds.map((siteId) => ({ siteId, addedAt: buildTimestamp(-24) }));
}

/** Serves one account. Assign to `server.siteIds` to act as another device. */
export function createFakeAccountApi({ siteIds = [], profile = buildProfile() } = {}) {
  const server = { siteIds, profile };
  const appliedKeys = new Set();
  const getEtag = () => `W/"${server.siteIds}"`;
  const getList = () => ({ favourites: buildFavourites(server.siteIds), etag: getEtag() });

  return {
    server,
    requestLink: jest.fn(async () => {}),
    verifyCode: jest.fn(async (code) => {
      if (code !== VALID_CODE) throw buildApiError('INVALID_CODE');
      return { token: TOKEN, profile: server.profile };
    }),
    revokeToken: jest.fn(async () => {}),
    fetchProfile: jest.fn(async () => server.profile),
    updateProfile: jest.fn(async (_token, changes) => {
      server.profile = { ...server.profile, ...changes };
      return server.profile;
    }),
    deleteAccount: jest.fn(async () => {}),
    fetchFavourites: jest.fn(async () => getList()),
    replaceFavourites: jest.fn(async (_token, { favourites, etag }, idempotencyKey) => {
      if (appliedKeys.has(idempotencyKey)) return getList();
      if (etag !== getEtag()) throw buildApiError('PRECONDITION_FAILED');
      appliedKeys.add(idempotencyKey);
      server.siteIds = favourites.map(({ siteId }) => siteId);
      return getList();
    }),
  };
}
