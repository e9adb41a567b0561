import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { MissingSiteScreen } from '@/components/screens/site/MissingSiteScreen';
import { SiteScreen } from '@/components/screens/site/SiteScreen';
import { useSitesById } from '@/hooks/useLaunchData';

import type { RootStackParamList } from '../routeParams';

/** A link can change `siteId` in place, so each screen is keyed by it. */
export function SiteRoute({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Site'>): ReactElement {
  const { siteId } = route.params;
  const site = useSitesById().get(siteId);
  return site ? <SiteScreen key={siteId} site={site} /> : <MissingSiteScreen key={siteId} />;
}
