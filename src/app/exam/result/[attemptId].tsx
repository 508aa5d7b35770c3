import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExamResultScreen } from '@/exam/components/ExamResultScreen';

export default function ExamResultRoute(): ReactNode {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  return <ExamResultScreen attemptId={attemptId} />;
}
