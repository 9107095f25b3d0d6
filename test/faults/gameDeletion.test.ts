import pg from "pg";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { useAdminFixture } from "../support/adminFixture";
import { countUnfinishedJobs, FIFTH_INNING } from "../support/alerts";
import { buildPlay, useFeedFixture } from "../support/feedFixture";
import { buildFinalSnapshot } from "../support/recaps";
import { waitUntilBlocking } from "../support/tableLocks";

const TODAY = new Date().toISOString().slice(0, 10);

const feed = useFeedFixture();
const admin = useAdminFixture(feed);
let client;

beforeEach(async () => {
  client = new pg.Client(feed.server.databaseUrl);
  await client.connect();
  return () => client.end();
});

/** Counts the sessions that wait for an advisory lock which another session holds in shared mode. */
async function countWaitingWriters() {
  const { rowCount } = await client.query(`
    select distinct waiter.pid
    from pg_locks waiter
    join pg_locks holder using (locktype, database, classid, objid)
    join pg_database on pg_database.oid = database and datname = current_database()
    where locktype = 'advisory' and not waiter.granted and waiter.mode = 'ExclusiveLock'
      and holder.granted and holder.mode = 'ShareLock'
  `);
  return rowCount;
}

test.each([
  ["recap", "recaps", buildFinalSnapshot()],
  ["alert", "announced_events", { date: TODAY, inning: 1, homeRuns: 0, awayRuns: 0 }],
  ["scorebook", "counted_lines", { ...FIFTH_INNING, plays: [buildPlay(1)] }],
])("voiding a game waits for its running %s job", async (_name, table, snapshot) => {
  const logError = vi.spyOn(feed.server.context.logger, "error");
  onTestFinished(() => logError.mockRestore());
  await client.query(`begin; lock table ${table} in share mode`);
  const result = await feed.postGame(snapshot);
  await waitUntilBlocking(client);

  const voiding = admin.voidGame(result);
  await expect.poll(countWaitingWriters).toBe(1);
  await client.query("rollback");

  expect((await voiding).status).toBeLessThan(300);
  for (const queueName of ["live-recaps", "game-events"]) {
    await expect.poll(() => countUnfinishedJobs(feed.server, queueName)).toBe(0);
  }
  expect(logError).not.toHaveBeenCalled();
});
