import type { PatternsDefinition } from 'hyphen';
import inflate from 'tiny-inflate';

/** Raw DEFLATE of the pattern trie's Latin-1 JSON without the quotes and colons of its keys. */
export type CompressedPatterns = { byteCount: number; base64: string };

/** Stays below the engine's limit on the number of arguments. */
const DECODE_CHUNK_SIZE = 8192;

function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

/** Expo's TextDecoder supports only UTF-8. */
function decodeLatin1(bytes: Uint8Array): string {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += DECODE_CHUNK_SIZE) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + DECODE_CHUNK_SIZE));
  }
  return text;
}

function decompressPatterns({ byteCount, base64 }: CompressedPatterns): PatternsDefinition {
  const text = decodeLatin1(inflate(decodeBase64(base64), new Uint8Array(byteCount)));
  return JSON.parse(text.replace(/[^\d,[\]{}]/g, '"$&":'));
}

/** The TeX patterns for the reformed German orthography. `npm run content:build` writes the file. */
export function loadGermanPatterns(): PatternsDefinition {
  return decompressPatterns(require('../../assets/content/hyphenation.json'));
}
