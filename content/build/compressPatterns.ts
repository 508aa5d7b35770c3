import { deflateRawSync } from 'node:zlib';

import type { PatternsDefinition } from 'hyphen';

import type { CompressedPatterns } from '@/ui/hyphenationPatterns';

/** The inverse of `decompressPatterns`. As a module, the German patterns take 469 KB of Hermes bytecode. */
export function compressPatterns(patterns: PatternsDefinition): CompressedPatterns {
  // Every key of the pattern trie is one Latin-1 character, so its quotes and colon are redundant.
  const bytes = Buffer.from(JSON.stringify(patterns).replace(/"(.)":/g, '$1'), 'latin1');
  return { byteCount: bytes.length, base64: deflateRawSync(bytes, { level: 9 }).toString('base64') };
}
