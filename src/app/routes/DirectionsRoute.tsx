import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DirectionsScreen } from '@/components/screens/directions/DirectionsScreen';
import { MissingSiteScreen } from '@/components/screens/site/MissingSiteScreen';
import { useSitesById } from '@/hooks/useLaunchData';

import type { RootStackParamList } from '../routeParams';

export function DirectionsRoute({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Directions'>): ReactElement {
  const { siteId, location } = route.params;
  const site = useSitesById().get(siteId);
  return site ? <DirectionsScreen site={site} location={location} /> : <MissingSiteScreen />;
}
