import type { NetworkService } from '@/services/network';

export const previewNetwork: NetworkService = {
  subscribe(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('online', () => listener(true), options);
    window.addEventListener('offline', () => listener(false), options);
    return () => controller.abort();
  },
};
