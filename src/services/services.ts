// eslint-disable-next-line import/no-restricted-paths -- Only the type of loadBundledContent's result.
import type { ContentBundle } from '@/content/schema';
import type { KeyValueStorage } from '@/storage/record';

import type { Backend } from './backend';
import type { Billing } from './billing';
import type { ContentFiles } from './contentFiles';
import type { Reminders } from './reminders';
import type { SoundPlayer } from './soundPlayer';

export type Clock = { getCurrentTime(): Date };

export type Network = {
  /** Calls `listener` with the current connectivity and on each change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

type SystemAppearance = {
  /** Makes native controls, such as the keyboard, follow the theme. */
  applyTheme(theme: 'system' | 'light' | 'dark'): void;
};

/** The provider that the legal texts name. */
export type Operator = {
  name: string;
  /** Postal address, with a comma between its lines. */
  address: string;
  email: string;
  phone: string;
  /** Representative, commercial register and VAT id, where they apply. */
  registration?: string;
};

/** Everything that differs between a device, the development entry and a test. */
export type Services = {
  storage: KeyValueStorage;
  clock: Clock;
  network: Network;
  backend: Backend;
  contentFiles: ContentFiles;
  billing: Billing;
  reminders: Reminders;
  operator: Operator;
  appearance: SystemAppearance;
  soundPlayer: SoundPlayer;
  /** The content that ships with the app. */
  loadBundledContent(): ContentBundle;
  /** Returns a number in [0, 1). */
  getRandomNumber(): number;
  createUuid(): string;
};
