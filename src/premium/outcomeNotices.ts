import type { IconName } from '@/ui/Icon';
import type { Tone } from '@/ui/tokens';

import type { StoreOutcome } from './storeActions';

export const OUTCOME_NOTICES: Record<StoreOutcome, { icon: IconName; tone: Tone; title: string; message: string }> = {
  premium: {
    icon: 'checkmark-circle',
    tone: 'correct',
    title: 'Abo bestätigt',
    message: 'Premium ist auf diesem Gerät freigeschaltet.',
  },
  pending: {
    icon: 'time',
    tone: 'highlight',
    title: 'Dein Kauf wartet auf Bestätigung',
    message: 'Sobald der Store die Zahlung bestätigt, schalten wir Premium frei.',
  },
  nothingToRestore: {
    icon: 'information-circle',
    tone: 'primary',
    title: 'Kein aktives Abo gefunden',
    message: 'Prüfe, ob du im Store mit dem Konto angemeldet bist, mit dem du gekauft hast.',
  },
  cancelled: {
    icon: 'information-circle',
    tone: 'primary',
    title: 'Abgebrochen',
    message: 'Es wurde nichts berechnet.',
  },
  unavailable: {
    icon: 'cloud-offline',
    tone: 'incorrect',
    title: 'Der Store ist nicht erreichbar',
    message: 'Prüfe deine Verbindung und ob Käufe auf deinem Gerät erlaubt sind.',
  },
  failed: {
    icon: 'alert-circle',
    tone: 'incorrect',
    title: 'Das hat nicht geklappt',
    message: 'Der Store meldet einen Fehler. Bitte versuch es noch einmal.',
  },
};
