import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

export type PanelAction = { label: string; onPress: () => void; isActive?: boolean };

export function PanelSection({ title, actions }: { title: string; actions: PanelAction[] }): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="secondaryStrong">{title}</Text>
      <View style={styles.actions}>
        {actions.map(({ label, onPress, isActive }) => (
          <Button key={label} label={label} variant={isActive ? 'primary' : 'secondary'} isCompact onPress={onPress} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
