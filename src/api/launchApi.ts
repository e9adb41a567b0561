import { HttpStatusCode, type AxiosInstance } from 'axios';

import { LAUNCH_ITEM_SCHEMAS, type LaunchItems, type LaunchResource } from './launchSchemas';

export interface LaunchResponse<Item> {
  /** Null when the list still matches the request's `etag`. */
  items: Item[] | null;
  etag: string | null;
  /** The Date header, in epoch milliseconds. */
  serverTime: number | null;
}

export interface LaunchApi {
  /** Rejects on a network error, a timeout, an error status or a body of another shape. */
  fetchResource<Name extends LaunchResource>(
    name: Name,
    etag: string | null,
  ): Promise<LaunchResponse<LaunchItems[Name]>>;
}

const LAUNCH_PATHS: Record<LaunchResource, string> = {
  alerts: '/alerts',
  latestReadings: '/readings/latest',
  sites: '/sites',
  thresholds: '/thresholds',
  gauges: '/gauges',
  activities: '/activities',
  organisations: '/organisations',
};

export function createLaunchApi(httpClient: AxiosInstance): LaunchApi {
  return {
    async fetchResource(name, etag) {
      const { status, headers, data } = await httpClient.get<unknown>(LAUNCH_PATHS[name], {
        headers: { 'If-None-Match': etag },
        validateStatus: (code) => code === HttpStatusCode.Ok || code === HttpStatusCode.NotModified,
      });
      return {
        items: status === HttpStatusCode.Ok ? LAUNCH_ITEM_SCHEMAS[name].array().parse(data) : null,
        etag: headers.etag ?? null,
        serverTime: Date.parse(headers.date) || null,
      };
    },
  };
}
