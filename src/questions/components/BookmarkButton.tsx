import type { ReactNode } from 'react';

import { getCard } from '@/progress/cardBox';
import { updateCardFlags, useProgress } from '@/progress/hooks/useProgress';
import { IconButton } from '@/ui/IconButton';

export function BookmarkButton({ questionId }: { questionId: string }): ReactNode {
  const { bookmarked } = getCard(useProgress().cards, questionId);
  return (
    <IconButton
      icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
      color={bookmarked ? 'primary' : 'text'}
      label={bookmarked ? 'Nicht mehr merken' : 'Frage merken'}
      onPress={() => updateCardFlags(questionId, { bookmarked: !bookmarked })}
    />
  );
}
