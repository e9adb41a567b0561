import type { WeatherCondition } from '@/api/types';
import type { IconName } from '@/constants/icons';

export const WEATHER_ICONS: Record<WeatherCondition, IconName> = {
  CLEAR: 'weather-sunny',
  PARTLY_CLOUDY: 'weather-partly-cloudy',
  CLOUDY: 'weather-cloudy',
  FOG: 'weather-fog',
  DRIZZLE: 'weather-rainy',
  RAIN: 'weather-pouring',
  FREEZING_RAIN: 'weather-snowy-rainy',
  SHOWERS: 'weather-partly-rainy',
  SNOW: 'weather-snowy',
  THUNDERSTORM: 'weather-lightning-rainy',
  UNKNOWN: 'cloud-question-outline',
};
