import { writeFile } from 'node:fs/promises';

import { Client } from 'pg';

import { createFeedbackMessage, createMinimalBundle } from './support/fixtures';
import { postJson, waitUntil } from './support/http';
import { createTestEnvironment, type TestEnvironment } from './support/testEnvironment';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createTestEnvironment();
});

afterEach(() => environment.dispose());

describe('startup', () => {
  it('exits with the name of a missing variable', async () => {
    await expect(environment.startServer({ SMTP_URL: undefined })).rejects.toThrow(/code 1:\n.*SMTP_URL is missing/);
  });

  it('exits with the name of DATABASE_URL if the database refuses connections', async () => {
    await environment.database.beginOutage();

    await expect(environment.startServer()).rejects.toThrow('Cannot migrate the database at DATABASE_URL');
  });

  it('refuses an invalid bundle', async () => {
    await writeFile(environment.bundlePath, JSON.stringify(createMinimalBundle({ images: {} })));

    await expect(environment.startServer()).rejects.toThrow('Article wind: imageRef wind does not exist');
  });

  it('refuses the training edition in production', async () => {
    await expect(environment.startServer({ NODE_ENV: 'production' })).rejects.toThrow(/training.*expected.*official/);
  });

  it('serves the official edition in production', async () => {
    await writeFile(environment.bundlePath, JSON.stringify(createMinimalBundle({ edition: 'official' })));

    const { url } = await environment.startServer({ NODE_ENV: 'production' });

    expect(await (await fetch(`${url}/content/bundle`)).json()).toMatchObject({ edition: 'official' });
  });

  it('migrates an empty database from three instances at once', async () => {
    await Promise.all([environment.startServer(), environment.startServer(), environment.startServer()]);

    expect(await environment.database.countRows('migrations')).toBe(1);
  });
});

describe('database outage', () => {
  it('answers 503 on the feedback and health routes and still serves content', async () => {
    const { url } = await environment.startServer();

    await environment.database.beginOutage();

    expect((await postJson(`${url}/feedback`, createFeedbackMessage())).status).toBe(503);
    expect((await fetch(`${url}/health`)).status).toBe(503);
    expect((await fetch(`${url}/content/version`)).status).toBe(200);
  });
});

describe('logs', () => {
  it('are JSON lines without feedback text, even if a database error quotes the row', async () => {
    const server = await environment.startServer();
    const text = 'Vertrauliche Nachricht';
    await postJson(`${server.url}/feedback`, createFeedbackMessage({ text }));
    await environment.database.queryRows(`alter table feedback add check (category <> 'other')`);
    await postJson(`${server.url}/feedback`, createFeedbackMessage({ text, category: 'other' }));
    await server.stop('SIGTERM');

    const messages = server.logLines.map((line) => JSON.parse(line).msg);
    expect(messages).toEqual(expect.arrayContaining(['Feedback accepted', 'Database query failed']));
    expect(server.logLines.join('\n')).not.toContain('Vertraulich');
  });
});

describe('SIGTERM', () => {
  it('finishes a running request and exits with code 0', async () => {
    const server = await environment.startServer();
    const lockHolder = new Client(environment.database.url);
    await lockHolder.connect();
    await lockHolder.query('begin; lock table feedback');
    const response = postJson(`${server.url}/feedback`, createFeedbackMessage());
    const waitingLocks = `pg_locks where relation = 'feedback'::regclass and not granted`;
    await waitUntil(async () => (await environment.database.countRows(waitingLocks)) > 0);

    const exitCode = server.stop('SIGTERM');
    await waitUntil(() => server.logLines.some((line) => line.includes('Server stopping')));
    await lockHolder.end();

    expect((await response).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});
