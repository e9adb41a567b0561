import {
  HttpStatusCode,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { z } from 'zod';

import type { FavouriteEntry } from '@/domain/favourites';
import type { Language } from '@/locales/i18n';

import type { Favourite, ProfileUpdate, Session, UserProfile } from './types';

export interface VersionedFavourites {
  favourites: FavouriteEntry[];
  etag: string;
}

/** A call that takes `token` rejects with UNAUTHORIZED once the session has ended. */
export interface AccountApi {
  requestLink(email: string, language: Language): Promise<void>;
  /** Rejects with INVALID_CODE if `code` is unknown, expired or already used. */
  verifyCode(code: string): Promise<Session>;
  revokeToken(token: string): Promise<void>;
  fetchProfile(token: string): Promise<UserProfile>;
  updateProfile(token: string, changes: ProfileUpdate): Promise<UserProfile>;
  deleteAccount(token: string): Promise<void>;
  fetchFavourites(token: string): Promise<VersionedFavourites>;
  /**
   * Rejects with PRECONDITION_FAILED if the server's list no longer has `list.etag`. If a write
   * with `idempotencyKey` was already applied, changes nothing and returns the server's list.
   */
  replaceFavourites(
    token: string,
    list: VersionedFavourites,
    idempotencyKey: string,
  ): Promise<VersionedFavourites>;
}

export const profileSchema: z.ZodType<UserProfile> = z.object({
  userId: z.string(),
  email: z.string(),
  notifyFavourites: z.boolean(),
  notifyPracticable: z.boolean(),
  createdAt: z.string(),
});
export const favouriteEntrySchema = z.object({ siteId: z.string(), addedAt: z.string() });
const sessionSchema: z.ZodType<Session> = z.object({ token: z.string(), profile: profileSchema });

/** For a call with no response body, only the status tells the API from a captive portal. */
function requireStatus(expectedStatus: HttpStatusCode): AxiosRequestConfig {
  return { validateStatus: (status) => status === expectedStatus };
}

export function createAccountApi(httpClient: AxiosInstance): AccountApi {
  function sendRequest(token: string, config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const headers = { ...config.headers, Authorization: `Bearer ${token}` };
    return httpClient.request({ ...config, headers });
  }

  return {
    async requestLink(email, language) {
      await httpClient.post(
        '/auth/request-link',
        { email, language },
        requireStatus(HttpStatusCode.Accepted),
      );
    },
    async verifyCode(code) {
      const response = await httpClient.post<unknown>('/auth/verify', { code });
      return sessionSchema.parse(response.data);
    },
    async revokeToken(token) {
      await sendRequest(token, {
        method: 'POST',
        url: '/auth/sign-out',
        ...requireStatus(HttpStatusCode.NoContent),
      });
    },
    async fetchProfile(token) {
      const response = await sendRequest(token, { url: '/me' });
      return profileSchema.parse(response.data);
    },
    async updateProfile(token, changes) {
      const response = await sendRequest(token, { method: 'PUT', url: '/me', data: changes });
      return profileSchema.parse(response.data);
    },
    async deleteAccount(token) {
      await sendRequest(token, {
        method: 'DELETE',
        url: '/me',
        ...requireStatus(HttpStatusCode.NoContent),
      });
    },
    async fetchFavourites(token) {
      return parseFavourites(await sendRequest(token, { url: '/me/favourites' }));
    },
    async replaceFavourites(token, { favourites, etag }, idempotencyKey) {
      const response = await sendRequest(token, {
        method: 'PUT',
        url: '/me/favourites',
        headers: { 'If-Match': etag, 'Idempotency-Key': idempotencyKey },
        data: favourites.map((entry, position): Favourite => ({ ...entry, position })),
      });
      return parseFavourites(response);
    },
  };
}

function parseFavourites({ data, headers }: AxiosResponse<unknown>): VersionedFavourites {
  return {
    favourites: favouriteEntrySchema.array().parse(data),
    etag: z.string().parse(headers.etag),
  };
}
