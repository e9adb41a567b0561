import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { MapScreen } from '@/components/screens/map/MapScreen';

import type { TabParamList } from '../routeParams';

export function MapRoute({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Map'>): ReactElement {
  return (
    <MapScreen
      town={route.params?.town}
      onClearTown={() => navigation.setParams({ town: undefined })}
    />
  );
}
