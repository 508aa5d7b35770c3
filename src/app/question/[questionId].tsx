import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QuestionReviewScreen } from '@/lists/components/QuestionReviewScreen';

export default function QuestionRoute(): ReactNode {
  const { questionId } = useLocalSearchParams<{ questionId: string }>();
  return <QuestionReviewScreen questionId={questionId} />;
}
