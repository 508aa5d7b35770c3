import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildBundle } from './buildBundle';
import { readContentSources } from './sources';

const CONTENT_DIRECTORY = path.join(__dirname, '..');
const BUNDLE_PATH = path.join(CONTENT_DIRECTORY, '..', 'assets', 'content', 'bundle.json');

try {
  const bundle = buildBundle(readContentSources(CONTENT_DIRECTORY));
  mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  // A running bundler must never read a partial file.
  const temporaryPath = `${BUNDLE_PATH}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, JSON.stringify(bundle));
  renameSync(temporaryPath, BUNDLE_PATH);
  console.log(
    `Built content version ${bundle.contentVersion}, ${bundle.edition} edition: ` +
      `${bundle.questions.length} questions, ${bundle.wikiArticles.length} articles.`,
  );
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
