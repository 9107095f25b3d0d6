import { expect, test } from "vitest";

import { buildBattingLine } from "../../../test/support/feedFixture";
import { usePlayerPages } from "../../../test/support/playerPages";
import { runTransaction } from "../../platform/database/transaction";
import { restoreGame, voidGames } from "../games/voidGames";

const pages = usePlayerPages();

async function mergeAndUndo() {
  await pages.merge();
  expect((await pages.undoMerge()).status).toBe(204);
}

test("restores both pages as they were", async () => {
  const getBothPages = async () => [
    await pages.getPage(pages.keptId),
    await pages.getPage(pages.duplicateId),
  ];
  const expected = await getBothPages();
  await pages.merge();
  await pages.server.context.runPendingJobs();
  await pages.undoMerge();
  expect(await getBothPages()).toEqual(expected);
});

test("gives the duplicate its line in a game that was voided at the time", async () => {
  const gameId = pages.duplicateGameId;
  const { context } = pages.server;
  await pages.merge();
  await runTransaction(context, (transaction) => voidGames(transaction, [gameId]));
  await pages.undoMerge();
  await runTransaction(context, (transaction) => restoreGame(transaction, gameId));
  expect((await pages.getPage(pages.duplicateId)).gameLog).toMatchObject([{ gameId }]);
});

test("takes the duplicate's team off the kept page", async () => {
  const { playerId } = await pages.postBatters([["Sam Doe", "4"]], { home: "yale" });
  await pages.merge({ duplicateId: playerId, allowTwoTeams: true });
  await pages.undoMerge(playerId);
  expect((await pages.getPage(pages.keptId)).seasons).toMatchObject([
    { teamId: `baseball-${pages.slug}` },
  ]);
});

test("gives the duplicate the games reported under its number since the merge", async () => {
  await pages.merge();
  await pages.postBatters([["Sammy Doe", "14"]]);
  await pages.undoMerge();
  expect((await pages.getPage(pages.duplicateId)).gameLog).toHaveLength(2);
});

test("gives the duplicate's spelling in later games to the duplicate", async () => {
  await mergeAndUndo();
  expect((await pages.postBatters([["Sammy Doe", "14"]])).playerId).toBe(pages.duplicateId);
});

test("gives the duplicate its source id back", async () => {
  const postLine = (name) =>
    pages.postBatters([], { box: [buildBattingLine(name, { playerSourceId: "p1" })] });
  await postLine("Sammy Doe");
  await mergeAndUndo();
  expect((await postLine("Buddy")).playerId).toBe(pages.duplicateId);
});

test.each([
  ["the duplicate", ["duplicateId"]],
  ["the kept page", ["keptId"]],
  ["both pages", ["duplicateId", "keptId"]],
])("restores the follows of a follower of %s", async (_name, followedPages) => {
  const followedIds = followedPages.map((page) => pages[page]);
  const listFollowedIds = await pages.createFollower(followedIds);
  await mergeAndUndo();
  expect((await listFollowedIds()).sort()).toEqual(followedIds.sort());
});

test("returns the verification to the duplicate", async () => {
  await pages.storeClaim(pages.duplicateId, "approved");
  await mergeAndUndo();
  expect((await pages.getPage(pages.duplicateId)).player).toMatchObject({
    id: pages.duplicateId,
    verified: true,
  });
});

test("rejects an undo while the kept page is itself merged", async () => {
  const { playerId } = await pages.postBatters([["Sal Doe", "9"]]);
  await pages.merge();
  await pages.merge({ keptId: playerId, duplicateId: pages.keptId });
  expect((await pages.undoMerge()).body.error.message).toMatch("Undo that merge first");
});

test("does not repeat an automatic merge that was undone", async () => {
  await pages.postBatters([["Ike Sato", "7"]], { date: "2024-03-01" });
  const { playerId } = await pages.postBatters([
    ["I. Sato", "8"],
    ["Lund", "9"],
  ]);
  await pages.postBatters([["Ike Sato", "8"]]);
  await pages.server.context.runPendingJobs();
  expect((await pages.undoMerge(playerId)).status).toBe(204);
  await pages.postBatters([["Ann Lund", "9"]]);
  expect((await pages.getPage(playerId)).player.id).toBe(playerId);
});

test("lists the newest merge first", async () => {
  await pages.merge();
  const { body } = await pages.requestAsAdmin("GET", "/merges?sport=baseball");
  expect(body.merges[0]).toMatchObject({
    duplicateId: pages.duplicateId,
    duplicateName: "Sammy Doe",
    keptName: "Samuel Doe",
    isAutomatic: false,
  });
});
