import { sql } from "kysely";
import { expect, test } from "vitest";

import { usePlayerPages } from "../../../test/support/playerPages";
import { lockRecalculation } from "../../catalog/seasons/recalculationLock";
import { runTransaction } from "../../platform/database/transaction";

const POLL_OPTIONS = { timeout: 30_000 };
const pages = usePlayerPages();

test("sums both pages' games on the kept page", async () => {
  expect((await pages.merge()).status).toBe(204);
  expect(await pages.getPage(pages.keptId)).toMatchObject({
    player: { name: "Samuel Doe" },
    seasons: [{ batting: { G: 2, AB: 8, H: 4 } }],
  });
});

test("waits for a running recalculation before it locks any player", async () => {
  const { context } = pages.server;
  const { merging } = await runTransaction(context, async (transaction) => {
    await lockRecalculation(transaction);
    const merging = pages.merge();
    const selectBlocked = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
    await expect
      .poll(async () => (await selectBlocked.execute(context.database)).rows, POLL_OPTIONS)
      .not.toEqual([]);
    const players = await transaction.database
      .selectFrom("players")
      .select("id")
      .forShare()
      .noWait()
      .execute();
    expect(players).toContainEqual({ id: pages.duplicateId });
    return { merging };
  });
  expect((await merging).status).toBe(204);
});

test("leads the duplicate's address to the kept page", async () => {
  await pages.getPage(pages.duplicateId);
  await pages.merge();
  expect((await pages.getPage(pages.duplicateId)).player.id).toBe(pages.keptId);
});

test("keeps the duplicate's address working after a second merge", async () => {
  const { playerId } = await pages.postBatters([["Sal Doe", "9"]]);
  await pages.merge();
  await pages.merge({ keptId: playerId, duplicateId: pages.keptId });
  expect((await pages.getPage(pages.duplicateId)).player.id).toBe(playerId);
});

test("gives the duplicate's spelling in later games to the kept page", async () => {
  await pages.merge();
  expect((await pages.postBatters([["Sammy Doe", "14"]])).playerId).toBe(pages.keptId);
});

test.each([
  ["the duplicate", ["duplicateId"]],
  ["both pages", ["duplicateId", "keptId"]],
])("leaves a follower of %s with the kept page", async (_name, followedPages) => {
  const listFollowedIds = await pages.createFollower(followedPages.map((page) => pages[page]));
  await pages.merge();
  expect(await listFollowedIds()).toEqual([pages.keptId]);
});

test("rewrites the recaps that named the duplicate", async () => {
  const getRecapBody = async () =>
    (await pages.server.getJson(`/games/${pages.duplicateGameId}`)).recap.body;
  await expect.poll(getRecapBody, POLL_OPTIONS).toContain("Sammy Doe");
  await pages.merge();
  await expect.poll(getRecapBody, POLL_OPTIONS).toContain("Samuel Doe");
});

test("moves the duplicate's verification", async () => {
  await pages.storeClaim(pages.duplicateId, "approved");
  await pages.merge();
  expect((await pages.getPage(pages.keptId)).player.verified).toBe(true);
});

test("rejects a pending claim when the other page is verified", async () => {
  await pages.storeClaim(pages.keptId, "approved");
  await pages.storeClaim(pages.duplicateId, "pending");
  await pages.merge();
  const claims = await pages.server.context.database
    .selectFrom("claims")
    .select("status")
    .where("playerId", "=", pages.keptId)
    .orderBy("status")
    .execute();
  expect(claims).toEqual([{ status: "approved" }, { status: "rejected" }]);
});

test("rejects two verified pages", async () => {
  await pages.storeClaim(pages.keptId, "approved");
  await pages.storeClaim(pages.duplicateId, "approved");
  expect((await pages.merge()).body.error.message).toMatch("Both pages are verified");
});

test("rejects two players who batted in one game", async () => {
  await pages.postBatters([
    ["Samuel Doe", "4"],
    ["Sammy Doe", "14"],
  ]);
  expect((await pages.merge()).body.error.message).toMatch("two players");
});

test("rejects pages of different sports", async () => {
  const { playerId } = await pages.postBatters([["Sam Doe", "4"]], { sport: "softball" });
  expect((await pages.merge({ duplicateId: playerId })).body.error.message).toMatch(
    "different sports",
  );
});

test("merges players of two teams in one season only with allowTwoTeams", async () => {
  const { playerId: duplicateId } = await pages.postBatters([["Sam Doe", "4"]], { home: "yale" });
  expect((await pages.merge({ duplicateId })).body.error.message).toMatch(
    "different teams in 2025",
  );
  expect((await pages.merge({ duplicateId, allowTwoTeams: true })).status).toBe(204);
});

test("rejects merging a page into itself", async () => {
  expect((await pages.merge({ duplicateId: pages.keptId })).status).toBe(409);
});

test("responds with 404 to a repeated merge", async () => {
  await pages.merge();
  expect((await pages.merge()).status).toBe(404);
});

test("a full name that arrives late joins a career under a new number", async () => {
  const { playerId } = await pages.postBatters([["Ike Sato", "7"]], { date: "2024-03-01" });
  await pages.postBatters([["I. Sato", "8"]]);
  await pages.postBatters([["Ike Sato", "8"]]);
  expect((await pages.getPage(playerId)).gameLog).toHaveLength(3);
});
