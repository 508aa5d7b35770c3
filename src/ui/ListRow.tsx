import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { useIsCompactLayout } from './compactLayout';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { spacing, type Tone } from './tokens';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Hidden in the compact layout, unless `tone` makes it a status. */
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

function RowBody({ title, subtitle, icon, tone, leading }: ListRowProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const isIconVisible = !isCompact || tone === 'correct' || tone === 'incorrect';
  return (
    <View style={[styles.body, isCompact && styles.compactBody]}>
      {icon ? isIconVisible && <IconBadge name={icon} tone={tone} /> : leading}
      <View style={isCompact ? styles.compactTexts : styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </View>
  );
}

export function ListRow({ trailing, label, onPress, ...bodyProps }: ListRowProps): ReactNode {
  const { title, subtitle } = bodyProps;
  const body = <RowBody {...bodyProps} />;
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

/** A tap anywhere on the row toggles it. Screen readers use the switch itself. */
export function SwitchRow({ value, onChange, ...bodyProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  // React Native applies thumbColor to both states, react-native-web only to the off state.
  const thumbColors = { thumbColor: colors.onBrand, activeThumbColor: colors.onBrand };
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && { backgroundColor: colors.track }]}
      />
      <View style={styles.switchBody}>
        <RowBody {...bodyProps} />
      </View>
      <Switch
        {...thumbColors}
        // The native Switch ignores aria-label.
        accessibilityLabel={bodyProps.title}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.level0, true: colors.level3 }}
      />
    </View>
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
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  // Texts that do not fit beside the icon or `leading` wrap below it.
  compactBody: { flexWrap: 'wrap', rowGap: spacing.sm },
  texts: { flex: 1 },
  compactTexts: { maxWidth: '100%' },
  switchBody: { flex: 1, flexDirection: 'row', pointerEvents: 'none' },
});
