import * as fc from 'fast-check';

import { getVisibleLights, isLightLit, isLightVisible } from '@/lights/arcs';

import { getConfig } from './configs';

const ARCS = {
  masthead: { arcDeg: 225, arcCenterDeg: 0 },
  green: { arcDeg: 112.5, arcCenterDeg: 56.25 },
  red: { arcDeg: 112.5, arcCenterDeg: 303.75 },
  stern: { arcDeg: 135, arcCenterDeg: 180 },
  allRound: { arcDeg: 360, arcCenterDeg: 0 },
};
const bearingArbitrary = fc.integer({ min: -72_000, max: 72_000 }).map((hundredths) => hundredths / 100);

describe('isLightVisible', () => {
  it.each([
    ['masthead', 112.5, true],
    ['masthead', 112.6, false],
    ['masthead', 247.4, false],
    ['masthead', 247.5, true],
    ['green', 359.9, false],
    ['green', 0, true],
    ['green', 112.5, true],
    ['green', 112.6, false],
    ['red', 247.4, false],
    ['red', 247.5, true],
    ['red', 360, true],
    ['red', 0.1, false],
    ['stern', 112.4, false],
    ['stern', 112.5, true],
    ['stern', 247.5, true],
    ['stern', 247.6, false],
    ['allRound', 180, true],
    ['red', -90, true],
    ['green', 450, true],
  ])('%s light from %d degrees: %s', (arcName, bearingDeg, expected) => {
    expect(isLightVisible(ARCS[arcName], bearingDeg)).toBe(expected);
  });

  it('shows a sidelight or the stern light from every bearing', () => {
    const property = fc.property(bearingArbitrary, (bearingDeg) =>
      [ARCS.green, ARCS.red, ARCS.stern].some((arc) => isLightVisible(arc, bearingDeg)),
    );
    fc.assert(property, { seed: 1 });
  });

  it('shows the masthead light exactly where a sidelight shows', () => {
    const property = fc.property(bearingArbitrary, (bearingDeg) => {
      const showsSidelight = isLightVisible(ARCS.green, bearingDeg) || isLightVisible(ARCS.red, bearingDeg);
      expect(isLightVisible(ARCS.masthead, bearingDeg)).toBe(showsSidelight);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('getVisibleLights', () => {
  it.each([
    [0, ['white', 'green', 'red']],
    [90, ['white', 'green']],
    [180, ['white']],
    [270, ['white', 'red']],
  ])('shows a motor boat from %d degrees as %j', (bearingDeg, expectedColours) => {
    const lights = getVisibleLights(getConfig('power-under-50').lights, bearingDeg);
    expect(lights.map((light) => light.colour)).toEqual(expectedColours);
  });
});

describe('isLightLit', () => {
  it('flashes twice a second', () => {
    expect([0.1, 0.3, 0.6, 0.8].map((seconds) => isLightLit({ flashing: true }, seconds))).toEqual([
      true,
      false,
      true,
      false,
    ]);
  });

  it('keeps a fixed light lit', () => {
    expect(isLightLit({ flashing: false }, 0.3)).toBe(true);
  });
});
