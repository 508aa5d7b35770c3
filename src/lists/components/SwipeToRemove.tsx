import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

const REMOVAL_SWIPE_DISTANCE = 96;
/** Wider than any screen, so a swipe to the right remains the system's back gesture. */
const RIGHT_SWIPE_ACTIVATION_DISTANCE = 10_000;

type SwipeToRemoveProps = { testID: string; onRemove: () => void; children: ReactNode };

function SwipeBackground(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.background}>
      <Icon name="trash" color="incorrect" />
      <Text variant="secondaryStrong" color="incorrect" maxFontSizeMultiplier={1.2}>
        Entfernen
      </Text>
    </View>
  );
}

/** A swipe to the left calls `onRemove`. */
export function SwipeToRemove({ testID, onRemove, children }: SwipeToRemoveProps): ReactNode {
  return (
    <Swipeable
      testID={testID}
      rightThreshold={REMOVAL_SWIPE_DISTANCE}
      dragOffsetFromLeftEdge={RIGHT_SWIPE_ACTIVATION_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <SwipeBackground />}
      onSwipeableOpen={onRemove}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = defineStyles((colors) => ({
  background: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    backgroundColor: colors.incorrectContainer,
  },
}));
