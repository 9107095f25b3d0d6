import { expect, test } from "vitest";

import { useFeedFixture } from "../../../test/support/feedFixture";
import { buildBatter, buildPitcher } from "../../../test/support/recaps";
import { buildPlays } from "../../../test/support/scorebook";

const feed = useFeedFixture();
const postAndRead = async (fields) => feed.getDetail(await feed.postGame(fields));

const AT_BAT = {
  homeRuns: 0,
  awayRuns: 0,
  inning: 1,
  half: "top",
  outs: 0,
  bases: [false, true, false],
  balls: 1,
  strikes: 1,
  pitchSequence: "BF",
  batter: "Poe",
  pitcher: "Doe",
  plays: buildPlays([["Roe doubled to left field (2-1 BKB)."]]),
  box: [
    buildBatter("away", "Al Roe", { AB: 1, H: 1 }),
    buildBatter("away", "Ty Poe", { AB: 0, H: 0 }),
    buildPitcher("home", "Sam Doe", { outs: 0 }),
  ],
};

test("a live game names its runner, batter and pitcher", async () => {
  const { live, box } = await postAndRead(AT_BAT);
  const [runner, batter, pitcher] = box.map(({ playerId, name }) => ({ playerId, name }));
  expect(live).toMatchObject({ runners: [null, runner, null], batter, pitcher });
});

test("runners have no names while the plays lag behind the bases", async () => {
  const { live } = await postAndRead({ ...AT_BAT, bases: [true, true, false] });
  expect(live.runners).toEqual([null, null, null]);
});

test("an unreported pitch count adds this at-bat to the plays", async () => {
  expect((await postAndRead(AT_BAT)).live.pitcher.pitchCount).toBe(6);
});

test("a new count without pitches clears the stored ones", async () => {
  await feed.postGame(AT_BAT);
  expect((await postAndRead({ balls: 2 })).live.pitchSequence).toBeNull();
});

test("a pitch sequence with an unknown letter is rejected", async () => {
  expect(await feed.postGame({ pitchSequence: "BZ" })).toMatchObject({ outcome: "rejected" });
});

test("a visitor's leadoff double lowers the home side's chance", async () => {
  const { plays, live, pregameHomeWinProbability } = await postAndRead(AT_BAT);
  expect(plays[0].homeWinProbability).toBeLessThan(pregameHomeWinProbability);
  expect(live.homeWinProbability).toBe(plays[0].homeWinProbability);
});

test("the next pitch shows a batter's changed season line", async () => {
  await postAndRead(AT_BAT);
  await feed.postGame({
    date: feed.addDays(-1),
    status: "final",
    homeRuns: 0,
    awayRuns: 1,
    box: [buildBatter("away", "Ty Poe", { AB: 4, H: 1, HR: 1 })],
  });
  await feed.server.context.runPendingJobs();
  expect((await postAndRead({ ...AT_BAT, balls: 2 })).live.batter.season.HR).toBe(1);
});

test("a client that also accepts Brotli gets a game in gzip", async () => {
  const { gameId } = await feed.postGame(AT_BAT);
  const { headers } = await feed.server.request("GET", `/games/${gameId}`, {
    headers: { "accept-encoding": "gzip, deflate, br" },
  });
  expect(headers.get("content-encoding")).toBe("gzip");
});
