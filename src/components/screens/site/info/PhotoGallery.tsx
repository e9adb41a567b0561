import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwiperFlatList } from 'react-native-swiper-flatlist';

import { ExpandableImage } from '@/components/images/ExpandableImage';
import { ImageCaption } from '@/components/images/ImageCaption';
import { RADIUS, SPACING } from '@/constants/layout';

import { useSiteLayout } from '../useSiteLayout';

export function PhotoGallery({ urls }: { urls: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contentWidth: width } = useSiteLayout();
  const [currentIndex, setCurrentIndex] = useState(0);
  const images = urls.map((url, index) => ({
    url,
    label: t('site.info.photo', { number: index + 1, total: urls.length }),
  }));

  return (
    <View style={styles.gallery}>
      <SwiperFlatList
        data={images}
        windowSize={3}
        disableGesture={images.length === 1}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        onChangeIndex={({ index }) => setCurrentIndex(index)}
        renderItem={({ item, index }) => (
          <ExpandableImage
            {...item}
            style={[styles.photo, { width }]}
            onExpand={() => navigation.navigate('ImageViewer', { images, initialIndex: index })}
          />
        )}
      />
      {images.length > 1 && (
        <ImageCaption text={`${currentIndex + 1} / ${images.length}`} style={styles.counter} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { borderRadius: RADIUS.card, overflow: 'hidden' },
  photo: { aspectRatio: 3 / 2, borderRadius: 0 },
  counter: { bottom: SPACING.sm },
});
