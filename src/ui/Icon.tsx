import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';
import type { ColorRole, Tone } from './tokens';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = { name: IconName; size?: number; color?: ColorRole };

/** Decorative. The enclosing control carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

type IconBadgeProps = { name: IconName; tone?: Tone; size?: number; isRound?: boolean };

/** An icon on a tinted square or circle. */
export function IconBadge({ name, tone = 'primary', size = 36, isRound = false }: IconBadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? size / 2 : size / 3,
        backgroundColor: colors[`${tone}Container`],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.54)} color={tone} />
    </View>
  );
}
