import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Site } from '@/api/types';
import { Button } from '@/components/buttons/Button';
import { Touchable } from '@/components/buttons/Touchable';
import { ExpandBadge } from '@/components/images/ExpandBadge';
import { MapView } from '@/components/map/MapView';
import { MapsAppButton } from '@/components/screens/directions/MapsAppButton';
import {
  DESTINATION_ZOOM,
  useDestinationMarker,
} from '@/components/screens/directions/useDestinationMarker';
import { AppText } from '@/components/text/AppText';
import { IconText } from '@/components/text/IconText';
import { SectionHeading } from '@/components/text/SectionHeading';
import { RADIUS } from '@/constants/layout';
import { getParkingPosition } from '@/domain/access';
import { getDistanceMeters } from '@/domain/map/geography';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useLaunchData';
import { useLocationRequest } from '@/hooks/useLocationRequest';

import { AccessPlan } from './AccessPlan';
import { TabPage } from '../TabPage';

export function AccessTab({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { isLocating, requestPosition } = useLocationRequest();
  const destination = useDestinationMarker(site);
  const parking = getParkingPosition(site);

  async function openRouteFromUser(): Promise<void> {
    const location = await requestPosition();
    // A position can take long enough for the user to have left this tab.
    if (navigation.isFocused()) navigation.navigate('Directions', { siteId: site.id, location });
  }

  return (
    <TabPage>
      <AccessPlan url={site.accessPlanUrl} />
      <View>
        <SectionHeading>
          {t(parking ? 'site.access.parking' : 'site.access.location')}
        </SectionHeading>
        <AppText variant="caption" secondary>
          {parking
            ? t('site.access.parkingDistance', {
                distance: formatDistance(getDistanceMeters(parking, site)),
              })
            : t('site.access.noParking')}
        </AppText>
      </View>
      {/* An interactive map here would take drags from the page and from the tab pager. */}
      <Touchable
        label={t('site.access.expandMap')}
        onPress={() => navigation.navigate('Directions', { siteId: site.id })}
      >
        <MapView
          key={`${destination.lat},${destination.lon}`}
          interactive={false}
          initialTarget={{ positions: [destination], maxZoom: DESTINATION_ZOOM }}
          markers={[destination]}
          style={[styles.map, site.accessPlanUrl === null && styles.tallMap]}
        />
        <ExpandBadge edge="top" />
      </Touchable>
      <Button
        icon="directions"
        label={t('site.access.routeFromMe')}
        disabled={isOffline}
        busy={isLocating}
        onPress={openRouteFromUser}
      />
      {isOffline && <IconText icon="cloud-off-outline">{t('site.access.routingOffline')}</IconText>}
      <MapsAppButton site={site} variant="secondary" />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  map: { height: 128, borderRadius: RADIUS.card },
  tallMap: { height: 200 },
});
