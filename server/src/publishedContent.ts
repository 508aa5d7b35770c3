import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { constants, gzipSync } from 'node:zlib';

import { MAX_BUNDLE_BYTES } from '../../src/content/limits';
import { parseContentBundle, type ContentBundle } from '../../src/content/schema';

/** The response bodies of the content routes, serialized and compressed once. */
export interface PublishedContent {
  versionBody: string;
  bundleBody: Buffer;
  gzipBundleBody: Buffer;
  etag: string;
}

export async function readContentBundle(bundlePath: string, nodeEnv?: string): Promise<ContentBundle> {
  let bundle: ContentBundle;
  try {
    bundle = parseContentBundle(JSON.parse(await readFile(bundlePath, 'utf8')));
  } catch (error) {
    throw new Error(`Cannot load the content bundle ${bundlePath}: ${String(error)}`, { cause: error });
  }
  if (nodeEnv === 'production' && bundle.edition !== 'official') {
    throw new Error(`Content bundle ${bundlePath} has edition "${bundle.edition}", expected "official" in production`);
  }
  return bundle;
}

export function publishContent(bundle: ContentBundle): PublishedContent {
  const bundleBody = Buffer.from(JSON.stringify(bundle));
  if (bundleBody.byteLength > MAX_BUNDLE_BYTES) {
    throw new Error(`Content bundle has ${bundleBody.byteLength} bytes, expected at most ${MAX_BUNDLE_BYTES}`);
  }
  return {
    versionBody: JSON.stringify({ version: bundle.contentVersion }),
    bundleBody,
    gzipBundleBody: gzipSync(bundleBody, { level: constants.Z_BEST_COMPRESSION }),
    // Weak, because the gzip and identity encodings share it.
    etag: `W/"${createHash('sha256').update(bundleBody).digest('base64url')}"`,
  };
}
