import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import { CAMERA_LIMITS } from '@/constants/basemap';
import { fitCamera, type Camera } from '@/domain/map/camera';
import type { MapSurfaceProps } from '@/services/map';

const SIZE = { width: 390, height: 754 };

/**
 * Renders each marker as a button. `props` and `viewport` describe the map that rendered last;
 * `setCamera` simulates a gesture on it.
 */
export function createFakeMap() {
  const fakeMap = {
    Surface,
    preloadTiles: jest.fn(),
    props: null,
    viewport: null,
    setCamera: null,
  };

  function Surface({ ref, ...props }: MapSurfaceProps) {
    const [camera, setCamera] = useState(() => fitCamera(props.initialTarget, SIZE, CAMERA_LIMITS));
    const reportCamera = useEffectEvent((current: Camera) =>
      props.onViewportChange?.({ ...current, ...SIZE }),
    );

    useImperativeHandle(ref, () => ({
      moveCamera: (target) => setCamera(fitCamera(target, SIZE, CAMERA_LIMITS)),
    }));
    useEffect(() => reportCamera(camera), [camera]);
    useEffect(() => {
      Object.assign(fakeMap, { props, viewport: { ...camera, ...SIZE }, setCamera });
    }, [props, camera]);

    return (
      <View>
        {props.markers.map(({ id, label }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={label}
            onPress={() => props.onMarkerPress?.(id)}
          />
        ))}
      </View>
    );
  }

  return fakeMap;
}
