import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SwiperFlatList } from 'react-native-swiper-flatlist';

import { RoundButton } from '@/components/buttons/RoundButton';
import { ImageCaption } from '@/components/images/ImageCaption';
import { photoPalette } from '@/constants/colors/photoPalette';
import { SPACING } from '@/constants/layout';

import { ZoomableImage } from './ZoomableImage';

export interface ImageViewerParams {
  images: { url: string; label: string }[];
  initialIndex?: number;
  /** Replaces the zoom hint, and stays visible while zoomed. */
  caption?: string;
}

export function ImageViewerScreen({
  images,
  initialIndex = 0,
  caption,
}: ImageViewerParams): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isPinching, setIsPinching] = useState(false);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <SwiperFlatList
        data={images}
        index={initialIndex}
        // Each page holds a full-size bitmap, so only the neighbours stay mounted.
        windowSize={3}
        disableGesture={isZoomed || isPinching || images.length === 1}
        onChangeIndex={({ index }) => setCurrentIndex(index)}
        renderItem={({ item }) => (
          <ZoomableImage
            {...item}
            viewport={{ width, height }}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
            onPinchChange={setIsPinching}
            onDismiss={navigation.goBack}
          />
        )}
      />
      {images.length > 1 && (
        <ImageCaption
          text={`${currentIndex + 1} / ${images.length}`}
          style={{ top: insets.top + SPACING.lg }}
        />
      )}
      {(caption !== undefined || !isZoomed) && (
        <ImageCaption
          text={caption ?? t('images.zoomHint')}
          style={{ bottom: insets.bottom + SPACING.lg }}
        />
      )}
      <View style={[styles.closeButton, { top: insets.top + SPACING.sm }]}>
        <RoundButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: photoPalette.viewerBackground },
  closeButton: { position: 'absolute', left: SPACING.lg },
});
