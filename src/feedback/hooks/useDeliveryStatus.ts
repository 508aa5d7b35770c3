import { useIsOnline } from '@/services/connectivity';
import type { IconName } from '@/ui/Icon';
import type { Tone } from '@/ui/tokens';

import { useIsFlushing } from '../delivery';
import type { FeedbackDraft } from '../drafts';

type DeliveryStatus = {
  icon: IconName;
  tone: Tone;
  /** For the list of messages. */
  label: string;
  /** For the confirmation after submitting. */
  title: string;
  message: string;
};

const DELIVERY_STATUSES = {
  sending: {
    icon: 'paper-plane',
    tone: 'primary',
    label: 'Wird gesendet',
    title: 'Dein Feedback ist unterwegs',
    message: 'Du musst nicht warten und kannst schon weiterlernen.',
  },
  offline: {
    icon: 'cloud-offline',
    tone: 'highlight',
    label: 'Wartet auf Verbindung',
    title: 'Feedback gespeichert',
    message: 'Keine Verbindung. Wir senden dein Feedback, sobald du wieder online bist.',
  },
  unreachable: {
    icon: 'time',
    tone: 'highlight',
    label: 'Noch nicht gesendet',
    title: 'Feedback gespeichert',
    message:
      'Unser Server ist gerade nicht erreichbar. Wir versuchen es wieder, wenn du die App das nächste Mal öffnest.',
  },
  sent: {
    icon: 'checkmark-circle',
    tone: 'correct',
    label: 'Gesendet',
    title: 'Danke für dein Feedback!',
    message: 'Deine Nachricht ist bei uns angekommen.',
  },
  failed: {
    icon: 'alert-circle',
    tone: 'incorrect',
    label: 'Nicht angenommen',
    title: 'Das hat nicht geklappt',
    message: 'Deine Nachricht wurde nicht angenommen. Du kannst sie bearbeiten und noch einmal senden.',
  },
} satisfies Record<string, DeliveryStatus>;

type DeliveryState = keyof typeof DELIVERY_STATUSES;

function getDeliveryState({ status }: FeedbackDraft, isOnline: boolean, isFlushing: boolean): DeliveryState {
  if (status !== 'queued') return status;
  if (!isOnline) return 'offline';
  return isFlushing ? 'sending' : 'unreachable';
}

export function useDeliveryStatus(draft: FeedbackDraft): DeliveryStatus & { state: DeliveryState } {
  const state = getDeliveryState(draft, useIsOnline(), useIsFlushing());
  return { state, ...DELIVERY_STATUSES[state] };
}
