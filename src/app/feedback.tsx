import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FeedbackScreen } from '@/feedback/components/FeedbackScreen';

export default function FeedbackRoute(): ReactNode {
  const { questionId } = useLocalSearchParams<{ questionId?: string }>();
  return <FeedbackScreen requestedQuestionId={questionId} />;
}
