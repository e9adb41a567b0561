import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/text/AppText';
import { photoPalette } from '@/constants/colors/photoPalette';

import { useImageGestures, type ImageGestureOptions } from './useImageGestures';

interface ZoomableImageProps extends ImageGestureOptions {
  url: string;
  label: string;
}

export function ZoomableImage({ url, label, ...gestureOptions }: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);
  const { gesture, imageStyle } = useImageGestures(url, aspectRatio, gestureOptions);
  const { viewport } = gestureOptions;

  if (hasFailed) {
    return (
      <View style={[styles.viewport, viewport]}>
        <AppText color={photoPalette.caption.text}>{t('images.unavailable')}</AppText>
      </View>
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        tabIndex={0}
        style={[styles.viewport, viewport]}
      >
        <Animated.View style={imageStyle}>
          <Image
            source={url}
            accessibilityLabel=""
            contentFit="contain"
            // A bitmap downscaled to the viewport would blur when zoomed.
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setHasFailed(true)}
            style={viewport}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
