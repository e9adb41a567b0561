import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Site } from '@/api/types';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

import { NowTab } from './now/NowTab';
import type { SiteTabName, SiteTabParamList } from './siteTabParams';

interface SiteTabsProps {
  site: Site;
  onTabFocus: (name: SiteTabName) => void;
}

const Tab = createMaterialTopTabNavigator<SiteTabParamList>();

export function SiteTabs({ site, onTabFocus }: SiteTabsProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  return (
    <Tab.Navigator
      // Back leaves the site from any tab.
      backBehavior="none"
      initialLayout={{ width }}
      screenListeners={({ route }) => ({ focus: () => onTabFocus(route.name) })}
      screenOptions={({ route }) => ({
        lazy: true,
        lazyPreloadDistance: 1,
        animationEnabled: !isMotionReduced,
        tabBarScrollEnabled: true,
        tabBarAccessibilityLabel: t(`site.tabs.${route.name}`),
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.textSecondary,
        tabBarPressColor: palette.separator,
        tabBarStyle: [styles.tabBar, { borderBottomColor: palette.separator }],
        tabBarItemStyle: styles.tab,
        tabBarIndicatorStyle: styles.indicator,
        tabBarLabel: ({ color }) => (
          <AppText variant="label" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t(`site.tabs.${route.name}`)}
          </AppText>
        ),
      })}
    >
      <Tab.Screen name="Now">{() => <NowTab site={site} />}</Tab.Screen>
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { borderBottomWidth: 1, elevation: 0 },
  tab: { width: 'auto', paddingHorizontal: SPACING.lg },
  indicator: { height: 3, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
