import { getAspectName, getNextRotationStep, snapBearingToBow } from '@/lights/aspect';

describe('getAspectName', () => {
  it.each([
    [0, 'Von vorn'],
    [1, 'Steuerbord vorn'],
    [112.5, 'Steuerbord querab'],
    [113, 'Steuerbord achtern'],
    [180, 'Von achtern'],
    [225, 'Backbord achtern'],
    [270, 'Backbord querab'],
    [315, 'Backbord vorn'],
  ])('names %d degrees "%s"', (bearingDeg, expectedName) => {
    expect(getAspectName(bearingDeg)).toBe(expectedName);
  });
});

describe('snapBearingToBow', () => {
  it.each([
    [4, 0],
    [-3, 0],
    [718, 0],
    [8, 6],
    [-8, 354],
    [12, 12],
    [-90, 270],
  ])('maps %d degrees to %d', (angleDeg, expectedDeg) => {
    expect(snapBearingToBow(angleDeg)).toBe(expectedDeg);
  });
});

describe('getNextRotationStep', () => {
  it.each([
    [55, 1, 90],
    [55, -1, 45],
    [90, 1, 135],
    [90, -1, 45],
    [335, 1, 360],
    [0, -1, -45],
  ])('steps from %d degrees in direction %d to %d', (angleDeg, direction, expectedDeg) => {
    expect(getNextRotationStep(angleDeg, direction)).toBe(expectedDeg);
  });
});
