import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';

import { getQuestionNumber } from '@/content/content';
import { useContent } from '@/content/hooks/useContent';
import type { Question } from '@/content/schema';
import { formatLevel, LevelDot } from '@/progress/components/LevelDot';
import { useIsCompactLayout } from '@/ui/compactLayout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { ThumbnailRow } from '@/ui/ThumbnailRow';

type QuestionRowProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  question: Question;
  level: number;
  /** Takes the place of the question's text. */
  children?: ReactNode;
};

/** An answered question opens its review. A new one opens practice, where the free quota applies. */
export function getQuestionHref(questionId: string, level: number): Href {
  if (level === 0) return { pathname: '/practice', params: { ids: questionId } };
  return { pathname: '/question/[questionId]', params: { questionId } };
}

/** A question in a list, with its level and the thumbnail of its figure. */
export function QuestionRow({ question, level, children, ...accessibilityProps }: QuestionRowProps): ReactNode {
  const { images } = useContent();
  const isCompact = useIsCompactLayout();
  const { id, text, imageRef, imageDescription = '' } = question;
  const title = `Frage ${getQuestionNumber(question)}`;
  return (
    <ThumbnailRow
      {...accessibilityProps}
      label={`${title}, ${formatLevel(level)}: ${text} ${imageDescription}`.trimEnd()}
      svg={imageRef && images[imageRef]}
      onPress={() => router.navigate(getQuestionHref(id, level))}
    >
      <Row>
        <LevelDot level={level} />
        <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.caption}>
          {`${title} · ${formatLevel(level)}`}
        </Text>
      </Row>
      {children ?? (
        <Text variant="answer" numberOfLines={isCompact ? 5 : 3}>
          {text}
        </Text>
      )}
    </ThumbnailRow>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
