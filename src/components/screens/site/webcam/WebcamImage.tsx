import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Webcam } from '@/api/types';
import { ExpandableImage } from '@/components/images/ExpandableImage';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

export const WEBCAM_ASPECT_RATIO = 16 / 9;

export function WebcamImage({ webcam }: { webcam: Webcam }): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const navigation = useNavigation();
  const time = formatDayAndTime(Date.parse(webcam.capturedAt), useNow());
  const image = { url: webcam.imageUrl, label: t('site.webcam.image') };
  // Without its time, a full-screen image would pass for a live view.
  const caption = t('site.webcam.captured', { time });

  return (
    <ExpandableImage
      {...image}
      contentFit="contain"
      style={styles.image}
      onExpand={() => navigation.navigate('ImageViewer', { images: [image], caption })}
    />
  );
}

const styles = StyleSheet.create({ image: { aspectRatio: WEBCAM_ASPECT_RATIO } });
