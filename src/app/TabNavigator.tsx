import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icons/Icon';
import { AccountScreen } from '@/components/screens/account/AccountScreen';
import { AlertsScreen } from '@/components/screens/alerts/AlertsScreen';
import { FavouritesScreen } from '@/components/screens/favourites/FavouritesScreen';
import type { IconName } from '@/constants/icons';
import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/text/fonts';
import { usePalette } from '@/context/ThemeContext';
import { listActiveAlerts } from '@/domain/alerts';
import { useLaunchItems } from '@/hooks/useLaunchData';
import { useNow } from '@/hooks/useNow';

import type { TabParamList } from './routeParams';
import { MapRoute } from './routes/MapRoute';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const alertCount = listActiveAlerts(useLaunchItems('alerts'), useNow()).length;

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarInactiveTintColor: palette.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal', fontSize: 12 },
        tabBarBadgeStyle: { fontFamily: FONT_FAMILIES.bold, fontSize: 11 },
      }}
    >
      <Tab.Screen
        name="Map"
        component={MapRoute}
        options={buildTabOptions(t('map.title'), 'map', 'map-outline')}
      />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{
          ...buildTabOptions(t('alerts.title'), 'bell', 'bell-outline'),
          ...(alertCount > 0 && {
            tabBarBadge: alertCount,
            tabBarAccessibilityLabel: t('alerts.tabLabel', { count: alertCount }),
          }),
        }}
      />
      <Tab.Screen
        name="Favourites"
        component={FavouritesScreen}
        options={buildTabOptions(t('favourites.title'), 'star', 'star-outline')}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={buildTabOptions(t('account.title'), 'account-circle', 'account-circle-outline')}
      />
    </Tab.Navigator>
  );
}

function buildTabOptions(
  title: string,
  focusedIcon: IconName,
  unfocusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? focusedIcon : unfocusedIcon} size={26} color={color} />
    ),
  };
}
