import { z } from 'zod';

import { createPersistentStore, getStoreValue, updateStore, useStoreValue } from '@/storage/persistentStore';

export const MIN_DAILY_GOAL = 5;
export const MAX_DAILY_GOAL = 100;

const preferencesSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
  dailyGoal: z.int().min(MIN_DAILY_GOAL).max(MAX_DAILY_GOAL),
  reminderEnabled: z.boolean(),
  /** Local time as HH:mm. */
  reminderTime: z.iso.time({ precision: -1 }),
  holdsInlandLicence: z.boolean(),
  /** Local date as YYYY-MM-DD. */
  examDate: z.iso.date().nullable(),
  namesLightColours: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesStore = createPersistentStore<Preferences>({
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  initialValue: {
    hasCompletedOnboarding: false,
    theme: 'system',
    dailyGoal: 20,
    reminderEnabled: false,
    reminderTime: '18:00',
    holdsInlandLicence: false,
    examDate: null,
    namesLightColours: false,
  },
});

export function getPreferences(): Preferences {
  return getStoreValue(preferencesStore);
}

export function usePreferences(): Preferences {
  return useStoreValue(preferencesStore);
}

export function updatePreferences(changes: Partial<Preferences>): void {
  updateStore(preferencesStore, (preferences) => ({ ...preferences, ...changes }));
}
