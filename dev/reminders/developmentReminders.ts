import { developmentSettings } from '../developmentSettings';
import { createFakeReminders } from './fakeReminders';

/** Shared by the development services and the control panel. */
export const developmentReminders = createFakeReminders(developmentSettings);
