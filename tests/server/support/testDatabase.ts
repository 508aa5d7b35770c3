import { randomUUID } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

export interface TestDatabase {
  url: string;
  queryRows<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Counts the rows of `source`, which is a table with an optional where clause. */
  countRows(source: string): Promise<number>;
  /** Drops the connections to this database and refuses new ones. */
  beginOutage(): Promise<void>;
  endOutage(): Promise<void>;
  drop(): Promise<void>;
}

async function queryRows<Row extends QueryResultRow>(url: string, sql: string, values?: unknown[]): Promise<Row[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name on the PostgreSQL server at TEST_DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const adminUrl = process.env.TEST_DATABASE_URL;
  if (!adminUrl) throw new Error('TEST_DATABASE_URL is missing, expected the URL of a role with CREATEDB');

  const name = `seeklar_test_${randomUUID().replaceAll('-', '')}`;
  await queryRows(adminUrl, `create database ${name} template template0 encoding 'UTF8'`);
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href;

  return {
    url,
    queryRows: (sql, values) => queryRows(url, sql, values),
    async countRows(source) {
      const [row] = await queryRows<{ count: number }>(url, `select count(*)::int from ${source}`);
      return row.count;
    },
    async beginOutage() {
      await queryRows(adminUrl, `alter database ${name} allow_connections false`);
      await queryRows(
        adminUrl,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
      );
    },
    async endOutage() {
      await queryRows(adminUrl, `alter database ${name} allow_connections true`);
    },
    async drop() {
      await queryRows(adminUrl, `drop database ${name} with (force)`);
    },
  };
}
