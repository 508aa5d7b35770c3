import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { Logger as QueueLogger, run, runMigrations, type RunnerOptions, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import * as v from 'valibot';

import { uuidSchema } from '../../src/services/validation';
import { findUnmailedFeedback, markFeedbackMailed, SEND_MAIL_TASK } from './feedbackRepository';
import type { SendFeedbackMail } from './mailer';

interface MailWorkerOptions {
  pool: Pool;
  sendMail: SendFeedbackMail;
  logger: Logger;
}

interface MailWorker {
  /** Resolves after the running jobs have finished. */
  stop(): Promise<void>;
}

const UNLOCK_INTERVAL_MS = 15_000;
const CONCURRENT_JOBS = 4;
const RESTART_DELAY_MS = 2_000;
const QUEUE_LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

const mailJobSchema = v.object({ id: uuidSchema });

/** Resolves once the queue's tables exist. */
export async function startMailWorker(options: MailWorkerOptions): Promise<MailWorker> {
  const { pool, logger } = options;
  const runnerOptions: RunnerOptions = {
    pgPool: pool,
    taskList: createTaskList(options),
    parsedCronItems: [],
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    logger: new QueueLogger(() => (level, message) => logger[QUEUE_LOG_LEVELS[level]](message)),
  };
  await runMigrations(runnerOptions);
  await unlockStaleJobs(options);
  // A timer, because the queue's cron backs off for minutes after a database outage and then blocks `stop`.
  const unlockTimer = setInterval(() => void unlockStaleJobs(options), UNLOCK_INTERVAL_MS);

  const controller = new AbortController();
  const supervision = superviseRunner(runnerOptions, controller.signal, logger);
  return {
    async stop() {
      clearInterval(unlockTimer);
      controller.abort();
      await supervision;
    },
  };
}

function createTaskList({ pool, sendMail, logger }: MailWorkerOptions): TaskList {
  return {
    [SEND_MAIL_TASK]: async (payload) => {
      const { id } = v.parse(mailJobSchema, payload);
      const feedback = await findUnmailedFeedback(pool, id);
      if (!feedback) return;
      // Any error is retried, SMTP 5xx too: sender and recipient are fixed, so it signals a configuration to repair.
      await sendMail(feedback);
      await markFeedbackMailed(pool, id);
      logger.info({ feedbackId: id }, 'Feedback mailed');
    },
  };
}

/** The queue keeps the locks of a killed process for 4 hours. This releases them after a minute. */
async function unlockStaleJobs({ pool, logger }: MailWorkerOptions): Promise<void> {
  try {
    await pool.query(`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '1 minute'
      ))`);
  } catch (error) {
    logger.warn({ err: error }, 'Unlocking stale jobs failed');
  }
}

/**
 * Restarts the runner after it exits or a poll fails, until `signal` aborts. graphile-worker caches a failed first poll
 * by options object and would repeat that error forever, so each start gets a new object.
 */
async function superviseRunner(runnerOptions: RunnerOptions, signal: AbortSignal, logger: Logger): Promise<void> {
  const abortEvent = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const events = new EventEmitter();
      const pollFailure = once(events, 'worker:getJob:error').then(([{ error }]) =>
        logger.warn({ err: error }, 'Polling the mail queue failed'),
      );
      const runner = await run({ ...runnerOptions, events });
      await Promise.race([runner.promise, pollFailure, abortEvent]);
      await runner.stop();
      if (signal.aborted) return;
    } catch (error) {
      logger.error({ err: error }, 'Mail queue runner failed');
    }
    await delay(RESTART_DELAY_MS);
  }
}
