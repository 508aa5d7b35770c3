import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useContent } from '@/content/hooks/useContent';
import { FREE_SHEET_NUMBER, isResourceAllowed } from '@/premium/access';
import { useAccess } from '@/premium/hooks/useAccess';
import { useProgress } from '@/progress/hooks/useProgress';
import { summarizeLevels } from '@/progress/levelSummary';
import { filterBookmarked, filterWrongList } from '@/progress/questionFilters';
import { TouchableCard } from '@/ui/Card';
import { formatCount } from '@/ui/format';
import { Icon, IconBadge, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

type TileProps = { icon: IconName; title: string; subtitle: string; href: Href; isLocked?: boolean };

function Tile({ icon, title, subtitle, href, isLocked = false }: TileProps): ReactNode {
  return (
    <TouchableCard label={`${title}, ${subtitle}`} onPress={() => router.navigate(href)} style={styles.tile}>
      <Row isSpread style={styles.icons}>
        <IconBadge name={icon} />
        {isLocked && <Icon name="lock-closed" size={18} color="textSecondary" />}
      </Row>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="secondary" color="textSecondary">
        {subtitle}
      </Text>
    </TouchableCard>
  );
}

export function HomeTiles(): ReactNode {
  const { questions, sheets } = useContent();
  const { cards } = useProgress();
  const access = useAccess();
  const isSearchLocked = !isResourceAllowed(access, { kind: 'search' });
  const wrongCount = filterWrongList(questions, cards).length;
  return (
    <View style={styles.grid}>
      <Tile
        icon="albums"
        title="Üben"
        subtitle={`${summarizeLevels(questions, cards).secureCount} von ${questions.length} sicher`}
        href="/topics"
      />
      <Tile
        icon="fitness"
        title="Schwachstellen"
        subtitle={wrongCount > 0 ? formatCount(wrongCount, 'offener Fehler', 'offene Fehler') : 'Gezielt festigen'}
        href="/practice?mode=weakSpots"
      />
      <Tile
        icon="stopwatch"
        title="Prüfung"
        subtitle={access.isPremium ? `${sheets.length} Bögen` : `Bogen ${FREE_SHEET_NUMBER} ist gratis`}
        href="/exams"
      />
      <Tile
        icon="bookmark"
        title="Listen"
        subtitle={`${filterBookmarked(questions, cards).length} gemerkt`}
        href="/lists"
      />
      <Tile icon="book" title="Wiki" subtitle="Mit Merksätzen" href="/wiki" />
      <Tile
        icon="search"
        title="Suche"
        subtitle={isSearchLocked ? 'Mit Premium' : 'Fragen und Wiki'}
        href="/search"
        isLocked={isSearchLocked}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', padding: spacing.md, gap: 0 },
  icons: { marginBottom: spacing.sm },
});
