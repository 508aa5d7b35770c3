import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  size?: 'regular' | 'large';
  onChange: (value: number) => void;
};

export function Stepper({ label, value, min, max, step, size = 'regular', onChange }: StepperProps): ReactNode {
  useAnnouncement(`${label} ${value}`);
  const isLarge = size === 'large';
  const buttonProps = { color: 'primary', background: 'primaryContainer', size: isLarge ? 56 : undefined } as const;
  return (
    <Row>
      <IconButton
        {...buttonProps}
        icon="remove"
        label={`${label} verringern`}
        isDisabled={value <= min}
        onPress={() => onChange(clamp(value - step, min, max))}
      />
      <Text variant={isLarge ? 'title' : 'bodyStrong'} isTabular isCentered style={styles[size]}>
        {value}
      </Text>
      <IconButton
        {...buttonProps}
        icon="add"
        label={`${label} erhöhen`}
        isDisabled={value >= max}
        onPress={() => onChange(clamp(value + step, min, max))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ regular: { minWidth: 32 }, large: { minWidth: 96 } });
