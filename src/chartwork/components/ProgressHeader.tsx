import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/ui/Row';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { type ColorRole, radius, spacing } from '@/ui/tokens';

import { areAllCorrect, type FieldResult } from '../answers/grading';
import { getCorrectCount } from '../tasks/attempt';

type ProgressHeaderProps = {
  currentIndex: number;
  totalCount: number;
  /** One entry per graded question. */
  results: FieldResult[][];
};

export function ProgressHeader({ currentIndex, totalCount, results }: ProgressHeaderProps): ReactNode {
  const colors = useColors();

  function getSegmentColor(index: number): ColorRole {
    if (index < results.length) return areAllCorrect(results[index]) ? 'correct' : 'incorrect';
    return index === currentIndex ? 'primary' : 'level0';
  }

  return (
    <ScreenHeader
      dismiss="close"
      trailing={
        <Text variant="secondary" color="textSecondary" isTabular maxFontSizeMultiplier={1.4}>
          {`${currentIndex + 1} / ${totalCount}`}
        </Text>
      }
    >
      <Row
        accessible
        role="img"
        aria-label={`Bisher ${getCorrectCount({ results })} von ${results.length} richtig`}
        style={styles.segments}
      >
        {range(totalCount).map((index) => (
          <View key={index} style={[styles.segment, { backgroundColor: colors[getSegmentColor(index)] }]} />
        ))}
      </Row>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  segments: { columnGap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.pill },
});
