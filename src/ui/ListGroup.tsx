import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { defineStyles } from './theme';
import { radius, spacing } from './tokens';

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="heading" role="heading" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

/** A card of rows with inset dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  group: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
  sectionTitle: { marginTop: spacing.md },
}));
