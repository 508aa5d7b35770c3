import type { ContentBundle } from '@/content/schema';
import type { KeyValueStorage } from '@/storage/record';

import type { Backend } from './backend';
import type { ContentFiles } from './contentFiles';

export type Clock = { getCurrentTime(): Date };

export type Network = {
  /** Calls `listener` with the current connectivity and on each change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

export type SystemAppearance = {
  /** Makes native controls, such as the keyboard, follow the theme. */
  applyTheme(theme: 'system' | 'light' | 'dark'): void;
};

/** Everything that differs between a device, the development entry and a test. */
export type Services = {
  storage: KeyValueStorage;
  clock: Clock;
  network: Network;
  backend: Backend;
  contentFiles: ContentFiles;
  appearance: SystemAppearance;
  /** The content that ships with the app. */
  loadBundledContent(): ContentBundle;
  /** Returns a number in [0, 1). */
  getRandomNumber(): number;
  createUuid(): string;
};
