import path from 'node:path';

import germanPatterns from 'hyphen/patterns/de-1996';

import { buildLicenceNotices } from '../licences/buildLicenceNotices';
import { readLicensedWorks } from '../licences/licensedWorks';
import { buildBundle } from './buildBundle';
import { compressPatterns } from './compressPatterns';
import { readContentSources } from './sources';
import { writeAsset } from './writeAsset';

const CONTENT_DIRECTORY = path.join(__dirname, '..');

try {
  const bundle = buildBundle(readContentSources(CONTENT_DIRECTORY));
  writeAsset('bundle.json', bundle);
  writeAsset('hyphenation.json', compressPatterns(germanPatterns));
  writeAsset('licences.json', buildLicenceNotices(readLicensedWorks()));
  console.log(
    `Built content version ${bundle.contentVersion}, ${bundle.edition} edition: ` +
      `${bundle.questions.length} questions, ${bundle.wikiArticles.length} articles.`,
  );
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
