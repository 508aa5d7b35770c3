import { range } from 'es-toolkit';

import { getCamera, getUncoveredShare, projectPosition } from '@/lights/camera';
import { createDayShapes } from '@/lights/geometry/dayShapes';
import { createVesselModel } from '@/lights/geometry/vesselModel';
import { placeLabels } from '@/lights/labelLayout';
import { describeLightGroups, getLightGroups } from '@/lights/lightGroups';
import { getIdentifyingBearings, SMALLEST_VIEWPORT } from '@/lights/startBearing';

import { allConfigs, configRows, getConfig } from './configs';

const BEARINGS = range(0, 360, 15);

function getGroups(config, bearingDeg) {
  return getLightGroups(config, bearingDeg, getCamera(config.hull, bearingDeg, SMALLEST_VIEWPORT));
}

function doOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

describe('camera', () => {
  it('shows the bow on the right from starboard', () => {
    expect(projectPosition(getCamera('cargoShip', 90, SMALLEST_VIEWPORT), [52, 0, 0]).x).toBeGreaterThan(250);
  });

  it('shows the green sidelight on the left from ahead', () => {
    expect(getGroups(getConfig('power-under-50'), 0).map((group) => group.colourNames)).toEqual([
      'grün',
      'weiß',
      'rot',
    ]);
  });

  it('keeps the after masthead light clear above a signal stack from ahead', () => {
    const groups = getGroups(getConfig('restricted-making-way'), 0);
    const [aftMastheadY, topSignalY] = groups.flatMap((group) => group.points.map(({ y }) => y)).sort((a, b) => a - b);
    expect(topSignalY - aftMastheadY).toBeGreaterThan(10);
  });

  it('covers the far one of two lanterns in line, not the near one', () => {
    const camera = getCamera('dredger', 90, SMALLEST_VIEWPORT);
    const positions = [
      [11, 13, 7.5],
      [11, 13, -7.5],
    ];
    expect(positions.map((position) => getUncoveredShare(camera, position, positions))).toEqual([1, 0]);
  });
});

describe('describeLightGroups', () => {
  const groups = getGroups(getConfig('not-under-command-making-way'), 90);

  it('names only colours before the answer', () => {
    expect(describeLightGroups(groups, false)).toBe('Lichter von links nach rechts: grün, rot-rot übereinander.');
  });

  it('adds the names after the answer', () => {
    expect(describeLightGroups(groups, true)).toBe(
      'Lichter von links nach rechts: Seitenlicht grün, Rundumlicht rot-rot übereinander.',
    );
  });
});

describe.each(configRows)('%s on a 320 point screen', (_id, config) => {
  it('keeps every light inside the viewport from every bearing', () => {
    const points = BEARINGS.flatMap((bearingDeg) => getGroups(config, bearingDeg)).flatMap((group) => group.points);
    expect(points.filter(({ x, y }) => x < 8 || x > 312 || y < 8 || y > 162)).toEqual([]);
  });

  it('keeps stacked lights at least 11 points apart from every bearing', () => {
    const gaps = BEARINGS.flatMap((bearingDeg) => getGroups(config, bearingDeg)).flatMap(({ points }) =>
      points.slice(1).map((point, index) => point.y - points[index].y),
    );
    expect(gaps.filter((gap) => gap < 11)).toEqual([]);
  });

  it('places names with colours clear of each other and of the lights at each start bearing', () => {
    const crowdedBearings = getIdentifyingBearings(config, allConfigs).filter((bearingDeg) => {
      const requests = getGroups(config, bearingDeg).map(({ name, colourNames, points }) => ({
        lines: [name, colourNames],
        points,
      }));
      const labels = placeLabels(
        requests,
        SMALLEST_VIEWPORT,
        getCamera(config.hull, bearingDeg, SMALLEST_VIEWPORT).center.y,
      );
      const cores = requests
        .flatMap(({ points }) => points)
        .map(({ x, y }) => ({ x: x - 4, y: y - 4, width: 8, height: 8 }));
      return labels.some((label, index) =>
        [...labels.slice(index + 1), ...cores].some((other) => doOverlap(label, other)),
      );
    });
    expect(crowdedBearings).toEqual([]);
  });

  it('stays within 50,000 triangles, with the mirror image', () => {
    expect(2 * createVesselModel(config.hull).length + createDayShapes(config).length).toBeLessThan(50_000);
  });
});
