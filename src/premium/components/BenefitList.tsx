import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

export function BenefitList(): ReactNode {
  const { questions, sheets } = useContent();
  return (
    <ListGroup>
      <ListRow icon="infinite" title={`${questions.length} Fragen ohne Tageslimit`} />
      <ListRow icon="stopwatch" title={`Alle ${sheets.length} Prüfungsbögen`} />
      <ListRow icon="search" title="Suche in Fragen und Wiki" />
      <ListRow icon="eye-off" title="Keine Werbung" />
    </ListGroup>
  );
}
