import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { spacing, type Tone } from './tokens';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the icon. */
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron by default. */
  trailing?: ReactNode;
  /** Defaults to title and subtitle. */
  label?: string;
  onPress?: () => void;
};

export function ListRow({ title, subtitle, icon, tone, leading, trailing, label, onPress }: ListRowProps): ReactNode {
  const body = (
    <>
      {icon ? <IconBadge name={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View style={styles.row}>
        {body}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable label={label ?? (subtitle ? `${title}, ${subtitle}` : title)} onPress={onPress} style={styles.row}>
      {body}
      {trailing ?? <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.level0, true: colors.level3 }}
          thumbColor={colors.onBrand}
          hitSlop={spacing.md}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
