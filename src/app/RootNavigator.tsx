import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { RatingGuideScreen } from '@/components/screens/ratingGuide/RatingGuideScreen';
import { SearchScreen } from '@/components/screens/search/SearchScreen';

import type { RootStackParamList } from './routeParams';
import { SiteRoute } from './routes/SiteRoute';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
      <Stack.Screen
        name="Site"
        component={SiteRoute}
        // iOS 26 goes back on a swipe from anywhere, which would compete with the tab pager.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="RatingGuide" component={RatingGuideScreen} />
    </Stack.Navigator>
  );
}
