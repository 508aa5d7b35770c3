import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonAction } from '@/ui/Button';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

type PanelFooterProps = { secondary: ButtonAction & { icon?: IconName }; primary: ButtonAction };

export function PanelFooter({ secondary, primary }: PanelFooterProps): ReactNode {
  const colors = useColors();
  return (
    <Row style={[styles.footer, { borderColor: colors.border }]}>
      <Button maxFontSizeMultiplier={1.3} {...secondary} variant="secondary" style={styles.secondary} />
      <Button maxFontSizeMultiplier={1.3} {...primary} style={styles.primary} />
    </Row>
  );
}

export const panelStyles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.md },
});

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    alignItems: 'stretch',
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  secondary: { maxWidth: '50%' },
  primary: { flex: 1 },
});
