import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/ui/theme';
import type { ColorRole } from '@/ui/tokens';

export const LEVEL_COLOR_ROLES: ColorRole[] = ['level0', 'level1', 'level2', 'level3'];

export function formatLevel(level: number): string {
  return level === 0 ? 'Neu' : `Stufe ${level}`;
}

/** Decorative. The enclosing control's label names the level. */
export function LevelDot({ level }: { level: number }): ReactNode {
  const colors = useColors();
  return <View style={{ width: 12, height: 12, borderRadius: 6, backgroundColor: colors[LEVEL_COLOR_ROLES[level]] }} />;
}
