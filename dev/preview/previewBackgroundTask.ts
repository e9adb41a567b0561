import { MINUTE_MS } from '@/domain/time';
import type { BackgroundTaskService } from '@/services/backgroundTask';

/** A browser has no background tasks, so the preview runs `runTask` each minute while open. */
export function createPreviewBackgroundTask(runTask: () => Promise<void>): BackgroundTaskService {
  let interval: ReturnType<typeof setInterval> | undefined;
  return {
    async setEnabled(isEnabled) {
      clearInterval(interval);
      if (isEnabled) interval = setInterval(runTask, MINUTE_MS);
    },
  };
}
