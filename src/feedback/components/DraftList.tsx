import type { ReactNode } from 'react';

import { SectionTitle } from '@/ui/ListGroup';

import { useFeedbackDrafts } from '../hooks/useFeedbackDrafts';
import { DraftCard } from './DraftCard';

/** Submitted messages, newest first. */
export function DraftList({ onEdit }: { onEdit: (draftId: string) => void }): ReactNode {
  const drafts = useFeedbackDrafts();
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionTitle>Deine Nachrichten</SectionTitle>
      {[...drafts].reverse().map((draft) => (
        <DraftCard key={draft.id} draft={draft} onEdit={onEdit} />
      ))}
    </>
  );
}
