import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '@/components/screens/about/AboutScreen';
import { RatingGuideScreen } from '@/components/screens/ratingGuide/RatingGuideScreen';
import { SearchScreen } from '@/components/screens/search/SearchScreen';
import { PasteLinkScreen } from '@/components/screens/signIn/PasteLinkScreen';
import { SignInScreen } from '@/components/screens/signIn/SignInScreen';

import type { RootStackParamList } from './routeParams';
import { DirectionsRoute } from './routes/DirectionsRoute';
import { ImageViewerRoute } from './routes/ImageViewerRoute';
import { SiteRoute } from './routes/SiteRoute';
import { VerifyLinkRoute } from './routes/VerifyLinkRoute';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** iOS 26 goes back on a swipe from anywhere, which would compete with a pager or a map. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen name="Site" component={SiteRoute} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="RatingGuide" component={RatingGuideScreen} />
      <Stack.Screen
        name="ImageViewer"
        component={ImageViewerRoute}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="Directions" component={DirectionsRoute} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="PasteLink" component={PasteLinkScreen} />
      <Stack.Screen name="VerifyLink" component={VerifyLinkRoute} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
