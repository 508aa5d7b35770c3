import { findAnnotationIndex, findSnapTarget } from '@/chartwork/chart/annotations';
import { getBorderTicks } from '@/chartwork/chart/borderTicks';
import { BUOYS } from '@/chartwork/chart/buoys';
import { fitCamera, getChartPoint, panCamera, zoomCamera } from '@/chartwork/chart/camera';
import { DEPTH_ZONES, getZonePolygons } from '@/chartwork/chart/depthZones';
import { isInsidePolygon } from '@/chartwork/chart/geometry';
import { BUILDINGS, formatLighthouse, LIGHTHOUSES } from '@/chartwork/chart/landmarks';
import { describeLight, formatLight } from '@/chartwork/chart/lights';
import { isNavigableRoute } from '@/chartwork/chart/navigability';
import { createPosition, projectPosition, unprojectPoint } from '@/chartwork/chart/projection';
import { SOUNDINGS } from '@/chartwork/chart/soundings';
import { getDistance } from '@/chartwork/navigation/rhumbLine';

const getBuoy = (name) => BUOYS.find((buoy) => buoy.name === name);

function getZone({ position }) {
  const containsPosition = (polygon) => isInsidePolygon(projectPosition(position), polygon);
  return DEPTH_ZONES.findLast((zone) => getZonePolygons(zone).some(containsPosition)) ?? 'deep';
}

describe('projection', () => {
  it('draws a minute of latitude 1.72 times as long as a minute of longitude', () => {
    const [first, second] = [createPosition(28, 20), createPosition(27, 21)].map(projectPosition);
    expect((second.y - first.y) / (second.x - first.x)).toBeCloseTo(1.72, 2);
  });

  it('is inverted by unprojectPoint', () => {
    const position = createPosition(27.4, 18.7);
    expect(getDistance(unprojectPoint(projectPosition(position)), position)).toBeCloseTo(0, 9);
  });

  it.each([
    ['latitude', 161],
    ['longitude', 241],
  ])('divides the %s scale into tenths of a minute at the detail scale', (axis, tickCount) => {
    expect(getBorderTicks(axis, 1)).toHaveLength(tickCount);
  });
});

describe('chart data', () => {
  it('prints each sounding in the tint of its depth', () => {
    const depthRanges = { deep: [20, 40], depth20: [10, 20], depth10: [5, 10], depth5: [0, 5], drying: [-3, 0] };
    const misplacedSoundings = SOUNDINGS.filter((sounding) => {
      const [min, max] = depthRanges[getZone(sounding)];
      return sounding.depthM < min || sounding.depthM > max;
    });
    expect(misplacedSoundings).toEqual([]);
  });

  it('moors every buoy in more than 5 m of water', () => {
    expect(BUOYS.filter((buoy) => ['depth5', 'drying', 'land'].includes(getZone(buoy)))).toEqual([]);
  });

  it('places every building on land', () => {
    expect(BUILDINGS.map(getZone)).toEqual(['land', 'land']);
  });

  it('has the green buoys to the west, which is starboard when entering southwards', () => {
    const fairwayBuoys = BUOYS.filter(({ name }) => /^J\d$/.test(name));
    const types = fairwayBuoys
      .sort((first, second) => first.position.longitude - second.position.longitude)
      .map(({ type }) => type);
    expect(types).toEqual(['starboard', 'starboard', 'starboard', 'port', 'port', 'port']);
  });

  it.each([
    ['J3', 'Oc(2)G.9s', 'Grünes unterbrochenes Feuer in 2er-Gruppen, Wiederkehr 9\u00A0s'],
    ['Jelde', 'Iso.8s', 'Weißes Gleichtaktfeuer, Wiederkehr 8\u00A0s'],
    ['Kliff-N', 'Q', 'Weißes Funkelfeuer'],
    ['Kliff-S', 'Q(6)+LFl.15s', 'Weißes Funkelfeuer in 6er-Gruppen mit Blink, Wiederkehr 15\u00A0s'],
  ])('prints the light of buoy %s as %s', (name, abbreviation, description) => {
    const { light } = getBuoy(name);
    expect([formatLight(light), describeLight(light)]).toEqual([abbreviation, description]);
  });

  it('prints elevation and range after the light of a lighthouse', () => {
    expect(LIGHTHOUSES.map(formatLighthouse)).toEqual(['Fl(3)15s32m18M', 'Oc(2)10s24m15M', 'Iso.WRG.6s21m14-10M']);
  });
});

it.each([
  ['NB', 'Kliff-N', true, 'open water'],
  ['Kliff-W', 'Kliff-O', false, 'the shoal between the cardinal marks'],
  ['Reede', 'J5', false, 'an island'],
  ['J2', 'Tamm-W', false, 'an isolated danger'],
])('rates the route from %s to %s as navigable: %s, since it crosses %s', (startName, endName, isNavigable) => {
  expect(isNavigableRoute(getBuoy(startName).position, getBuoy(endName).position)).toBe(isNavigable);
});

describe('tools', () => {
  const center = createPosition(33.5, 25);
  const nearCenter = createPosition(33.55, 25.1);
  const northSouthLine = { kind: 'line', start: createPosition(35, 25), end: createPosition(32, 25) };
  const eastWestLine = { kind: 'line', start: createPosition(33.5, 23), end: createPosition(33.5, 27) };
  const options = { solutionPositions: [], annotations: [], radius: 15 };

  it('snaps to a buoy within the radius', () => {
    expect(findSnapTarget(createPosition(27.8, 23.3), options)).toBe(getBuoy('Jelde').position);
  });

  it('does not snap in open water', () => {
    expect(findSnapTarget(center, options)).toBeUndefined();
  });

  it('snaps to the intersection of two lines', () => {
    const target = findSnapTarget(nearCenter, { ...options, annotations: [northSouthLine, eastWestLine] });
    expect(getDistance(target, center)).toBeCloseTo(0, 6);
  });

  it("prefers a revealed solution to the learner's nearer marker", () => {
    const annotations = [{ kind: 'marker', position: nearCenter }];
    expect(findSnapTarget(nearCenter, { ...options, annotations, solutionPositions: [center] })).toBe(center);
  });

  it('selects a marker rather than the line through it', () => {
    expect(findAnnotationIndex(nearCenter, [northSouthLine, { kind: 'marker', position: center }], 15)).toBe(1);
  });
});

describe('camera', () => {
  const viewport = { width: 400, height: 400 };
  const camera = { x: 360, y: 400, scale: 2 };

  it('keeps the point between the fingers stationary while zooming', () => {
    const focalOffset = { x: 100, y: -60 };
    expect(getChartPoint(zoomCamera(camera, 2, focalOffset, viewport), focalOffset)).toEqual({ x: 410, y: 370 });
  });

  it('stops panning when the frame is 72 points inside the viewport', () => {
    expect(panCamera(camera, { x: 5000, y: 0 }, viewport)).toEqual({ x: 64, y: 400, scale: 2 });
  });

  it('centres a chart that is narrower than the viewport', () => {
    expect(zoomCamera({ ...camera, x: 64 }, 0.01, { x: 0, y: 0 }, viewport).x).toBeCloseTo(360);
  });

  it('frames two points with room for the controls', () => {
    expect(
      fitCamera(
        [
          { x: 200, y: 400 },
          { x: 430, y: 420 },
        ],
        viewport,
      ),
    ).toEqual({ x: 315, y: 446, scale: 1 });
  });
});
