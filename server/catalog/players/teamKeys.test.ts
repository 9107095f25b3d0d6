import { expect, test } from "vitest";

import { buildBattingLine, useFeedFixture } from "../../../test/support/feedFixture";
import { importContents } from "../../../test/support/imports";
import { createFeedKey } from "../../ingest/sources/feed/feedKeys";

const feed = useFeedFixture();

/** Posts Rice at LSU with a key of team `slug`, and resolves to the first line's player. */
async function postWithKey(slug, details) {
  const key = await createFeedKey(feed.server.context, "press box", `baseball-${slug}`);
  feed.date = feed.addDays(1);
  const result = await feed.postGame({ home: "lsu", away: "rice", ...details }, key);
  const { box } = await feed.getDetail(result);
  return (await feed.server.getJson(`/players/${box[0].playerId}`)).player;
}

test("a key does not change an opponent's player", async () => {
  const player = await postWithKey("lsu", { box: [buildBattingLine("J. Sato", { number: "4" })] });
  const changes = { name: "Junk Sato", number: "4", position: "DH", classYear: "Sr." };
  const details = {
    roster: [{ side: "home", ...changes }],
    box: [buildBattingLine(changes.name, changes)],
  };
  expect(await postWithKey("rice", details)).toEqual(player);
});

test("a team's own key replaces the name that an opponent gave its player", async () => {
  const { id } = await postWithKey("rice", {
    box: [buildBattingLine("Ike Lund-Junk", { number: "5" })],
  });
  const player = await postWithKey("lsu", { box: [buildBattingLine("Ike Lund", { number: "5" })] });
  expect(player).toMatchObject({ id, name: "Ike Lund" });
});

test("a key does not rename a player who has left its team", async () => {
  for (const [season, team] of [
    [2025, "lsu"],
    [2026, "rice"],
  ]) {
    const files = { "rosters.csv": `team,player_id,name,number\n${team},p1,Kit Vance,6` };
    await importContents(feed.server, files, { season });
  }
  const box = [buildBattingLine("Kit Vance-Junk", { number: "6" })];
  expect((await postWithKey("lsu", { box })).name).toBe("Kit Vance");
});

test("two teams' keys of one name do not share player ids", async () => {
  await postWithKey("lsu", { box: [buildBattingLine("Al Roe", { playerSourceId: "1" })] });
  const box = [buildBattingLine("Cy Moe", { side: "away", playerSourceId: "1" })];
  expect((await postWithKey("rice", { box })).name).toBe("Cy Moe");
});

test("two teams' keys of one name do not share game ids", async () => {
  const postGame = async (home, away) => {
    const key = await createFeedKey(feed.server.context, "press box", `baseball-${home}`);
    return feed.postGame({ home, away, sourceId: "shared" }, key);
  };
  const results = [await postGame("duke", "elon"), await postGame("yale", "brown")];
  expect(results.map(({ outcome }) => outcome)).toEqual(["applied", "applied"]);
  expect(results[0].gameId).not.toBe(results[1].gameId);
});

test("a key's id for an opponent's player does not put that player on its own team", async () => {
  await postWithKey("rice", { box: [buildBattingLine("Ty Poe", { playerSourceId: "2" })] });
  const box = [buildBattingLine("Lou Coe", { side: "away", playerSourceId: "2" })];
  expect((await postWithKey("rice", { box })).name).toBe("Lou Coe");
});
