import type { ActivityCode } from '@/api/types';
import { resolveSelectedActivity } from '@/domain/activities';
import { useSettingsStore } from '@/stores/settingsStore';

import { useLaunchItems } from './useLaunchData';

export function useSelectedActivity(): ActivityCode {
  const preferredActivity = useSettingsStore((settings) => settings.selectedActivity);
  return resolveSelectedActivity(preferredActivity, useLaunchItems('activities'));
}
