import { once } from 'es-toolkit/function/once';
import { MarkdownIt } from 'react-native-markdown-display';

/** Uses each construct of the articles once. */
const SAMPLE_MARKDOWN = '## Heading\n\nA **bold** word.\n\n- Item\n\n1. Item\n\n![Description](image)';

// The typographer would turn the "(c)" of a rule reference into a copyright sign.
export const getMarkdownParser = once(() => MarkdownIt({ typographer: false }));

/** Loads the parser and its rules, so that the first article does not wait for them. */
export function prepareMarkdownParser(): void {
  getMarkdownParser().parse(SAMPLE_MARKDOWN, {});
}
