import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

// Debian's and Ubuntu's servers let a local user in without a password only through this socket.
const SOCKET_DIR = '/var/run/postgresql';

function localServerUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const socket = existsSync(`${SOCKET_DIR}/.s.PGSQL.5432`) ? `?host=${SOCKET_DIR}` : '';
  return `postgres://${user}@localhost/postgres${socket}`;
}

const serverUrl = process.env.DATABASE_URL || localServerUrl();

/** The address of a database of our own on the developer's PostgreSQL server. */
export function databaseUrl(name: string): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

async function onServer<Row extends object>(statement: string): Promise<Row[]> {
  const client = new pg.Client({ connectionString: serverUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return (await client.query<Row>(statement)).rows;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `PostgreSQL cannot be used (${message || code}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST/postgres for a role with CREATEDB.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

export const listDatabases = async (): Promise<string[]> =>
  (await onServer<{ name: string }>('SELECT datname AS name FROM pg_database')).map(
    ({ name }) => name,
  );

export async function createDatabase(name: string, template = 'template0'): Promise<string> {
  await onServer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)} ENCODING 'UTF8'`,
  );
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await onServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}

export async function renameDatabase(name: string, newName: string): Promise<void> {
  await onServer(
    `ALTER DATABASE ${pg.escapeIdentifier(name)} RENAME TO ${pg.escapeIdentifier(newName)}`,
  );
}
