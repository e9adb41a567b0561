import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/badges/IconBadge';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import type { Town } from '@/domain/map/gazetteer';

export function TownRow({ town, onPress }: { town: Town; onPress: () => void }): ReactElement {
  return (
    <Touchable label={`${town.name}, ${town.department}`} onPress={onPress} style={styles.row}>
      <IconBadge icon="map-marker-outline" size={40} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{town.name}</AppText>
        <AppText variant="caption" secondary>
          {town.department}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
