import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ListsScreen } from '@/lists/components/ListsScreen';

export default function ListsRoute(): ReactNode {
  const { list } = useLocalSearchParams<{ list?: string }>();
  return <ListsScreen initialKind={list === 'wrong' ? 'wrong' : 'bookmarked'} />;
}
