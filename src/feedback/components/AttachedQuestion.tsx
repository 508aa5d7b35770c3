import type { ReactNode } from 'react';

import { getQuestionNumber } from '@/content/content';
import { useContent } from '@/content/hooks/useContent';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

export function AttachedQuestion({ questionId }: { questionId: string }): ReactNode {
  const question = useContent().questionsById.get(questionId);
  if (!question) return null;
  return (
    <Card>
      <Row>
        <Icon name="attach" size={20} color="primary" />
        <Text variant="secondaryStrong" color="primary">
          Zu Frage {getQuestionNumber(question)}
        </Text>
      </Row>
      <Text variant="answer" numberOfLines={3}>
        {question.text}
      </Text>
    </Card>
  );
}
