import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ActivityCode, AlertType } from '@/api/types';
import type { Rating } from '@/domain/rating';
import type { TrendDirection } from '@/domain/trend';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const RATING_ICONS: Record<Rating, IconName> = {
  GOOD: 'check-bold',
  CAUTION: 'exclamation-thick',
  NOT_PRACTICABLE: 'close-thick',
  UNKNOWN: 'help',
};

export const ACTIVITY_ICONS: Record<ActivityCode, IconName> = {
  CANOE_KAYAK: 'kayaking',
  FISHING: 'fish',
  LAUNCH_RAMP: 'slope-downhill',
  RAFTING: 'rowing',
  NAVIGATION: 'sail-boat',
};

export const ALERT_ICONS: Record<AlertType, IconName> = {
  CLOSURE: 'cancel',
  RELEASE: 'waves-arrow-up',
  POLLUTION: 'water-alert',
  WORKS: 'hammer-wrench',
  OTHER: 'information-outline',
};

export const TREND_ICONS: Record<TrendDirection, IconName> = {
  RISING: 'trending-up',
  STEADY: 'trending-neutral',
  FALLING: 'trending-down',
};
