import pg from 'pg';
import { loadEnvironment } from '../src/config.ts';
import { createConnectionError } from '../src/db/connection.ts';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';

/** Returns the URL of `databaseName` on the server of `DATABASE_URL`, whose own database is unused. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(loadEnvironment().DATABASE_URL ?? DEFAULT_SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function queryServer(sql: string, values?: string[]): Promise<pg.QueryResult> {
  const connectionString = getDatabaseUrl('postgres');
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: Error) => {
    throw createConnectionError(connectionString, error);
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount) return;
  await queryServer(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}

export async function listDatabaseNames(prefix: string): Promise<string[]> {
  const { rows } = await queryServer(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [prefix],
  );
  return rows.map(({ datname }) => datname);
}
