import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Site } from '@/api/types';
import { usePalette } from '@/context/ThemeContext';
import { offersActivity } from '@/domain/activities';
import type { Town } from '@/domain/map/gazetteer';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useLaunchItems } from '@/hooks/useLaunchData';
import { useSelectedActivity } from '@/hooks/useSelectedActivity';
import type { MapHandle } from '@/services/map';

import { MapHeader } from './MapHeader';
import { MapOverlay } from './MapOverlay';
import { NearbyList } from './nearby/NearbyList';
import { SiteMap } from './SiteMap';
import { SitePreview } from './SitePreview';
import { StatusBarScrim } from './StatusBarScrim';
import { useLocateUser } from './useLocateUser';
import { useMapCamera } from './useMapCamera';

interface MapScreenProps {
  /** The town that was chosen in the search. */
  town: Town | undefined;
  onClearTown: () => void;
}

export function MapScreen({ town, onClearTown }: MapScreenProps): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const allSites = useLaunchItems('sites');
  const activity = useSelectedActivity();
  const mapRef = useRef<MapHandle>(null);
  const camera = useMapCamera(mapRef);
  const [selectedSiteId, setSelectedSiteId] = useState<string | null>(null);
  const [isListShown, setIsListShown] = useState(false);

  const sites = useMemo(
    () => allSites.filter((site) => offersActivity(site, activity)),
    [allSites, activity],
  );
  const selectedSite = sites.find(({ id }) => id === selectedSiteId);

  function closePreview(): void {
    setSelectedSiteId(null);
  }

  const locateControl = useLocateUser((position) => {
    closePreview();
    onClearTown();
    camera.centerOn(position);
  });

  const centerOnTown = useEffectEvent((target: Town) => camera.centerOn(target));
  useEffect(() => {
    if (town) centerOnTown(town);
  }, [town]);

  useAndroidBack(isListShown || selectedSite !== undefined, () =>
    isListShown ? setIsListShown(false) : closePreview(),
  );

  function openSearch(): void {
    closePreview();
    navigation.navigate('Search');
  }

  function openSite(site: Site): void {
    navigation.navigate('Site', { siteId: site.id });
  }

  return (
    <View style={styles.fill}>
      {/* The map stays mounted under the list, which keeps its camera and tiles. */}
      <SiteMap
        ref={mapRef}
        camera={camera}
        sites={sites}
        selectedSite={selectedSite}
        town={town}
        interactive={!isListShown}
        onSelectSite={setSelectedSiteId}
      />
      <StatusBarScrim />
      <View
        style={[
          styles.fill,
          isListShown ? { backgroundColor: palette.background } : styles.overMap,
        ]}
      >
        <MapHeader
          town={town}
          isListShown={isListShown}
          onOpenSearch={openSearch}
          onClearTown={onClearTown}
          onToggleList={() => setIsListShown(!isListShown)}
        />
        {isListShown ? (
          <NearbyList
            sites={sites}
            town={town}
            mapCenter={camera.viewport?.center}
            locateControl={locateControl}
            onOpenSite={openSite}
          />
        ) : (
          <MapOverlay sites={sites} camera={camera} locateControl={locateControl}>
            {selectedSite && (
              <SitePreview
                site={selectedSite}
                onOpen={() => openSite(selectedSite)}
                onClose={closePreview}
              />
            )}
          </MapOverlay>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overMap: { pointerEvents: 'box-none' },
});
