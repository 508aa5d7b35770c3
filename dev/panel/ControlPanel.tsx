import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import type { Services } from '@/services/services';
import { Button } from '@/ui/Button';
import { COLORS_BY_SCHEME, radius, spacing } from '@/ui/tokens';

import { BackendSection } from '../backend/BackendSection';
import { BillingSection } from '../billing/BillingSection';
import { RemindersSection } from '../reminders/RemindersSection';
import { DeviceSections } from './DeviceSections';

/** Drives the stand-ins. Collapsed, it is a handle inside the screens' right gutter. */
export function ControlPanel({ services }: { services: Services }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open control panel"
        testID="control-panel-handle"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.sections}>
        <DeviceSections services={services} />
        <BillingSection services={services} />
        <RemindersSection />
        <BackendSection />
      </ScrollView>
      <Button label="Close control panel" onPress={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 12,
    height: 64,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#B5179E',
  },
  panel: {
    position: 'absolute',
    right: spacing.sm,
    top: 60,
    bottom: 40,
    width: 300,
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    backgroundColor: COLORS_BY_SCHEME.light.surface,
    boxShadow: '0 4px 24px rgba(0, 0, 0, 0.35)',
  },
  sections: { gap: spacing.lg },
});
