import type { Settings } from '@/stores/settingsStore';

export interface AppearanceService {
  /** Applies `theme` to system-drawn views, such as the keyboard and the share sheet. */
  applyTheme(theme: Settings['theme']): void;
}
