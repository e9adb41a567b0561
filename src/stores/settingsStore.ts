import { z } from 'zod';

import { activityCodeSchema } from '@/api/launchSchemas';

import { createPersistedStore } from './createPersistedStore';

/** A missing or invalid setting takes its default, and leaves the others as they are. */
const settingsSchema = z.object({
  disclaimerVersionAccepted: z.number().nullable().catch(null),
  selectedActivity: activityCodeSchema.catch('CANOE_KAYAK'),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'en', 'fr']).catch('system'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: settingsSchema.parse({}),
});

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
