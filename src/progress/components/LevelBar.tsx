import type { ReactNode } from 'react';

import { SegmentBar } from '@/ui/ProgressBar';

import type { LevelSummary } from '../levelSummary';
import { LEVEL_COLOR_ROLES } from './LevelDot';

/** Shares of levels 3, 2 and 1. The remaining track stands for new questions. */
export function LevelBar({ summary }: { summary: LevelSummary }): ReactNode {
  const segments = [3, 2, 1].map((level) => ({
    fraction: summary.countByLevel[level] / Math.max(summary.questionCount, 1),
    color: LEVEL_COLOR_ROLES[level],
  }));
  return <SegmentBar segments={segments} />;
}
