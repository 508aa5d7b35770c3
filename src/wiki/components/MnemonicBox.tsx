import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

export function MnemonicBox({ mnemonic }: { mnemonic: string }): ReactNode {
  const colors = useColors();
  return (
    <Card style={{ backgroundColor: colors.highlightContainer, gap: spacing.xs, marginTop: spacing.xs }}>
      <Row>
        <Icon name="bulb" size={18} color="highlight" />
        <Text variant="secondaryStrong" color="highlight" role="heading">
          Merksatz
        </Text>
      </Row>
      <Text variant="bodyStrong">{mnemonic}</Text>
    </Card>
  );
}
