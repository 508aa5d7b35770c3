import { createHttpBackend } from '@/services/backend';
import type { FeedbackMessage } from '@/services/backendContract';

import { createFeedbackMessage } from './support/fixtures';
import { postJson, waitUntil } from './support/http';
import type { ServerProcess } from './support/serverProcess';
import { createTestEnvironment, type TestEnvironment } from './support/testEnvironment';

const FEEDBACK_ID = '7b0c1f0e-5d3a-4c58-9a51-2f6f1d1c8e42';
const MESSAGE_ID = `<feedback-${FEEDBACK_ID}@seeklar.test>`;

let environment: TestEnvironment;
let server: ServerProcess;

beforeEach(async () => {
  environment = await createTestEnvironment();
  server = await environment.startServer();
});

afterEach(() => environment.dispose());

async function sendFeedback(overrides: Partial<FeedbackMessage> = {}): Promise<void> {
  await createHttpBackend(server.url).sendFeedback(createFeedbackMessage({ id: FEEDBACK_ID, ...overrides }));
}

function waitUntilQueueIsEmpty(): Promise<void> {
  const mailJobs = `graphile_worker.jobs where task_identifier = 'send_feedback_mail'`;
  return waitUntil(async () => (await environment.database.countRows(mailJobs)) === 0);
}

function waitUntilAttemptFailed(): Promise<void> {
  return waitUntil(
    async () => (await environment.database.countRows("graphile_worker.jobs where last_error <> ''")) > 0,
  );
}

it('mails the category, the question id and the text to FEEDBACK_TO', async () => {
  await sendFeedback({ category: 'questionError', questionId: 'S-142', text: 'Die Tonne müsste grün sein.' });
  await waitUntilQueueIsEmpty();

  expect(environment.smtp.acceptedMails).toMatchObject([
    {
      from: { address: 'app@seeklar.test' },
      to: [{ address: 'team@seeklar.test' }],
      subject: 'Seeklar-Feedback: Fehler in Frage (S-142)',
      messageId: MESSAGE_ID,
      text: `Geschrieben: 2026-05-04T08:30:00.000Z\nID: ${FEEDBACK_ID}\n\nDie Tonne müsste grün sein.\n`,
    },
  ]);
});

it('keeps markup and header lines of the text in the plain body', async () => {
  await sendFeedback({ text: 'Hallo\nBcc: kopie@seeklar.test\n.\n<b>kopie</b>' });
  await waitUntilQueueIsEmpty();

  const [mail] = environment.smtp.acceptedMails;
  expect(mail.text).toContain('Hallo\nBcc: kopie@seeklar.test\n.\n<b>kopie</b>');
  expect(mail.html).toBeUndefined();
  expect(JSON.stringify(mail.headers)).not.toContain('kopie');
});

it('sends one mail for an id that two instances receive concurrently', async () => {
  const secondServer = await environment.startServer();
  const message = createFeedbackMessage();

  await Promise.all(
    [server, secondServer, server, secondServer].map(({ url }) => postJson(`${url}/feedback`, message)),
  );
  await waitUntilQueueIsEmpty();

  expect(environment.smtp.acceptedMails).toHaveLength(1);
});

it('stores no row if the mail job cannot be enqueued', async () => {
  await environment.database.queryRows('alter function graphile_worker.add_job rename to disabled_add_job');

  const response = await postJson(`${server.url}/feedback`, createFeedbackMessage());

  expect(response.status).toBe(503);
  expect(await environment.database.countRows('feedback')).toBe(0);
});

it('retries a rejected mail with the same Message-ID', async () => {
  environment.smtp.mode = 'reject';
  await sendFeedback();
  await waitUntilAttemptFailed();

  environment.smtp.mode = 'accept';
  await waitUntilQueueIsEmpty();

  expect(environment.smtp.attempts[0].messageId).toBe(MESSAGE_ID);
  expect(environment.smtp.acceptedMails).toMatchObject([{ messageId: MESSAGE_ID }]);
});

it('delivers the mail after an SMTP outage and a restart', async () => {
  await environment.smtp.stop();
  await sendFeedback();
  await waitUntilAttemptFailed();
  await server.stop('SIGTERM');

  await environment.smtp.restart();
  await environment.startServer();
  await waitUntilQueueIsEmpty();

  expect(environment.smtp.acceptedMails).toMatchObject([{ messageId: MESSAGE_ID }]);
});

it('delivers the mail whose job was running when the process was killed', async () => {
  environment.smtp.mode = 'stall';
  await sendFeedback();
  await waitUntil(() => environment.smtp.attempts.length === 1);
  await server.stop('SIGKILL');
  await environment.database.queryRows(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '61 s'`,
  );

  environment.smtp.mode = 'accept';
  await environment.startServer();
  await waitUntilQueueIsEmpty();

  expect(environment.smtp.acceptedMails).toMatchObject([{ messageId: MESSAGE_ID }]);
});

it('delivers mail after the database failed during the first poll', async () => {
  const { database } = environment;
  await server.stop('SIGTERM');
  // The first poll registers the task in this table.
  await database.queryRows('alter table graphile_worker._private_tasks add constraint fault check (false) not valid');
  server = await environment.startServer();
  await waitUntil(() => server.logLines.some((line) => line.includes('violates check constraint')));
  await database.queryRows('alter table graphile_worker._private_tasks drop constraint fault');

  await sendFeedback();
  await waitUntilQueueIsEmpty();

  expect(environment.smtp.acceptedMails).toMatchObject([{ messageId: MESSAGE_ID }]);
});

it('delivers mail again after a database outage', async () => {
  await environment.database.beginOutage();
  await waitUntil(() => server.logLines.some((line) => line.includes('not currently accepting connections')));
  await environment.database.endOutage();

  await sendFeedback();
  await waitUntilQueueIsEmpty();

  expect(environment.smtp.acceptedMails).toMatchObject([{ messageId: MESSAGE_ID }]);
});
