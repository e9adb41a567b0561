import type { LaunchData } from '../launchData';

/** Serves the lists in `data`, and answers "not modified" for the others. */
export function createFakeLaunchApi(data: Partial<LaunchData> = {}) {
  return {
    fetchResource: jest.fn(async (name, etag) => ({
      items: data[name] ?? null,
      etag: data[name] ? `W/"${JSON.stringify(data[name])}"` : etag,
      serverTime: null,
    })),
  };
}

export function createFailingLaunchApi() {
  return { fetchResource: jest.fn().mockRejectedValue(new Error('Network Error')) };
}
