import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import type { SchemeRow } from '../../tasks/types';

/** Three columns fit 320 points up to this text size. */
const MAX_FONT_MULTIPLIER = 1.5;

/** The column sum from compass to true direction, as it is written in the exam. */
export function ConversionScheme({ rows }: { rows: SchemeRow[] }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {rows.map(({ label, values, isResult }, rowIndex) => {
        const isSum = rowIndex > 0 && rowIndex % 2 === 0;
        const textProps = isResult ? ({ variant: 'bodyStrong', color: 'primary' } as const) : {};
        return (
          <View key={label} style={isSum && styles.sumLine}>
            <Row accessible style={[styles.row, isResult && styles.result]}>
              <Text {...textProps} maxFontSizeMultiplier={MAX_FONT_MULTIPLIER} style={styles.label}>
                {label}
              </Text>
              {values.map((value, index) => (
                <Text
                  key={index}
                  {...textProps}
                  maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}
                  isTabular
                  style={styles.value}
                >
                  {value}
                </Text>
              ))}
            </Row>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radius.badge },
  sumLine: { borderTopWidth: 1, borderColor: colors.level0, marginTop: 2, paddingTop: 2 },
  result: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
  value: { flex: 1, textAlign: 'right' },
}));
