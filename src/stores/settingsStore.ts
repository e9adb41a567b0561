import { z } from 'zod';

import { activityCodeSchema } from '@/api/launchSchemas';

import { createPersistedStore } from './createPersistedStore';

const settingsSchema = z.object({
  disclaimerVersionAccepted: z.number().nullable(),
  selectedActivity: activityCodeSchema,
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'fr']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: {
    disclaimerVersionAccepted: null,
    selectedActivity: 'CANOE_KAYAK',
    theme: 'system',
    language: 'system',
  },
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
