import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

/** Shared by the field and by the map's button that opens it, so that one replaces the other. */
export const searchBarStyles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
