import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'assets', 'content');

/** Writes `value` as JSON to the git-ignored assets/content/<fileName>. */
export function writeAsset(fileName: string, value: unknown): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  // A running bundler must never read a partial file.
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, JSON.stringify(value));
  renameSync(temporaryPath, outputPath);
}
