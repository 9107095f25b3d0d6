import { vi } from "vitest";

/** Resolves once another session waits for a lock that the pg `client` holds. */
export async function waitUntilBlocking(client) {
  const statement =
    "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))";
  await vi.waitUntil(async () => (await client.query(statement)).rowCount > 0, {
    timeout: 40_000,
    interval: 100,
  });
}
