import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import { openPool } from "../../server/platform/database/pool";

/** Linux packages accept the system user on this socket, but ask for a password over TCP. */
const LINUX_SOCKET_DIRECTORY = "/var/run/postgresql";

export function getServerUrl(): string {
  const host = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? LINUX_SOCKET_DIRECTORY
    : "localhost";
  const parameters = new URLSearchParams({ host, user: userInfo().username });
  return process.env.DATABASE_URL || `postgres://localhost/postgres?${parameters.toString()}`;
}

/** Returns the URL of the database `name` on the server at DATABASE_URL, or on the local server. */
export function buildDatabaseUrl(name: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs a server-level statement, such as CREATE DATABASE. */
export async function executeOnServer(statement: string): Promise<unknown[]> {
  const pool = await openPool(getServerUrl(), console);
  try {
    return (await pool.query<object>(statement)).rows;
  } finally {
    await pool.end();
  }
}
