import type { Position } from '../navigation/rhumbLine';
import { createPosition } from './projection';

export type FeatureKind =
  'soundedWreck' | 'dangerousWreck' | 'harmlessWreck' | 'obstruction' | 'rock' | 'anchorage' | 'tidalDiamond';

export type Feature = {
  kind: FeatureKind;
  position: Position;
  depthM?: number;
};

export const FEATURES: Feature[] = [
  { kind: 'soundedWreck', position: createPosition(29.9, 24.3), depthM: 12.4 },
  { kind: 'soundedWreck', position: createPosition(32, 11.5), depthM: 15.8 },
  { kind: 'dangerousWreck', position: createPosition(26.3, 17.9) },
  { kind: 'harmlessWreck', position: createPosition(35.1, 15.7) },
  { kind: 'obstruction', position: createPosition(27.3, 20.2), depthM: 9.3 },
  { kind: 'rock', position: createPosition(30.5, 16.9) },
  { kind: 'anchorage', position: createPosition(28.7, 12.2) },
  { kind: 'tidalDiamond', position: createPosition(33.6, 20.2) },
];
