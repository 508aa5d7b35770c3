import type { Pool } from 'pg';

import type { FeedbackCategory, FeedbackMessage } from '../../src/services/backendContract';

export interface FeedbackRepository {
  /** Resolves after the commit: to true for a new `id`, to false for a stored one, whose row stays unchanged. */
  insertFeedback(message: FeedbackMessage): Promise<boolean>;
  checkConnection(): Promise<void>;
}

export interface StoredFeedback {
  id: string;
  category: FeedbackCategory;
  text: string;
  questionId: string | null;
  createdAt: Date;
  receivedAt: Date;
}

export const SEND_MAIL_TASK = 'send_feedback_mail';

// The largest value of the queue's smallint column: the backoff is capped at 6 hours, so retries last for years.
const MAX_MAIL_ATTEMPTS = 32_767;

// One statement is one transaction, so the row and its job are committed together or not at all.
// A concurrent insert of the same id waits for that commit and then does nothing.
const INSERT_FEEDBACK_SQL = `
  with inserted as (
    insert into feedback (id, category, text, question_id, created_at)
    values ($1, $2, $3, $4, $5)
    on conflict (id) do nothing
    returning id
  )
  select graphile_worker.add_job('${SEND_MAIL_TASK}', json_build_object('id', id), max_attempts => ${MAX_MAIL_ATTEMPTS})
  from inserted`;

export function createFeedbackRepository(pool: Pool): FeedbackRepository {
  return {
    async insertFeedback({ id, category, text, questionId, createdAt }) {
      const { rowCount } = await pool.query(INSERT_FEEDBACK_SQL, [id, category, text, questionId, new Date(createdAt)]);
      return rowCount === 1;
    },
    async checkConnection() {
      await pool.query('select 1');
    },
  };
}

export async function findUnmailedFeedback(pool: Pool, id: string): Promise<StoredFeedback | undefined> {
  const { rows } = await pool.query<StoredFeedback>(
    `select id, category, text, question_id as "questionId", created_at as "createdAt", received_at as "receivedAt"
     from feedback where id = $1 and mailed_at is null`,
    [id],
  );
  return rows[0];
}

export async function markFeedbackMailed(pool: Pool, id: string): Promise<void> {
  await pool.query('update feedback set mailed_at = now() where id = $1', [id]);
}
