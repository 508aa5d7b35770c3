import type { ComponentProps, ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import type { Question, WikiArticle } from '@/content/schema';
import { QuestionRow } from '@/questions/components/QuestionRow';
import { openArticle } from '@/questions/questionLinks';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { ThumbnailRow } from '@/ui/ThumbnailRow';
import { fontFamily } from '@/ui/tokens';

import { segmentText, type TextSegment } from '../queryTerms';

type HighlightedTextProps = Pick<ComponentProps<typeof Text>, 'variant' | 'color'> & { segments: TextSegment[] };

function HighlightedText({ segments, ...textProps }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text {...textProps} key={index} testID="search-match" style={styles.match}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function ArticleResultRow({ article, patterns }: { article: WikiArticle; patterns: RegExp[] }): ReactNode {
  const { images } = useContent();
  const { id, title, summary, imageRefs } = article;
  return (
    <ThumbnailRow label={`${title}, ${summary}`} svg={images[imageRefs[0]]} onPress={() => openArticle(id)}>
      <HighlightedText variant="bodyStrong" segments={segmentText(title, patterns)} />
      <HighlightedText variant="secondary" color="textSecondary" segments={segmentText(summary, patterns)} />
    </ThumbnailRow>
  );
}

type QuestionResultRowProps = { question: Question; level: number; patterns: RegExp[] };

/** Shows the description of the figure only if the query matches it. */
export function QuestionResultRow({ question, level, patterns }: QuestionResultRowProps): ReactNode {
  const descriptionSegments = segmentText(question.imageDescription ?? '', patterns);
  return (
    <QuestionRow question={question} level={level}>
      <HighlightedText variant="answer" segments={segmentText(question.text, patterns)} />
      {descriptionSegments.some((segment) => segment.isMatch) && (
        <HighlightedText variant="secondary" color="textSecondary" segments={descriptionSegments} />
      )}
    </QuestionRow>
  );
}

const useStyles = defineStyles((colors) => ({
  match: { fontFamily: fontFamily.semiBold, color: colors.highlight, backgroundColor: colors.highlightContainer },
}));
