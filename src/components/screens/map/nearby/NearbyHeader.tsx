import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipScroller } from '@/components/buttons/ChipScroller';
import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { RoundButton } from '@/components/buttons/RoundButton';
import { DataAge } from '@/components/states/DataAge';
import { AppText } from '@/components/text/AppText';
import { RATING_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

import type { LocateControl } from '../useLocateUser';

interface NearbyHeaderProps {
  title: string;
  locateControl: LocateControl;
  isPracticableOnly: boolean;
  onChangeFilter: (isPracticableOnly: boolean) => void;
}

export function NearbyHeader({
  title,
  locateControl,
  isPracticableOnly,
  onChangeFilter,
}: NearbyHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <DataAge />
        </View>
        <RoundButton
          flat
          icon="crosshairs-gps"
          label={t('nearby.useMyPosition')}
          busy={locateControl.isLocating}
          onPress={locateControl.locateUser}
        />
      </View>
      <ChipScroller label={t('nearby.filterLabel')}>
        <ChoiceChip
          label={t('nearby.filterAll')}
          selected={!isPracticableOnly}
          onPress={() => onChangeFilter(false)}
        />
        <ChoiceChip
          label={t('nearby.filterPracticable')}
          icon={RATING_ICONS.GOOD}
          selected={isPracticableOnly}
          onPress={() => onChangeFilter(true)}
        />
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
  titles: { flex: 1, alignItems: 'flex-start', justifyContent: 'center' },
});
