import * as v from 'valibot';

import { createIntegerSchema, dateSchema } from '@/services/validation';
import { createPersistentStore, getStoreValue, updateStore, useStoreValue } from '@/storage/persistentStore';

export const MIN_DAILY_GOAL = 5;
export const MAX_DAILY_GOAL = 100;

const preferencesSchema = v.object({
  hasCompletedOnboarding: v.boolean(),
  theme: v.picklist(['system', 'light', 'dark']),
  dailyGoal: createIntegerSchema(MIN_DAILY_GOAL, MAX_DAILY_GOAL),
  reminderEnabled: v.boolean(),
  /** Local time as HH:mm. */
  reminderTime: v.pipe(v.string(), v.isoTime()),
  holdsInlandLicence: v.boolean(),
  /** Local date as YYYY-MM-DD. */
  examDate: v.nullable(dateSchema),
  namesLightColours: v.boolean(),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;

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
