import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Icon } from '@/components/icons/Icon';
import { LandscapeCard } from '@/components/layout/LandscapeCard';
import { AppText } from '@/components/text/AppText';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '@/constants/layout';
import { usePalette } from '@/context/ThemeContext';

const BENEFITS = [
  { key: 'alerts', icon: 'bell-ring-outline' },
  { key: 'practicable', icon: 'water-check-outline' },
  { key: 'sync', icon: 'cellphone-link' },
] as const;

export function SignInInvitation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <LandscapeCard kind="river">
      <AppText variant="heading" role="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {t('account.invitation.title')}
      </AppText>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={styles.benefit}>
          <Icon name={icon} size={20} color={palette.accent} />
          <AppText variant="bodySmall" secondary style={styles.benefitText}>
            {t(`account.invitation.${key}`)}
          </AppText>
        </View>
      ))}
      <Button
        label={t('signIn.title')}
        onPress={() => navigation.navigate('SignIn')}
        style={styles.button}
      />
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  benefitText: { flex: 1 },
  button: { marginTop: SPACING.sm },
});
