import { FREE_QUESTIONS_PER_DAY, FREE_SHEET_NUMBER } from '@/premium/access';
import { getStorePhrases } from '@/premium/storePhrases';
import type { Operator } from '@/services/services';

import type { LegalDocument } from './legalDocument';

export function getTermsOfUse(operator: Operator): LegalDocument {
  const { account, company, inStore } = getStorePhrases();
  return {
    title: 'Nutzungs\u00ADbedingungen',
    sections: [
      {
        heading: 'Was Seeklar ist',
        paragraphs: [
          `Seeklar hilft dir, für die Theorieprüfung zum SBF See zu lernen. Anbieter ist ${operator.name}. Du darfst die App für deine eigene Vorbereitung nutzen.`,
          'Die App ersetzt weder Ausbildung noch amtliche Vorschriften und ist nicht zur Navigation geeignet. Dass du die Prüfung bestehst, können wir nicht zusagen.',
        ],
      },
      {
        heading: 'Gratis und Premium',
        paragraphs: [
          `Gratis beantwortest du ${FREE_QUESTIONS_PER_DAY} Übungsfragen am Tag, schreibst Bogen ${FREE_SHEET_NUMBER} und liest das Wiki. Premium hebt das Tageslimit auf, öffnet alle Bögen und die Suche und entfernt die Eigenwerbung.`,
        ],
      },
      {
        heading: 'Laufzeit und Kündigung',
        paragraphs: [
          `Premium ist ein Monatsabo. Den Preis siehst du vor dem Kauf, abgerechnet wird über dein ${account}.`,
          `Das Abo verlängert sich um je einen Monat, wenn du nicht spätestens 24 Stunden vor Ablauf ${inStore} kündigst. „Abo verwalten“ in den Einstellungen führt dich dorthin. Den bezahlten Monat nutzt du zu Ende. Die App zu löschen, beendet das Abo nicht.`,
        ],
      },
      {
        heading: 'Widerruf und Erstattung',
        paragraphs: [`Widerruf und Erstattung laufen über ${company}. Deine gesetzlichen Rechte bleiben unberührt.`],
      },
      { heading: 'Fragen', paragraphs: [`Schreib uns an ${operator.email}.`] },
    ],
  };
}
