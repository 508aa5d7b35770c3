import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/ui/Card';
import { useIsNarrowLayout } from '@/ui/compactLayout';
import { Icon, IconBadge } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { type HomeDestination, useHomeDestinations } from '../hooks/useHomeDestinations';

function LockIcon(): ReactNode {
  return <Icon name="lock-closed" size={18} color="textSecondary" />;
}

function Tile({ icon, title, subtitle, href, isLocked }: HomeDestination): ReactNode {
  return (
    <TouchableCard label={`${title}, ${subtitle}`} onPress={() => router.navigate(href)} style={styles.tile}>
      <Row isSpread style={styles.icons}>
        <IconBadge name={icon} />
        {isLocked && <LockIcon />}
      </Row>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="secondary" color="textSecondary">
        {subtitle}
      </Text>
    </TouchableCard>
  );
}

export function HomeTiles(): ReactNode {
  const destinations = useHomeDestinations();
  const isNarrow = useIsNarrowLayout();
  if (isNarrow) {
    return (
      <ListGroup>
        {destinations.map(({ href, isLocked, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            trailing={isLocked ? <LockIcon /> : undefined}
            onPress={() => router.navigate(href)}
          />
        ))}
      </ListGroup>
    );
  }
  return (
    <View style={styles.grid}>
      {destinations.map((destination) => (
        <Tile key={destination.title} {...destination} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', padding: spacing.md, gap: 0 },
  icons: { marginBottom: spacing.sm },
});
