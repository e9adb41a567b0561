import { memo, type ReactElement } from 'react';
import { Image, Platform } from 'react-native';
import { Marker } from 'react-native-maps';

import { MARKER_IMAGES } from '@/constants/markerImages';

import { convertToLatLng } from './regions';
import type { MapMarker } from '../../map';

interface NativeMarkerProps extends MapMarker {
  isScreenReaderEnabled: boolean;
}

/**
 * On iOS, the `image` prop draws nothing: it loads through the legacy bridge, which React Native
 * no longer includes. On Android, a child view clips and flickers.
 */
const USES_CHILD_IMAGE = Platform.OS === 'ios';

/** For Android. iOS centres the image by default. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const NativeMarker = memo(function NativeMarker(props: NativeMarkerProps): ReactElement {
  const image = MARKER_IMAGES[props.icon];
  return (
    <Marker
      identifier={props.id}
      coordinate={convertToLatLng(props)}
      image={USES_CHILD_IMAGE ? undefined : image}
      anchor={CENTER_ANCHOR}
      zIndex={props.zIndex}
      tracksViewChanges={false}
      // Both maps announce only the title. A title also opens a callout, so others get none.
      title={props.isScreenReaderEnabled ? props.label : undefined}
    >
      {USES_CHILD_IMAGE && <Image source={image} />}
    </Marker>
  );
});
