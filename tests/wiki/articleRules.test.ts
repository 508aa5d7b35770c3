import { insertNoBreakSpaces } from '@/ui/noBreakSpaces';
import { findSimulatorLinks } from '@/wiki/articleLinks';
import { isLightOn, repeatPhases } from '@/wiki/lightPhases';

describe('findSimulatorLinks', () => {
  const content = {
    questions: [{ wikiId: 'by-question', scenarioId: 'fishing', lightConfigId: 'cutter' }, { wikiId: 'unrelated' }],
    scenarios: [
      { id: 'towing', configurations: [{ id: 'tug', wikiId: 'by-configuration' }] },
      { id: 'fishing', configurations: [{ id: 'cutter', wikiId: 'other' }] },
    ],
  };

  it.each([
    ['by-question', [['fishing', 'cutter']]],
    ['by-configuration', [['towing', 'tug']]],
    ['unrelated', []],
  ])('links article %s to %j', (articleId, expected) => {
    expect(findSimulatorLinks(content, articleId).map((link) => [link.scenario.id, link.configId])).toEqual(expected);
  });
});

describe('insertNoBreakSpaces', () => {
  it.each([
    ['1.852 m, 8 km/h', '1.852\u00A0m, 8\u00A0km/h'],
    ['nach § 3', 'nach §\u00A03'],
    ['4 müssen', '4 müssen'],
  ])('formats "%s"', (text, expected) => {
    expect(insertNoBreakSpaces(text)).toBe(expected);
  });
});

describe('repeatPhases', () => {
  it('repeats a short period in whole', () => {
    expect(repeatPhases([1, 2], 8)).toEqual([1, 2, 1, 2, 1, 2]);
  });

  it('keeps a long period', () => {
    expect(repeatPhases([1, 14], 8)).toEqual([1, 14]);
  });
});

describe('isLightOn', () => {
  it.each([
    [0, true],
    [0.99, true],
    [1, false],
    [3, true],
    [4, false],
    [8.99, false],
  ])('for Fl(2) 9s at %d s is %s', (seconds, expected) => {
    expect(isLightOn([1, 2, 1, 5], seconds)).toBe(expected);
  });
});
