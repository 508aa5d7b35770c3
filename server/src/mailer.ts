import { createTransport } from 'nodemailer';

import { FEEDBACK_CATEGORY_LABELS } from '../../src/feedback/categoryLabels';
import type { Config } from './config';
import type { StoredFeedback } from './feedbackRepository';

export type SendFeedbackMail = (feedback: StoredFeedback) => Promise<void>;

const SMTP_TIMEOUT_MS = 15_000;

export function createMailSender({ SMTP_URL, FEEDBACK_FROM, FEEDBACK_TO }: Config): SendFeedbackMail {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const [, senderDomain] = FEEDBACK_FROM.split('@');

  return async (feedback) => {
    await transport.sendMail({
      from: FEEDBACK_FROM,
      to: FEEDBACK_TO,
      // The same on every attempt, so a mailbox can discard the duplicate that a crash after sending causes.
      messageId: `<feedback-${feedback.id}@${senderDomain}>`,
      date: feedback.receivedAt,
      subject: formatSubject(feedback),
      text: formatBody(feedback),
      disableFileAccess: true,
      disableUrlAccess: true,
    });
  };
}

/** Uses only fields with a fixed format; `text` never reaches a header. */
function formatSubject({ category, questionId }: StoredFeedback): string {
  const subject = `Seeklar-Feedback: ${FEEDBACK_CATEGORY_LABELS[category]}`;
  return questionId ? `${subject} (${questionId})` : subject;
}

function formatBody({ id, text, createdAt }: StoredFeedback): string {
  return `Geschrieben: ${createdAt.toISOString()}\nID: ${id}\n\n${text}\n`;
}
