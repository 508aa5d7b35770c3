/** A package, font or data set that ships in the app under a third party's licence. */
export type WorkNotice = {
  /** The package name, or the title of a work inside a package. */
  id: string;
  category: 'asset' | 'software';
  /** An SPDX expression. */
  licence: string;
  /** One for each licence file. `bodyIndex` refers to `LicenceNotices.bodies`. */
  texts: { copyright: string; bodyIndex: number }[];
};

/** Each distinct licence body is stored once, with a line feed between its paragraphs. */
export type LicenceNotices = { works: WorkNotice[]; bodies: string[] };

/** `npm run content:build` writes the file. */
export function loadLicenceNotices(): LicenceNotices {
  return require('../../../assets/content/licences.json');
}

/** Translates the operators of an SPDX expression. */
export function formatLicence(expression: string): string {
  return expression.replaceAll(' AND ', ' und ').replaceAll(' OR ', ' oder ');
}
