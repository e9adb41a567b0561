import { Appearance } from 'react-native';

import type { AppearanceService } from '../appearance';

export const nativeAppearance: AppearanceService = {
  applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
