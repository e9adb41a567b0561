import type { NavigatorScreenParams } from '@react-navigation/native';

import type { Town } from '@/domain/gazetteer';

export type TabParamList = {
  Map: { town?: Town } | undefined;
  Alerts: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Site: { siteId: string };
  RatingGuide: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
