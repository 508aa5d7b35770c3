import type { ContentBundle } from '@/content/schema';

import type { LegalDocument } from './legalDocument';

const WORDING_BY_EDITION: Record<ContentBundle['edition'], string> = {
  official: 'Fragen und Antworten zeigen wir im amtlichen Wortlaut.',
  training:
    'Du nutzt die Übungsfassung: Jede Frage prüft denselben Stoff wie die amtliche Frage mit dieser Nummer, ist aber eigens formuliert. In der Prüfung ist der Wortlaut ein anderer.',
};

const MIT_LIBRARIES = [
  'React und React Native (Meta Platforms)',
  'Expo (650 Industries)',
  'Gesture Handler, Reanimated, Screens und Worklets (Software Mansion)',
  'Async Storage, NetInfo, Safe Area Context, SVG und Markdown Display für React Native',
  'three.js und React Three Fiber',
  'date-fns, es-toolkit, markdown-it, MiniSearch, pure-rand, Valtio und Zod',
];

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
      {
        heading: 'Schrift und Symbole',
        paragraphs: ['Inter: © The Inter Project Authors, SIL Open Font License 1.1', 'Ionicons: © Ionic, MIT-Lizenz'],
      },
      { heading: 'Software unter MIT-Lizenz', paragraphs: MIT_LIBRARIES },
    ],
  };
}
