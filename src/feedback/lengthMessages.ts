import {
  getFeedbackLength,
  getFeedbackLengthError,
  MAX_FEEDBACK_LENGTH,
  MIN_FEEDBACK_LENGTH,
} from '@/services/backendContract';

function formatNumber(value: number): string {
  return value.toLocaleString('de-DE');
}

export function formatLengthCounter(text: string): string {
  return `${formatNumber(getFeedbackLength(text))} von ${formatNumber(MAX_FEEDBACK_LENGTH)} Zeichen`;
}

export function formatLengthError(text: string): string | undefined {
  switch (getFeedbackLengthError(text)) {
    case 'tooShort':
      return `Schreib bitte mindestens ${MIN_FEEDBACK_LENGTH} Zeichen.`;
    case 'tooLong':
      return `Kürze deinen Text bitte um ${formatNumber(getFeedbackLength(text) - MAX_FEEDBACK_LENGTH)} Zeichen.`;
    case undefined:
      return undefined;
  }
}
