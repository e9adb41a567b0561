import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Position, Site } from '@/api/types';
import { RoundButton } from '@/components/buttons/RoundButton';
import { MapView } from '@/components/map/MapView';
import { AppText } from '@/components/text/AppText';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { buildPadding } from '@/domain/map/camera';
import { useIsOffline } from '@/hooks/useLaunchData';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import type { LocationResult } from '@/services/location';
import type { MapHandle, MapMarker } from '@/services/map';

import { MapsAppButton } from './MapsAppButton';
import { RouteSummary } from './RouteSummary';
import { StartPrompt } from './StartPrompt';
import { StartSearch } from './StartSearch';
import { DESTINATION_ZOOM, useDestinationMarker } from './useDestinationMarker';
import { useRoutingResult } from './useRoutingResult';

interface DirectionsScreenProps {
  site: Site;
  /** The outcome of "Route from me". Without a position, the user chooses the start. */
  location?: LocationResult;
}

const ROUTE_PADDING = buildPadding(40);

function buildStartMarker({ lat, lon }: Position, label: string): MapMarker {
  return { id: 'start', icon: 'route-start', lat, lon, label };
}

function buildUserMarker(location: LocationResult | undefined, label: string): MapMarker | null {
  return location?.status === 'FOUND' ? buildStartMarker(location.position, label) : null;
}

export function DirectionsScreen({
  site,
  location: initialLocation,
}: DirectionsScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const mapRef = useRef<MapHandle>(null);
  const [mapHeight, setMapHeight] = useState(0);
  const [isSearching, setIsSearching] = useState(false);
  const { isLocating, requestPosition } = useLocationRequest();
  const [location, setLocation] = useState(initialLocation);
  const [start, setStart] = useState(buildUserMarker(initialLocation, t('directions.fromUser')));
  const destination = useDestinationMarker(site);
  const result = useRoutingResult(start, destination);
  const routeLine = result?.status === 'FOUND' ? result.route.coordinates : undefined;

  // The panel's height follows its content, so the route is fitted again when the map resizes.
  useEffect(() => {
    if (!routeLine || !start) return;
    const padding = { ...ROUTE_PADDING, top: ROUTE_PADDING.top + insets.top + TOUCH_TARGET_SIZE };
    mapRef.current?.moveCamera({
      positions: [start, ...routeLine],
      maxZoom: DESTINATION_ZOOM,
      padding,
    });
  }, [routeLine, start, insets.top, mapHeight]);

  function handleMapPress(position: Position): void {
    const isChoosingStart = !isOffline && (start === null || result?.status === 'NO_ROUTE');
    if (isChoosingStart) setStart(buildStartMarker(position, t('directions.fromMapPoint')));
  }

  async function startFromUser(): Promise<void> {
    const nextLocation = await requestPosition();
    setLocation(nextLocation);
    setStart(buildUserMarker(nextLocation, t('directions.fromUser')));
  }

  function selectSearchResult(searchResult: Position & { name: string }): void {
    const label = t('directions.fromSearchResult', { name: searchResult.name });
    setStart(buildStartMarker(searchResult, label));
    setIsSearching(false);
  }

  return (
    <>
      <View aria-hidden={isSearching} style={styles.fill}>
        <View
          onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
          style={styles.fill}
        >
          <MapView
            ref={mapRef}
            initialTarget={{ positions: [destination], maxZoom: DESTINATION_ZOOM }}
            markers={start ? [start, destination] : [destination]}
            route={routeLine}
            onPress={handleMapPress}
            style={styles.fill}
          />
          <View style={[styles.toolbar, { top: insets.top + SPACING.sm }]}>
            <RoundButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
            {!isOffline && (
              <RoundButton
                icon="crosshairs-gps"
                label={t('site.access.routeFromMe')}
                busy={isLocating}
                onPress={startFromUser}
              />
            )}
          </View>
        </View>
        <ScrollView alwaysBounceVertical={false} style={styles.panel}>
          <View aria-live="polite" style={[styles.panelContent, { marginBottom: insets.bottom }]}>
            <AppText variant="headingSmall" role="heading">
              {site.name}
            </AppText>
            {start ? (
              <RouteSummary
                result={result}
                startDescription={start.label}
                onChangeStart={() => setStart(null)}
                onRetry={() => setStart({ ...start })}
              />
            ) : (
              <StartPrompt location={location} onSearch={() => setIsSearching(true)} />
            )}
            <MapsAppButton site={site} variant={routeLine ? 'primary' : 'secondary'} />
          </View>
        </ScrollView>
      </View>
      {isSearching && (
        <StartSearch onSelect={selectSearchResult} onClose={() => setIsSearching(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  panel: { flexGrow: 0, maxHeight: '55%' },
  panelContent: { gap: SPACING.md, padding: SPACING.lg },
});
