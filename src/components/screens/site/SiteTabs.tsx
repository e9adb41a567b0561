import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Site } from '@/api/types';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

import { AccessTab } from './access/AccessTab';
import { HistoryTab } from './history/HistoryTab';
import { InfoTab } from './info/InfoTab';
import { NowTab } from './now/NowTab';
import { RangesTab } from './ranges/RangesTab';
import type { SiteTabName, SiteTabParamList } from './siteTabParams';
import type { ActivityChoice } from './useActivityChoice';
import { useSiteLayout } from './useSiteLayout';
import { WeatherTab } from './weather/WeatherTab';
import { WebcamTab } from './webcam/WebcamTab';

interface SiteTabsProps {
  site: Site;
  choice: ActivityChoice;
  onTabFocus: (name: SiteTabName) => void;
}

const Tab = createMaterialTopTabNavigator<SiteTabParamList>();

/** Not inline: the tab bar renders every tab again whenever this function's identity changes. */
function renderTabLabel({ color, children }: { color: string; children: string }): ReactElement {
  return (
    <AppText variant="label" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
      {children}
    </AppText>
  );
}

export function SiteTabs({ site, choice, onTabFocus }: SiteTabsProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const { isCompact } = useSiteLayout();
  const isMotionReduced = useReducedMotion();
  const { webcamId } = site;

  return (
    <Tab.Navigator
      // Back leaves the site from any tab.
      backBehavior="none"
      initialLayout={{ width }}
      screenListeners={({ route }) => ({ focus: () => onTabFocus(route.name) })}
      screenOptions={({ route }) => ({
        title: t(`site.tabs.${route.name}`),
        lazy: true,
        lazyPreloadDistance: 1,
        animationEnabled: !isMotionReduced,
        tabBarScrollEnabled: true,
        tabBarAccessibilityLabel: t(`site.tabs.${route.name}`),
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.textSecondary,
        tabBarPressColor: palette.separator,
        tabBarStyle: [styles.tabBar, { borderBottomColor: palette.separator }],
        tabBarContentContainerStyle: isCompact ? styles.compactTabs : styles.tabs,
        tabBarItemStyle: isCompact ? styles.compactTab : styles.tab,
        tabBarIndicatorStyle: styles.indicator,
        tabBarLabel: renderTabLabel,
      })}
    >
      <Tab.Screen name="Now">{() => <NowTab site={site} />}</Tab.Screen>
      <Tab.Screen name="Ranges">{() => <RangesTab choice={choice} />}</Tab.Screen>
      <Tab.Screen name="History">{() => <HistoryTab site={site} choice={choice} />}</Tab.Screen>
      <Tab.Screen name="Info">{() => <InfoTab site={site} />}</Tab.Screen>
      <Tab.Screen name="Access">{() => <AccessTab site={site} />}</Tab.Screen>
      <Tab.Screen name="Weather">{() => <WeatherTab siteId={site.id} />}</Tab.Screen>
      {webcamId !== null && (
        <Tab.Screen name="Webcam">{() => <WebcamTab site={site} webcamId={webcamId} />}</Tab.Screen>
      )}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { borderBottomWidth: 1, elevation: 0 },
  tab: { width: 'auto', paddingHorizontal: SPACING.md },
  tabs: { paddingHorizontal: SPACING.xs },
  compactTab: { width: 'auto', minWidth: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.sm },
  compactTabs: { paddingHorizontal: SPACING.sm },
  indicator: { height: 3, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
