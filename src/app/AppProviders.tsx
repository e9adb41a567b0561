import { useLocales } from 'expo-localization';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/context/ServicesContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { i18n } from '@/locales/i18n';
import { resolveLanguage } from '@/locales/resolveLanguage';
import type { Services } from '@/services/services';
import { useSettingsStore } from '@/stores/settingsStore';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const languageSetting = useSettingsStore((settings) => settings.language);
  const language = resolveLanguage(languageSetting, useLocales());

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </SafeAreaProvider>
        </ThemeProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
