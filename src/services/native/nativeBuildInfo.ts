import Constants from 'expo-constants';
import { z } from 'zod';

import type { BuildInfo } from '../buildInfo';

export const nativeBuildInfo: BuildInfo = {
  appVersion: z.string().parse(Constants.expoConfig?.version),
  disclaimerVersion: z.number().parse(Constants.expoConfig?.extra?.disclaimerVersion),
};
