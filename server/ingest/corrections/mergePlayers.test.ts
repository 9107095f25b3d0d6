import { sql } from "kysely";
import { expect } from "vitest";

import { test as adminTest } from "../../../test/support/adminTest";
import { buildBattingLine, buildFinalSnapshot } from "../../../test/support/corrections";
import { postGames } from "../../../test/support/games";
import { runTransaction } from "../../platform/database/transaction";
import { lockRecalculation } from "../../catalog/seasons/recalculationLock";

const POLL_OPTIONS = { timeout: 30_000 };
const WINNING_PITCHER = {
  side: "home",
  type: "pitch",
  name: "Al Roe",
  decision: "W",
  stats: { IP: "9" },
};

async function postBatters(server, lines, overrides) {
  const box = [...lines, WINNING_PITCHER];
  const [{ gameId }] = await postGames(server, [buildFinalSnapshot({ box, ...overrides })]);
  const detail = await server.getJson(`/games/${gameId}`);
  return {
    gameId,
    playerIds: detail.box.filter((line) => line.type === "bat").map((line) => line.playerId),
  };
}

async function storeClaim(server, email, playerId, status) {
  const { user } = await server.createSession(email);
  const claim = { userId: user.id, playerId, status, schoolEmail: email, updatedAt: new Date() };
  await server.context.database.insertInto("claims").values(claim).execute();
}

/** One batter who is "Samuel Doe" in one game and "Sammy Doe" in the next. */
const test = adminTest.extend({
  pages: async ({ server, admin }, use) => {
    const first = await postBatters(server, [buildBattingLine("Samuel Doe", "4")]);
    const second = await postBatters(server, [buildBattingLine("Sammy Doe", "4")], {
      date: "2025-03-02",
    });
    const ids = { keptId: first.playerIds[0], duplicateId: second.playerIds[0] };
    const merge = (overrides) => admin.request("POST", "/players/merge", { ...ids, ...overrides });
    await use({ ...ids, duplicateGameId: second.gameId, merge });
  },
});

test("sums both pages' games on the kept page", async ({ server, pages }) => {
  expect((await pages.merge()).status).toBe(204);
  await expect
    .poll(() => server.getJson(`/players/${pages.keptId}`), POLL_OPTIONS)
    .toMatchObject({
      player: { name: "Samuel Doe" },
      seasons: [{ batting: { G: 2, AB: 8, H: 4 } }],
    });
});

test("waits for a running recalculation before it locks any player", async ({ server, pages }) => {
  const { merging } = await runTransaction(server.context, async (transaction) => {
    await lockRecalculation(transaction);
    const merging = pages.merge();
    const selectBlocked = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
    await expect
      .poll(async () => (await selectBlocked.execute(server.context.database)).rows, POLL_OPTIONS)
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

test("leads the duplicate's address to the kept page", async ({ server, pages }) => {
  await server.getJson(`/players/${pages.duplicateId}`);
  await pages.merge();
  expect((await server.getJson(`/players/${pages.duplicateId}`)).player.id).toBe(pages.keptId);
});

test("keeps the duplicate's address working after a second merge", async ({ server, pages }) => {
  const {
    playerIds: [thirdId],
  } = await postBatters(server, [buildBattingLine("Sal Doe", "9")], { date: "2025-03-03" });
  await pages.merge();
  await pages.merge({ keptId: thirdId, duplicateId: pages.keptId });
  expect((await server.getJson(`/players/${pages.duplicateId}`)).player.id).toBe(thirdId);
});

test("gives the duplicate's spelling in later games to the kept page", async ({
  server,
  pages,
}) => {
  await pages.merge();
  const { playerIds } = await postBatters(server, [buildBattingLine("Sammy Doe", "4")], {
    date: "2025-03-03",
  });
  expect(playerIds).toEqual([pages.keptId]);
});

test.for([
  ["the duplicate", ["duplicateId"]],
  ["both pages", ["duplicateId", "keptId"]],
])("leaves a follower of %s with the kept page", async ([, followedPages], { server, pages }) => {
  const { token } = await server.createSession("fan@example.com");
  for (const page of followedPages) {
    await server.request("PUT", "/follows", {
      token,
      body: { targetType: "player", targetId: pages[page] },
    });
  }
  await pages.merge();
  expect((await server.getJson("/follows", { token })).follows).toMatchObject([
    { targetId: pages.keptId },
  ]);
});

test("rewrites the recaps that named the duplicate", async ({ server, pages }) => {
  const getRecapBody = async () =>
    (await server.getJson(`/games/${pages.duplicateGameId}`)).recap.body;
  await expect.poll(getRecapBody, POLL_OPTIONS).toContain("Sammy Doe");
  await pages.merge();
  await expect.poll(getRecapBody, POLL_OPTIONS).toContain("Samuel Doe");
});

test("moves the duplicate's verification", async ({ server, pages }) => {
  await storeClaim(server, "sam@utexas.edu", pages.duplicateId, "approved");
  await pages.merge();
  expect((await server.getJson(`/players/${pages.keptId}`)).player.verified).toBe(true);
});

test("rejects a pending claim when the other page is verified", async ({ server, pages }) => {
  await storeClaim(server, "sam@utexas.edu", pages.keptId, "approved");
  await storeClaim(server, "other@utexas.edu", pages.duplicateId, "pending");
  await pages.merge();
  const claims = await server.context.database
    .selectFrom("claims")
    .select("status")
    .orderBy("schoolEmail")
    .execute();
  expect(claims).toEqual([{ status: "rejected" }, { status: "approved" }]);
});

test("refuses two verified pages", async ({ server, pages }) => {
  await storeClaim(server, "sam@utexas.edu", pages.keptId, "approved");
  await storeClaim(server, "other@utexas.edu", pages.duplicateId, "approved");
  expect((await pages.merge()).body.error.message).toMatch("Both pages are verified");
});

test("refuses two players who batted in one game", async ({ server, pages }) => {
  const lines = [buildBattingLine("Samuel Doe", "4"), buildBattingLine("Sammy Doe", "4")];
  await postBatters(server, lines, { date: "2025-03-03" });
  expect((await pages.merge()).body.error.message).toMatch("two players");
});

test("refuses pages of different sports", async ({ server, pages }) => {
  const { playerIds } = await postBatters(server, [buildBattingLine("Sam Doe", "4")], {
    sport: "softball",
  });
  expect((await pages.merge({ duplicateId: playerIds[0] })).body.error.message).toMatch(
    "different sports",
  );
});

test("refuses to merge a page into itself", async ({ pages }) => {
  expect((await pages.merge({ duplicateId: pages.keptId })).status).toBe(409);
});

test("answers 404 to a repeated merge", async ({ pages }) => {
  await pages.merge();
  expect((await pages.merge()).status).toBe(404);
});

test("suggests teammates with similar names who never played together", async ({
  admin,
  pages,
}) => {
  const { suggestions } = await admin.getJson("/players/duplicates?sport=baseball");
  expect(suggestions).toMatchObject([{ keptId: pages.keptId, duplicateId: pages.duplicateId }]);
});
