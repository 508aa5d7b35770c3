import { groupBy, isEqual, uniq, uniqWith } from 'es-toolkit';

import type { LicenceNotices, WorkNotice } from '@/settings/legal/licenceNotices';

export type LicensedWork = Omit<WorkNotice, 'texts'> & { licenceTexts: string[] };

const TITLE_PATTERN = /^[#\s(]*(The )?(MIT|ISC) Licen[sc]e\b[\s)]*(\((MIT|ISC|Expat)\))?$/i;
const COPYRIGHT_PATTERN = /^(Copyright\b|©|All rights reserved)/i;
/** A line of only rule or comment characters. */
const DECORATION_PATTERN = /^[-=*/\s]*$/;

/** Splits a licence file into its leading copyright lines and its body, and removes the line wrapping. */
function parseLicenceText(text: string): { copyright: string; body: string } {
  const plainText = text.startsWith('/*') ? text.replace(/^ \* /gm, '') : text;
  const lines = plainText.split('\n').map((line) => (DECORATION_PATTERN.test(line) ? '' : line.trim()));
  const bodyStartIndex = lines.findIndex((line) => line && !TITLE_PATTERN.test(line) && !COPYRIGHT_PATTERN.test(line));
  const copyrightLines = lines.slice(0, bodyStartIndex).filter((line) => COPYRIGHT_PATTERN.test(line));
  const paragraphs = lines
    .slice(bodyStartIndex)
    .join('\n')
    .trim()
    .split(/\n{2,}/);
  return {
    copyright: copyrightLines.join('\n'),
    body: paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ')).join('\n'),
  };
}

/** Merges the versions of a package into one notice and stores each distinct licence body once. */
export function buildLicenceNotices(licensedWorks: LicensedWork[]): LicenceNotices {
  const bodies = uniq(licensedWorks.flatMap((work) => work.licenceTexts).map((text) => parseLicenceText(text).body));
  const works = Object.entries(groupBy(licensedWorks, (work) => work.id)).map(([id, versions]): WorkNotice => {
    const parsedTexts = versions.flatMap((version) => version.licenceTexts).map(parseLicenceText);
    if (parsedTexts.length === 0) {
      throw new Error(`Package ${id} has no licence file. Add its copyright line to content/licences/supplements.ts`);
    }
    return {
      id,
      category: versions[0].category,
      licence: uniq(versions.map((version) => version.licence)).join(' AND '),
      texts: uniqWith(parsedTexts, isEqual).map(({ copyright, body }) => ({
        copyright,
        bodyIndex: bodies.indexOf(body),
      })),
    };
  });
  return { works: works.sort((first, second) => first.id.localeCompare(second.id, 'en')), bodies };
}
