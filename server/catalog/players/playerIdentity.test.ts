import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import {
  buildBattingLine,
  buildPitchingLine,
  useFeedFixture,
} from "../../../test/support/feedFixture";
import { postStatcrewFile } from "../../../test/support/games";
import { getSharedPath, hasSharedFiles } from "../../../test/support/sharedFiles";
import { storeRosters } from "../../ingest/sources/csv/storeRosters";

const feed = useFeedFixture();

/** Posts a game in which only `player` bats, and resolves to the stored line. */
async function postPlayer({ name, game, ...player }) {
  const result = await feed.postGame({ ...game, box: [buildBattingLine(name, player)] });
  return (await feed.getDetail(result)).box[0];
}

const NEXT_SEASON = { date: "2026-03-01" };

test.each([
  ["surname first", { name: "Sam Doe", number: "1" }, { name: "Doe, Sam", number: "1" }],
  ["a suffix", { name: "Tony Pack Jr." }, { name: "Pack, Jr., Tony" }],
  ["an initial", { name: "Ann Soles", number: "2" }, { name: "A. Soles", number: "2" }],
  ["a surname alone", { name: "Kit Vance", number: "3" }, { name: "Vance", number: "3" }],
  [
    "a truncated name",
    { name: "Nina Castellano", number: "4" },
    { name: "Nina Castell", number: "4" },
  ],
  [
    "an initial and a truncated surname",
    { name: "Kay Wellington", number: "7" },
    { name: "K. Wellingto", number: "7" },
  ],
  ["a short given name", { name: "Samantha Clay", number: "8" }, { name: "Sam Clay", number: "8" }],
  ["no accents", { name: "José Muñoz" }, { name: "JOSE MUNOZ" }],
  ["no number", { name: "Lee Quinn", number: "5" }, { name: "Lee Quinn", number: null }],
  [
    "a new number next season",
    { name: "Ray Ives", number: "6" },
    { name: "Ray Ives", number: "60", game: NEXT_SEASON },
  ],
  [
    "a new id next season",
    { name: "Ty Ames", playerSourceId: "1" },
    { name: "Ty Ames", playerSourceId: "2", game: NEXT_SEASON },
  ],
  [
    "the same id on another team",
    { name: "Bo Nash", playerSourceId: "3" },
    { name: "Robert Nash", playerSourceId: "3", game: { home: "lsu" } },
  ],
])("a player is recognized with %s", async (_name, first, second) => {
  const { playerId } = await postPlayer(first);
  expect(await postPlayer(second)).toMatchObject({ playerId, name: first.name });
});

test.each([
  ["numbers", { name: "Cy Webb", number: "11" }, { name: "Cy Webb", number: "12" }],
  [
    "source ids",
    { name: "Ed Holt", playerSourceId: "11" },
    { name: "Ed Holt", playerSourceId: "12" },
  ],
  ["teams", { name: "Jo Kerr", number: "13" }, { name: "Jo Kerr", number: "13", side: "away" }],
  ["given names", { name: "Ann Lund" }, { name: "Anna Lund" }],
])("players with different %s stay apart", async (_name, first, second) => {
  const { playerId } = await postPlayer(first);
  expect((await postPlayer(second)).playerId).not.toBe(playerId);
});

test("two players named Al Pérez have two pages, with the accent intact", async () => {
  const box = ["21", "22"].map((number) => buildBattingLine("Al Pérez", { number }));
  const detail = await feed.getDetail(await feed.postGame({ box }));
  const pages = await Promise.all(
    detail.box.map((line) => feed.server.getJson(`/players/${line.playerId}`)),
  );
  expect(pages.map((page) => page.player)).toMatchObject([
    { name: "Al Pérez", number: "21" },
    { name: "Al Pérez", number: "22" },
  ]);
});

test("a two-way player is one player", async () => {
  const { box } = await feed.getDetail(
    await feed.postGame({ box: [buildBattingLine("Sho Tani"), buildPitchingLine("Tani, Sho")] }),
  );
  expect(box[1].playerId).toBe(box[0].playerId);
});

test("a full name replaces an abbreviated one, also in earlier games", async () => {
  const { gameId } = await postPlayer({ name: "G. Ortiz", number: "31" });
  await postPlayer({ name: "Gil Ortiz", number: "31", game: { date: feed.addDays(1) } });
  expect((await feed.getDetail({ gameId })).box[0].name).toBe("Gil Ortiz");
});

test("a game's position does not replace the roster's", async () => {
  const entries = [{ teamId: "baseball-texas", name: "Hal Finch", position: "INF" }];
  await storeRosters(
    feed.server.context,
    { sport: "baseball", season: 2025, entries },
    { name: "import", kind: "import" },
  );
  const { playerId } = await postPlayer({ name: "Hal Finch", position: "PH/LF", number: "41" });
  const { player } = await feed.server.getJson(`/players/${playerId}`);
  expect(player).toMatchObject({ position: "INF", number: "41" });
});

test("two spellings in one lineup are two players", async () => {
  const box = ["0", "00"].map((number) => buildBattingLine("Parr", { number }));
  expect((await feed.getDetail(await feed.postGame({ box }))).box).toHaveLength(2);
});

test("a roster's 0 does not replace 00", async () => {
  const { playerId } = await postPlayer({ name: "Uri Dahl", number: "00" });
  await feed.postGame({
    date: feed.addDays(1),
    box: [],
    roster: [{ side: "home", name: "Uri Dahl", number: "0" }],
  });
  expect((await feed.server.getJson(`/players/${playerId}`)).player.number).toBe("00");
});

test.skipIf(!hasSharedFiles)(
  "two press-box files that respell 12 players add only a namesake",
  async () => {
    for (const file of ["first.xml", "second.xml"]) {
      await postStatcrewFile(
        feed.server,
        readFileSync(getSharedPath("cases", "one-player-two-spellings", file), "utf8"),
      );
    }
    expect((await feed.server.getJson("/teams/baseball-tulane?season=2026")).roster).toHaveLength(
      14,
    );
  },
);
