import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/ui/Text';
import { spacing, typography } from '@/ui/tokens';

const MAX_FONT_SCALE = 1.3;
/** Upper bound for the mean glyph width of the title font, in em. */
const GLYPH_WIDTH_EM = 0.55;

/** The title shrinks until its longest word fits on one line. */
export function ArticleTitle({ title }: { title: string }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { fontSize, lineHeight } = typography.title;
  const longestWordLength = Math.max(...title.split(/[ -]/).map((word) => word.length));
  const fittingScale = (width - 2 * spacing.lg) / (longestWordLength * GLYPH_WIDTH_EM * fontSize);
  const scale = Math.min(fontScale, MAX_FONT_SCALE, fittingScale);
  return (
    <Text
      variant="title"
      role="heading"
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    >
      {title}
    </Text>
  );
}
