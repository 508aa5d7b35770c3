import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { defineStyles } from './theme';
import { radius, spacing } from './tokens';

type BottomSheetProps = {
  title: string;
  onClose: () => void;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A modal sheet, visible while it is mounted. The scrim and Android's back button close it. */
export function BottomSheet({ title, onClose, footer, children }: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
          <Row style={styles.header}>
            <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={`${title} schließen`} background="track" onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={styles.content} tabIndex={footer ? 0 : undefined}>
            {children}
          </ScrollView>
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = defineStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));
