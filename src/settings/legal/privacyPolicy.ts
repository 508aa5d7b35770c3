import { getStorePhrases } from '@/premium/storePhrases';
import type { Operator } from '@/services/services';

import { formatPostalAddress, type LegalDocument } from './legalDocument';

/** Describes the requests in services/backend.ts, what the server stores, and the store calls. Change them together. */
export function getPrivacyPolicy(operator: Operator): LegalDocument {
  const { company, inStore } = getStorePhrases();
  return {
    title: 'Datenschutz',
    sections: [
      {
        heading: 'Das Wichtigste',
        paragraphs: [
          'Seeklar kommt ohne Konto, Tracking und Werbenetzwerk aus. Die App spricht nur mit unserem Server und mit dem Store.',
        ],
      },
      {
        heading: 'Auf deinem Gerät',
        paragraphs: [
          'Lernstand, Prüfungsergebnisse, Merkliste, Einstellungen und der Status deines Abos liegen auf deinem Gerät. Wir erhalten sie nicht. Wenn du dein Gerät sicherst, sind sie Teil dieser Sicherung.',
          'Dein Gerät plant die Erinnerung selbst. Dafür wird nichts übertragen.',
        ],
      },
      {
        heading: 'Neue Inhalte',
        paragraphs: [
          'Beim Start und wenn du wieder online bist, fragt die App unseren Server nach neuen Inhalten und lädt sie. Wie bei jedem Abruf im Internet erreichen ihn dabei deine IP-Adresse und technische Angaben zu App und Betriebssystem. Wir speichern sie nicht.',
          'Grundlage ist unser berechtigtes Interesse, dir aktuelle Fragen zu zeigen (Art. 6 Abs. 1 Buchst. f DSGVO).',
        ],
      },
      {
        heading: 'Feedback',
        paragraphs: [
          'Sendest du Feedback, erhalten wir deinen Text, die Kategorie, den Zeitpunkt, eine zufällige Kennung der Nachricht und gegebenenfalls die Nummer der Frage. Wir speichern die Nachricht und leiten sie per E-Mail an unser Postfach weiter. Deine IP-Adresse bleibt nur vorübergehend im Arbeitsspeicher, um Massenanfragen zu bremsen.',
          'Wir behalten Feedback, solange wir es zur Verbesserung der App brauchen (Art. 6 Abs. 1 Buchst. f DSGVO). Wer du bist, erfahren wir nur, wenn du es hineinschreibst.',
        ],
      },
      {
        heading: 'Premium',
        paragraphs: [
          `Kauf und Zahlung wickelt ${company} nach eigenen Datenschutzregeln ab. Die App fragt ${inStore} den Preis ab und prüft dort regelmäßig, ob dein Abo aktiv ist (Art. 6 Abs. 1 Buchst. b DSGVO). An unseren Server geht davon nichts.`,
        ],
      },
      {
        heading: 'Deine Rechte',
        paragraphs: [
          'Du kannst Auskunft über deine Daten sowie ihre Berichtigung, Löschung und Übertragung verlangen. Du kannst ihre Verarbeitung einschränken lassen oder ihr widersprechen. Außerdem kannst du dich bei einer Datenschutzaufsichtsbehörde beschweren.',
        ],
      },
      { heading: 'Verantwortlich', paragraphs: [`${formatPostalAddress(operator)}\n${operator.email}`] },
    ],
  };
}
