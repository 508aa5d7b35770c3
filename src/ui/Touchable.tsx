import { createContext, type ReactNode, type Ref, use, useId } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { acceptTap } from './doubleTap';

type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** False if a double tap must count once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

/** False disables every control in a subtree that is mounted but not yet in use. */
export const IsInteractiveContext = createContext(true);

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

/** The base of every control: role, label, pressed state and protection against double taps. */
export function Touchable({
  label,
  onPress,
  style,
  role = 'button',
  isRepeatable = true,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  const controlId = useId();
  const isInteractive = use(IsInteractiveContext);

  function handlePress({ nativeEvent }: GestureResponderEvent): void {
    if (acceptTap({ controlId, isRepeatable, timeMs: Date.now(), x: nativeEvent.pageX, y: nativeEvent.pageY }))
      onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled || !isInteractive}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}
