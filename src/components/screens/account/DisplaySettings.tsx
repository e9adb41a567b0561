import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/buttons/ChipGroup';
import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { SettingsSection } from '@/components/settings/SettingsSection';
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
        <ChipGroup label={t('account.theme.title')}>
          {THEMES.map(({ theme, icon }) => (
            <ChoiceChip
              key={theme}
              label={t(`account.theme.${theme}`)}
              icon={icon}
              selected={theme === settings.theme}
              onPress={() => updateSettings({ theme })}
            />
          ))}
        </ChipGroup>
      </SettingsSection>
      <SettingsSection title={t('account.language.title')}>
        <ChipGroup label={t('account.language.title')}>
          {LANGUAGES.map((language) => (
            <ChoiceChip
              key={language}
              label={t(`account.language.${language}`)}
              selected={language === settings.language}
              onPress={() => updateSettings({ language })}
            />
          ))}
        </ChipGroup>
      </SettingsSection>
    </>
  );
}
