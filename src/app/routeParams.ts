import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ImageViewerParams } from '@/components/screens/imageViewer/ImageViewerScreen';
import type { Town } from '@/domain/map/gazetteer';
import type { LocationResult } from '@/services/location';

export type TabParamList = {
  Map: { town?: Town } | undefined;
  Alerts: undefined;
  Favourites: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Search: undefined;
  Site: { siteId: string };
  RatingGuide: undefined;
  SignIn: undefined;
  PasteLink: undefined;
  VerifyLink: { code: string };
  About: undefined;
  ImageViewer: ImageViewerParams;
  Directions: { siteId: string; location?: LocationResult };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
