import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SPACING } from '@/constants/layout';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';

const THEMES = [
  { theme: 'system', icon: 'circle-half-full' },
  { theme: 'light', icon: 'white-balance-sunny' },
  { theme: 'dark', icon: 'weather-night' },
] as const;
const LANGUAGES = ['system', 'en', 'fr'] as const;

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  return (
    <>
      <SettingsSection title={t('account.theme.title')}>
        <View role="radiogroup" aria-label={t('account.theme.title')} style={styles.chips}>
          {THEMES.map(({ theme, icon }) => (
            <ChoiceChip
              key={theme}
              label={t(`account.theme.${theme}`)}
              icon={icon}
              selected={theme === settings.theme}
              onPress={() => updateSettings({ theme })}
            />
          ))}
        </View>
      </SettingsSection>
      <SettingsSection title={t('account.language.title')}>
        <View role="radiogroup" aria-label={t('account.language.title')} style={styles.chips}>
          {LANGUAGES.map((language) => (
            <ChoiceChip
              key={language}
              label={t(`account.language.${language}`)}
              selected={language === settings.language}
              onPress={() => updateSettings({ language })}
            />
          ))}
        </View>
      </SettingsSection>
    </>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than the chip.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
