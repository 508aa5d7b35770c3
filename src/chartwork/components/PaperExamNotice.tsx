import type { ReactNode } from 'react';

import { Notice } from '@/ui/Notice';

export function PaperExamNotice(): ReactNode {
  return (
    <Notice
      icon="triangle-outline"
      tone="highlight"
      title="Geprüft wird auf Papier"
      message="In der Prüfung arbeitest du mit zwei Dreiecken und Zirkel in einer gedruckten Karte. Übe diese Handgriffe zusätzlich."
    />
  );
}
