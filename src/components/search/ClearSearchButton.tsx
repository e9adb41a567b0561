import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { TOUCH_TARGET_SIZE } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

export function ClearSearchButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Touchable label={t('search.clear')} onPress={onPress} style={styles.button}>
      <Icon name="close-circle" size={20} color={palette.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
