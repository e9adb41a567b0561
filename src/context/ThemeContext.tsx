import { createContext, use, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette } from '@/constants/colors/darkPalette';
import { lightPalette } from '@/constants/colors/lightPalette';
import type { Palette } from '@/constants/colors/palette';
import { useSettingsStore } from '@/stores/settingsStore';

import { useServices } from './ServicesContext';

const ThemeContext = createContext<Palette>(lightPalette);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = useServices();
  const theme = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => appearance.applyTheme(theme), [appearance, theme]);

  return (
    <ThemeContext value={scheme === 'dark' ? darkPalette : lightPalette}>{children}</ThemeContext>
  );
}

export function usePalette(): Palette {
  return use(ThemeContext);
}
