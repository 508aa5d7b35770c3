import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { type ASTNode, hasParents, type RenderRules } from 'react-native-markdown-display';

import { useContent } from '@/content/hooks/useContent';
import { Deferred } from '@/ui/Deferred';
import { Figure } from '@/ui/Figure';
import { SectionTitle } from '@/ui/ListGroup';
import { insertNoBreakSpaces } from '@/ui/noBreakSpaces';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { getMarkdownParser } from '../markdownParser';

/** Enough paragraphs, headings and diagrams to fill the screen. */
const FIRST_FRAME_BLOCK_COUNT = 5;

function Diagram({ imageRef, description }: { imageRef: string; description: string }): ReactNode {
  // The content schema checks an article's imageRefs, but not the references inside its Markdown.
  const svg: string | undefined = useContent().images[imageRef];
  if (svg === undefined) return null;
  return (
    <View style={styles.diagram}>
      <Figure svg={svg} description={description} isDeferred />
    </View>
  );
}

function getPlainText(node: ASTNode): string {
  return node.type === 'text' ? node.content : node.children.map(getPlainText).join('');
}

const RENDER_RULES: RenderRules = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children.slice(0, FIRST_FRAME_BLOCK_COUNT)}
      <Deferred>{children.slice(FIRST_FRAME_BLOCK_COUNT)}</Deferred>
    </View>
  ),
  heading2: (node) => <SectionTitle key={node.key}>{getPlainText(node)}</SectionTitle>,
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: (node, children) => (
    <Text key={node.key} style={styles.text}>
      {children}
    </Text>
  ),
  text: (node) => insertNoBreakSpaces(node.content),
  softbreak: () => ' ',
  strong: (node, children) => (
    <Text key={node.key} variant="bodyStrong" style={styles.text}>
      {children}
    </Text>
  ),
  list_item: (node, children, parents) => (
    <View key={node.key} style={[styles.listItem, node.index > 0 && styles.laterListItem]}>
      <Text variant="bodyStrong" color="primary" isTabular style={styles.text}>
        {hasParents(parents, 'ordered_list') ? `${node.index + 1}.` : '•'}
      </Text>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  ),
  image: (node) => <Diagram key={node.key} imageRef={node.attributes.src} description={node.attributes.alt} />,
};

export function ArticleBody({ markdown }: { markdown: string }): ReactNode {
  return (
    <Markdown rules={RENDER_RULES} markdownit={getMarkdownParser()}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  text: { lineHeight: 25 },
  diagram: { marginVertical: spacing.xs },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  laterListItem: { marginTop: spacing.sm },
  listItemContent: { flex: 1 },
});
