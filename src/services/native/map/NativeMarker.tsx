import { memo, type ReactElement } from 'react';
import { Marker } from 'react-native-maps';

import { MARKER_IMAGES } from '@/constants/markerImages';

import { convertToLatLng } from './regions';
import type { MapMarker } from '../../map';

interface NativeMarkerProps extends MapMarker {
  isScreenReaderEnabled: boolean;
}

/** For Android. iOS centres the image by default. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const NativeMarker = memo(function NativeMarker(props: NativeMarkerProps): ReactElement {
  return (
    <Marker
      identifier={props.id}
      coordinate={convertToLatLng(props)}
      image={MARKER_IMAGES[props.icon]}
      anchor={CENTER_ANCHOR}
      zIndex={props.zIndex}
      tracksViewChanges={false}
      // Both maps announce only the title. A title also opens a callout, so others get none.
      title={props.isScreenReaderEnabled ? props.label : undefined}
    />
  );
});
