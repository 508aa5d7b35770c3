import type { ContentFiles } from '@/services/contentFiles';

import { type ContentBundle, parseContentBundle } from '../schema';

const STAGING_FILE_NAME = 'staging.json';
const BUNDLE_FILE_PATTERN = /^bundle-(\d+)\.json$/;

function getBundleFileName(contentVersion: number): string {
  return `bundle-${contentVersion}.json`;
}

/** Descending. */
async function listStoredVersions(files: ContentFiles): Promise<number[]> {
  const matches = (await files.listFileNames()).map((fileName) => BUNDLE_FILE_PATTERN.exec(fileName));
  return matches.flatMap((match) => (match ? Number(match[1]) : [])).sort((first, second) => second - first);
}

/** Throws unless `text` is a valid bundle that may replace `current`. */
export function parseReplacementBundle(text: string, current: ContentBundle): ContentBundle {
  const bundle = parseContentBundle(JSON.parse(text));
  if (bundle.contentVersion <= current.contentVersion) {
    throw new Error(`Bundle has contentVersion ${bundle.contentVersion}, expected above ${current.contentVersion}`);
  }
  if (current.edition === 'official' && bundle.edition !== 'official') {
    throw new Error(`Bundle has edition ${bundle.edition}, expected official`);
  }
  return bundle;
}

/** A file gets its versioned name only when it is complete, so termination at any step leaves no partial bundle. */
export async function storeBundle(files: ContentFiles, contentVersion: number, text: string): Promise<void> {
  await files.writeFile(STAGING_FILE_NAME, text);
  if ((await files.readFile(STAGING_FILE_NAME)) !== text) {
    throw new Error(`${STAGING_FILE_NAME} differs from the downloaded bundle ${contentVersion}`);
  }
  await files.moveFile(STAGING_FILE_NAME, getBundleFileName(contentVersion));
}

/** The stored bundle with the highest version up to `maxVersion` that may replace `current`. */
export async function readNewestBundle(
  files: ContentFiles,
  current: ContentBundle,
  maxVersion = Infinity,
): Promise<ContentBundle | undefined> {
  const versions = await listStoredVersions(files);
  for (const version of versions.filter((stored) => stored > current.contentVersion && stored <= maxVersion)) {
    try {
      return parseReplacementBundle(await files.readFile(getBundleFileName(version)), current);
    } catch {
      // An unreadable or invalid file is skipped. The next download of its version replaces it.
    }
  }
  return undefined;
}

export async function deleteBundlesBelow(files: ContentFiles, contentVersion: number): Promise<void> {
  const obsoleteVersions = (await listStoredVersions(files)).filter((version) => version < contentVersion);
  await Promise.all(obsoleteVersions.map((version) => files.deleteFile(getBundleFileName(version))));
}
