import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PartReviewScreen } from '@/chartwork/components/PartReviewScreen';

export default function PartReviewRoute(): ReactNode {
  const { partNumber } = useLocalSearchParams<{ partNumber: string }>();
  return <PartReviewScreen partNumber={Number(partNumber)} />;
}
