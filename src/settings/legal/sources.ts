import type { ContentBundle } from '@/content/schema';

import type { LegalDocument } from './legalDocument';

const WORDING_BY_EDITION: Record<ContentBundle['edition'], string> = {
  official: 'Fragen und Antworten zeigen wir im amtlichen Wortlaut.',
  training:
    'Du nutzt die Übungsfassung: Jede Frage prüft denselben Stoff wie die amtliche Frage mit dieser Nummer, ist aber eigens formuliert. In der Prüfung ist der Wortlaut ein anderer.',
};

export function getSources(edition: ContentBundle['edition']): LegalDocument {
  return {
    title: 'Quellen und Lizenzen',
    sections: [
      {
        heading: 'Fragenkatalog',
        paragraphs: [
          'Grundlage sind der Fragenkatalog See (Stand 01.08.2023) und die Verteilung der Fragen auf die Bögen, veröffentlicht von der Wasserstraßen- und Schifffahrtsverwaltung des Bundes auf www.elwis.de.',
          WORDING_BY_EDITION[edition],
          'Erklärungen, Wiki, Zeichnungen und die Übungskarte sind für Seeklar entstanden und nicht amtlich.',
        ],
      },
    ],
  };
}
