import { loadLicenceNotices } from '@/settings/legal/licenceNotices';

import { buildLicenceNotices } from '../../content/licences/buildLicenceNotices';
import { getPackageDirectories } from '../../content/licences/packageDirectories';
import { dependencies } from '../../package.json';

function createWork(id, ...licenceTexts) {
  return { id, category: 'software', licence: 'MIT', licenceTexts };
}

describe('buildLicenceNotices', () => {
  it('stores bodies that differ only in title, copyright and line wrapping once', () => {
    const { bodies } = buildLicenceNotices([
      createWork('first', 'MIT License\n\nCopyright (c) First\n\nUse is\nfree.\n\nNo warranty.\n'),
      createWork('second', 'Copyright (c) Second\r\n\r\nUse is free.\r\n\r\nNo\r\nwarranty.'),
    ]);

    expect(bodies).toEqual(['Use is free.\nNo warranty.']);
  });

  it('keeps every leading copyright line', () => {
    const { works } = buildLicenceNotices([createWork('first', 'Copyright A\n© B\nAll rights reserved.\nTerms')]);

    expect(works[0].texts).toEqual([{ copyright: 'Copyright A\n© B\nAll rights reserved.', bodyIndex: 0 }]);
  });

  it('keeps a later copyright line in the body', () => {
    const { bodies } = buildLicenceNotices([createWork('first', 'Copyright A\n\nTerms\n\nCopyright B\n\nMore terms')]);

    expect(bodies).toEqual(['Terms\nCopyright B\nMore terms']);
  });

  it('removes the markers of a block comment', () => {
    expect(buildLicenceNotices([createWork('first', '/*\n * Use is\n * free.\n */')]).bodies).toEqual(['Use is free.']);
  });

  it('merges the versions of a package and keeps their distinct copyrights', () => {
    const { works } = buildLicenceNotices(
      ['Copyright A\nTerms', 'Copyright A\nTerms', 'Copyright B\nTerms'].map((text) => createWork('first', text)),
    );

    expect(works.map(({ texts }) => texts.map(({ copyright }) => copyright))).toEqual([['Copyright A', 'Copyright B']]);
  });

  it('rejects a package without a licence file', () => {
    expect(() => buildLicenceNotices([createWork('first')])).toThrow('Package first has no licence file');
  });
});

describe('getPackageDirectories', () => {
  it.each([
    ['/node_modules/react/cjs/react.js', ['node_modules/react']],
    ['/node_modules/a/node_modules/@scope/b/index.js', ['node_modules/a/node_modules/@scope/b']],
    ['C:\\app\\node_modules\\expo\\android', ['node_modules/expo']],
    ['/src/ui/Text.tsx', []],
  ])('maps %s to %j', (filePath, expectedDirectories) => {
    expect(getPackageDirectories([filePath])).toEqual(expectedDirectories);
  });
});

describe('the built notices', () => {
  const workIds = loadLicenceNotices().works.map(({ id }) => id);

  it('cover every direct dependency', () => {
    expect(Object.keys(dependencies).filter((name) => !workIds.includes(name))).toEqual([]);
  });

  it('include a transitive dependency', () => {
    expect(workIds).toContain('markdown-it');
  });

  it.each(['metro', '@expo/cli', '@babel/core', 'typescript'])('omit the build tool %s', (name) => {
    expect(workIds).not.toContain(name);
  });

  it('take less than 80 KB', () => {
    expect(JSON.stringify(loadLicenceNotices()).length).toBeLessThan(80_000);
  });
});
