import type { ComponentProps, ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import type { Question, WikiArticle } from '@/content/schema';
import { QuestionRow } from '@/questions/components/QuestionRow';
import { openArticle } from '@/questions/questionLinks';
import { useIsCompactLayout } from '@/ui/compactLayout';
import { hyphenateSegments } from '@/ui/hyphenation';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { ThumbnailRow } from '@/ui/ThumbnailRow';
import { fontFamily } from '@/ui/tokens';

import { findBestPassage } from '../articlePassages';
import { segmentText, type TextSegment } from '../queryTerms';

type HighlightedTextProps = Pick<ComponentProps<typeof Text>, 'variant' | 'color'> & { segments: TextSegment[] };

function HighlightedText({ segments, ...textProps }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  // Text would hyphenate the matched and the unmatched part of a word as two words.
  const displayedSegments = useIsCompactLayout() ? hyphenateSegments(segments) : segments;
  return (
    <Text {...textProps}>
      {displayedSegments.map(({ text, isMatch }, index) =>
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

type ArticleResultRowProps = { article: WikiArticle; patterns: RegExp[]; isBodyMatch: boolean };

/** A body match shows the matching passage in place of the summary. */
export function ArticleResultRow({ article, patterns, isBodyMatch }: ArticleResultRowProps): ReactNode {
  const { images } = useContent();
  const { id, title, summary, imageRefs } = article;
  const detail = isBodyMatch ? findBestPassage(article, patterns) : summary;
  return (
    <ThumbnailRow label={`${title}, ${detail}`} svg={images[imageRefs[0]]} onPress={() => openArticle(id)}>
      <HighlightedText variant="bodyStrong" segments={segmentText(title, patterns)} />
      <HighlightedText variant="secondary" color="textSecondary" segments={segmentText(detail, patterns)} />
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
