import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ArticleScreen } from '@/wiki/components/ArticleScreen';

export default function ArticleRoute(): ReactNode {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  return <ArticleScreen key={articleId} articleId={articleId} />;
}
