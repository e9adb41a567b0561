import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Alerts: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Site: { siteId: string };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
