import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, type LayoutChangeEvent, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from './theme';
import { radius, spacing } from './tokens';

type ScreenProps = {
  /** Fixed above the content, usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. Holds the primary action. */
  footer?: ReactNode;
  isFooterHidden?: boolean;
  /** In a tab the tab bar takes the bottom inset. A sheet on iOS starts below the status bar. */
  presentation?: 'full' | 'tab' | 'sheet';
  /** False if the child scrolls itself, such as a FlatList. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Reports the size of the scrolling area. */
  onViewportLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  isFooterHidden = false,
  presentation = 'full',
  isScrollable = true,
  scrollRef,
  onViewportLayout,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isIosSheet = presentation === 'sheet' && Platform.OS === 'ios';
  const bottomInset = presentation === 'tab' ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The view measures itself relative to the sheet, which starts 10 points below the status bar.
      keyboardVerticalOffset={isIosSheet ? insets.top + 10 : 0}
      style={[styles.screen, { paddingTop: isIosSheet ? spacing.sm : insets.top }]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          onLayout={onViewportLayout}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer && !isFooterHidden ? 0 : bottomInset) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.lg) }, isFooterHidden && styles.hidden]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  hidden: { display: 'none' },
  fixedContent: { flex: 1 },
  footer: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    padding: spacing.lg,
    gap: spacing.md,
    boxShadow: '0 -4px 20px rgba(7, 16, 29, 0.1)',
  },
}));
