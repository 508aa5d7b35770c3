import type { ReactElement, ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { type IconName, IconBadge } from './Icon';
import { Divider } from './ListGroup';
import { Row } from './Row';
import { Text } from './Text';
import { defineStyles } from './theme';
import { radius, spacing } from './tokens';

type ListSection<Item> = { key: string; title?: string; icon?: IconName; data: Item[] };

type GroupedListProps<Item> = {
  sections: ListSection<Item>[];
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows, after the last one. */
  footer?: ReactElement;
  /** The safe area below the list, if no tab bar or screen footer covers it. */
  bottomInset?: number;
};

/** The virtualised form of `ListGroup`: one card of rows for each section that has items. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderRow,
  footer,
  bottomInset = 0,
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <SectionList<Item, ListSection<Item>>
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={(item) => item.id}
      initialNumToRender={7}
      windowSize={7}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
      ListFooterComponent={footer}
      renderSectionHeader={({ section }) =>
        section.title === undefined ? null : (
          <Row style={styles.sectionHeader}>
            {section.icon && <IconBadge name={section.icon} size={32} isRound />}
            <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5} style={styles.sectionTitle}>
              {section.title}
            </Text>
          </Row>
        )
      }
      renderItem={({ item, index, section }) => (
        <View style={[styles.row, index === 0 && styles.firstRow, index === section.data.length - 1 && styles.lastRow]}>
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  sectionHeader: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  sectionTitle: { flex: 1 },
  row: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card, marginBottom: spacing.lg },
}));
