import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DisclaimerScreen } from '@/components/screens/disclaimer/DisclaimerScreen';
import type { Palette } from '@/constants/colors/palette';
import { useServices } from '@/context/ServicesContext';
import { usePalette } from '@/context/ThemeContext';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './routeParams';
import { useDeepLinks } from './useDeepLinks';

/** No navigator exists until the current notice is accepted, so no link can bypass it. */
export function NavigationRoot(): ReactElement {
  const { disclaimerVersion } = useServices().buildInfo;
  const acceptedVersion = useSettingsStore((settings) => settings.disclaimerVersionAccepted);
  const palette = usePalette();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const openPendingLink = useDeepLinks(navigationRef);

  if (acceptedVersion !== disclaimerVersion) {
    return (
      <DisclaimerScreen
        isUpdate={acceptedVersion !== null}
        onAccept={() => updateSettings({ disclaimerVersionAccepted: disclaimerVersion })}
      />
    );
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={buildNavigationTheme(palette)}
      onReady={openPendingLink}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}

function buildNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette.scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.background,
      text: palette.textPrimary,
      border: palette.separator,
      notification: palette.rating.NOT_PRACTICABLE.solid,
    },
  };
}
