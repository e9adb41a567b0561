export interface BackgroundTaskService {
  /** Schedules or cancels the periodic run of `runBackgroundCheck`. Idempotent. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
