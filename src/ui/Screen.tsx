import { createContext, type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, type LayoutChangeEvent, Platform, type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollableContent } from './ScrollableContent';
import { defineStyles } from './theme';
import { radius, spacing } from './tokens';

/** Distance from the top of the window to the screens, which is above 0 while a banner pushes them down. */
export const ScreenOffsetContext = createContext(0);

type ScreenProps = {
  /** Fixed above the content, usually a `ScreenHeader`. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. Holds the primary action. */
  footer?: ReactNode;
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
  presentation = 'full',
  isScrollable = true,
  scrollRef,
  onViewportLayout,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const screenOffset = use(ScreenOffsetContext);
  const isIosSheet = presentation === 'sheet' && Platform.OS === 'ios';
  const bottomInset = presentation === 'tab' ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The view measures itself relative to the sheet, which starts 10 points below the status bar.
      keyboardVerticalOffset={isIosSheet ? insets.top + 10 : screenOffset}
      style={[styles.screen, { paddingTop: isIosSheet ? spacing.sm : insets.top }]}
    >
      {header}
      {isScrollable ? (
        <ScrollableContent ref={scrollRef} onLayout={onViewportLayout} bottomInset={footer ? 0 : bottomInset}>
          {children}
        </ScrollableContent>
      ) : (
        <View style={styles.fixedContent}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.lg) }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  fixedContent: { flex: 1 },
  footer: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    // The outline separates the footer from cards in the dark theme. Its sides lie outside the screen.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    marginHorizontal: -1,
    padding: spacing.lg,
    gap: spacing.md,
    boxShadow: '0 -4px 20px rgba(7, 16, 29, 0.1)',
  },
}));
