import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PracticeScreen } from '@/practice/components/PracticeScreen';
import { parsePracticeSource } from '@/practice/practiceSource';
import { sortRecommendedQuestions } from '@/readiness/hooks/useReadiness';

export default function PracticeRoute(): ReactNode {
  const source = parsePracticeSource(useLocalSearchParams());
  // A link with other parameters starts a new session.
  return <PracticeScreen key={JSON.stringify(source)} source={source} sortRecommended={sortRecommendedQuestions} />;
}
