import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Site } from '@/api/types';
import { AssessmentBadges } from '@/components/badges/AssessmentBadges';
import { IconBadge } from '@/components/badges/IconBadge';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { SiteImage } from '@/components/previews/SiteImage';
import { AppText } from '@/components/text/AppText';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useNow } from '@/hooks/useNow';
import { useSelectedActivity } from '@/hooks/useSelectedActivity';
import { useSiteAssessment } from '@/hooks/useSiteAssessment';

import { PreviewReadings } from './PreviewReadings';

interface SitePreviewProps {
  site: Site;
  onOpen: () => void;
  onClose: () => void;
}

export function SitePreview({ site, onOpen, onClose }: SitePreviewProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatAssessment, formatRatingDetail, formatReading } = useFormatters();
  const now = useNow();
  const imageStyle = useHasLargeText() ? styles.narrowImage : styles.image;
  const assessment = useSiteAssessment(site, useSelectedActivity());
  const { result, readings } = assessment;
  const ratingDetail = formatRatingDetail(result);
  const labelParts = [
    t('map.openSite', { site: formatAssessment(assessment, now) }),
    ...readings.map((reading) => formatReading(reading, now)),
  ];

  return (
    <View>
      <Touchable label={labelParts.join(', ')} onPress={onOpen} style={styles.row}>
        <SiteImage key={site.id} site={site} size="thumbnail" style={imageStyle} />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.title}>
              {site.name}
            </AppText>
            <Icon name="chevron-right" size={22} color={palette.accent} />
          </View>
          <AssessmentBadges assessment={assessment} />
          {ratingDetail !== null && (
            <AppText variant="label" color={palette.rating[result.rating].text}>
              {ratingDetail}
            </AppText>
          )}
          <PreviewReadings readings={readings} />
        </View>
      </Touchable>
      <Touchable label={t('map.closePreview')} onPress={onClose} style={styles.closeButton}>
        <IconBadge
          icon="close"
          size={28}
          tone={{ background: palette.scrim, text: palette.toast.text }}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 120, flexDirection: 'row' },
  image: { width: '28%' },
  narrowImage: { width: TOUCH_TARGET_SIZE },
  titleRow: { flexDirection: 'row', marginEnd: -6 },
  title: { flex: 1 },
  details: { flex: 1, justifyContent: 'center', gap: 6, padding: SPACING.md },
  closeButton: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
