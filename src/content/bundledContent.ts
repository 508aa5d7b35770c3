import type { ContentBundle } from './schema';

/** The content that ships with the app. `npm run content:build` writes and validates it. */
export function loadBundledContent(): ContentBundle {
  return require('../../assets/content/bundle.json');
}
