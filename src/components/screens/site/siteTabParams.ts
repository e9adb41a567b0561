import type { MaterialTopTabNavigationProp } from '@react-navigation/material-top-tabs';

export type SiteTabName = 'Now' | 'Ranges' | 'History' | 'Info' | 'Access' | 'Weather' | 'Webcam';

export type SiteTabParamList = Record<SiteTabName, undefined>;

export type SiteTabNavigation = MaterialTopTabNavigationProp<SiteTabParamList>;
