import type { DepthZone } from '../../chart/depthZones';

/** The same in both themes: the tints and the black symbols of a paper chart are exam knowledge. */
export const CHART_COLORS = {
  paper: '#FFFFFF',
  margin: '#E4E8EE',
  ink: '#14181F',
  sounding: '#44526A',
  grid: '#8A97AA',
  magenta: '#A81E86',
  annotation: '#0B5FCC',
  solution: '#0C7340',
  highlight: '#F08A00',
};

export const SECTOR_COLORS = { W: '#F2C200', R: '#D92D2D', G: '#1E9E5A' };

export const ZONE_COLORS: Record<DepthZone, { fill: string; stroke: string }> = {
  depth20: { fill: '#FFFFFF', stroke: '#7FA3C4' },
  depth10: { fill: '#E2F1FB', stroke: '#7FA3C4' },
  depth5: { fill: '#BBDFF5', stroke: '#6C97BD' },
  drying: { fill: '#C5DCAE', stroke: '#6F9468' },
  land: { fill: '#F7E9B0', stroke: '#4A4630' },
};
