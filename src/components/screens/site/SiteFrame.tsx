import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { photoPalette } from '@/constants/colors/photoPalette';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

import { useSiteLayout } from './useSiteLayout';

interface SiteFrameProps extends PropsWithChildren {
  banner: ReactNode;
  /** Round buttons opposite the back button. */
  actions?: ReactNode;
  isBannerExpanded?: boolean;
}

const SLIDE_TIMING = { duration: 220 };

/**
 * A banner with floating buttons, under a rounded sheet. The sheet slides down to expand the
 * banner, because resizing it would lay the pager out again during a page transition.
 */
export function SiteFrame({
  banner,
  actions,
  isBannerExpanded = false,
  children,
}: SiteFrameProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { bannerExpansion } = useSiteLayout();

  const toolbarHeight = insets.top + TOUCH_TARGET_SIZE + 2 * SPACING.sm;
  const bannerHeight = toolbarHeight + bannerExpansion + RADIUS.sheet;
  const sheetOffset = isBannerExpanded ? bannerExpansion : 0;
  const bannerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming((sheetOffset - bannerExpansion) / 2, SLIDE_TIMING) }],
  }));
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(sheetOffset, SLIDE_TIMING) }],
  }));

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Animated.View style={[styles.backdrop, { height: bannerHeight }, bannerStyle]}>
        {banner}
      </Animated.View>
      <LinearGradient
        colors={photoPalette.statusBarScrim}
        style={[styles.backdrop, { height: 2 * insets.top }]}
      />
      <View style={[styles.toolbar, { height: toolbarHeight, paddingTop: insets.top }]}>
        <RoundButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
        <View style={styles.actions}>{actions}</View>
      </View>
      <Animated.View style={[styles.sheet, { backgroundColor: palette.background }, sheetStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  sheet: { flex: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
});
