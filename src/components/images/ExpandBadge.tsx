import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/badges/IconBadge';
import { photoPalette } from '@/constants/colors/photoPalette';
import { SPACING } from '@/constants/layout';

/** Marks the corner of an image or a map that opens full screen. */
export function ExpandBadge({ edge }: { edge: 'top' | 'bottom' }): ReactElement {
  return (
    <View style={[styles.corner, { [edge]: SPACING.sm }]}>
      <IconBadge icon="arrow-expand" size={30} tone={photoPalette.caption} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: SPACING.sm },
});
