import { range } from "es-toolkit";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { SPORTS } from "@chalkline/core/games/sports";

import { useFeedFixture } from "../../../test/support/feedFixture";
import { runTransaction } from "../../platform/database/transaction";
import { lockAllTeams, lockTeams } from "../../catalog/teams/teamLocks";

const feed = useFeedFixture();

/** Locks `teamId` while another transaction holds the locks of `takeLocks`. Rejects if it waits. */
function lockTeamConcurrently(takeLocks, teamId) {
  const { context } = feed.server;
  return runTransaction(context, async (holder) => {
    await takeLocks(holder);
    await runTransaction(context, async (contender) => {
      await sql`set local lock_timeout = 50`.execute(contender.database);
      await lockTeams(contender, [teamId]);
    });
  });
}

function lockBaseballTeams(transaction) {
  return lockTeams(
    transaction,
    range(5000).map((index) => `baseball-${index}`),
  );
}

test("a locked team blocks another writer", async () => {
  await expect(lockTeamConcurrently(lockBaseballTeams, "baseball-1")).rejects.toThrow(
    "lock timeout",
  );
});

test("locking one sport's teams does not block the other sport", async () => {
  await expect(lockTeamConcurrently(lockBaseballTeams, "softball-lsu")).resolves.toBeUndefined();
});

test.each(SPORTS)("locking all teams blocks a %s team", async (sport) => {
  await expect(lockTeamConcurrently(lockAllTeams, `${sport}-lsu`)).rejects.toThrow("lock timeout");
});
