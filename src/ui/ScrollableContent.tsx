import { type ReactNode, type Ref, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { defineStyles } from './theme';
import { spacing } from './tokens';

type ScrollableContentProps = Pick<ScrollViewProps, 'onLayout' | 'children'> & {
  ref?: Ref<ScrollView>;
  /** The safe area below the content, if no tab bar or screen footer covers it. */
  bottomInset?: number;
};

/** The scrolling area of a screen, with its gutters. A line separates scrolled content from the header. */
export function ScrollableContent({ bottomInset = 0, ...props }: ScrollableContentProps): ReactNode {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      style={[styles.scrollView, isScrolled && styles.scrolled]}
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
      {...props}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  scrollView: { borderTopWidth: 1, borderTopColor: 'transparent' },
  scrolled: { borderTopColor: colors.border },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
}));
