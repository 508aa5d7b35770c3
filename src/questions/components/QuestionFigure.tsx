import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import type { Question } from '@/content/schema';
import { Figure } from '@/ui/Figure';

export function QuestionFigure({ question }: { question: Question }): ReactNode {
  const { images } = useContent();
  if (question.imageRef === undefined) return null;
  return <Figure svg={images[question.imageRef]} description={question.imageDescription ?? question.text} />;
}
