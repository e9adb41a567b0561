import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { DisclaimerScreen } from '@/components/screens/disclaimer/DisclaimerScreen';
import { RecoveryScreen } from '@/components/screens/recovery/RecoveryScreen';
import type { Palette } from '@/constants/colors/palette';
import { useServices } from '@/context/ServicesContext';
import { usePalette } from '@/context/ThemeContext';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './routeParams';
import { useDeepLinks } from './useDeepLinks';

/** No navigator exists until the current notice is accepted, so no link can bypass it. */
export function NavigationRoot(): ReactElement {
  const { buildInfo, map } = useServices();
  const { disclaimerVersion } = buildInfo;
  const acceptedVersion = useSettingsStore((settings) => settings.disclaimerVersionAccepted);
  const palette = usePalette();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const openPendingLink = useDeepLinks(navigationRef);
  const isNoticeShown = acceptedVersion !== disclaimerVersion;

  // On the first launch, the tiles unpack while the user reads the notice.
  useEffect(() => {
    if (isNoticeShown) map.preloadTiles(palette.scheme);
  }, [isNoticeShown, map, palette.scheme]);

  // The boundary is below `useDeepLinks`, so that a recovery does not reopen the launch link.
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen}>
      {isNoticeShown ? (
        <DisclaimerScreen
          isUpdate={acceptedVersion !== null}
          onAccept={() => updateSettings({ disclaimerVersionAccepted: disclaimerVersion })}
        />
      ) : (
        <NavigationContainer
          ref={navigationRef}
          theme={buildNavigationTheme(palette)}
          onReady={openPendingLink}
        >
          <RootNavigator />
        </NavigationContainer>
      )}
    </ErrorBoundary>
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
