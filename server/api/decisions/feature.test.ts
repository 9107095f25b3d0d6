import { expect, test } from "vitest";

import { buildPitchingLine, useFeedFixture } from "../../../test/support/feedFixture";

const feed = useFeedFixture();
const FINAL = { status: "final", homeRuns: 2, awayRuns: 1 };

const getDecisions = async () =>
  (await feed.server.getJson(`/games/decisions?sport=baseball&date=${feed.date}`)).decisions;

const buildBox = (winnerName) => [
  buildPitchingLine(winnerName, { decision: "W" }),
  buildPitchingLine("Al Roe", { side: "away", decision: "L" }),
];

test.each([
  ["Sam Doe", "Doe"],
  ["Mary Kate Poe", "Poe"],
  ["Max De La Rue", "De La Rue"],
  ["Cal Pérez Jr.", "Pérez"],
  ["Moe", "Moe"],
])("a win by %s is listed under %s", async (name, surname) => {
  const { gameId } = await feed.postGame({ ...FINAL, box: buildBox(name) });
  expect(await getDecisions()).toEqual({ [gameId]: [surname, "Roe", null] });
});

test("a decision reported for a live game is not listed", async () => {
  await feed.postGame({ ...FINAL, status: "live", box: buildBox("Sam Doe") });
  expect(await getDecisions()).toEqual({});
});

test("decisions that arrive after the final replace the cached response", async () => {
  const { gameId } = await feed.postGame(FINAL);
  await feed.server.context.runPendingJobs();
  await getDecisions();
  await feed.postGame({ ...FINAL, box: buildBox("Sam Doe") });
  expect(await getDecisions()).toEqual({ [gameId]: ["Doe", "Roe", null] });
});
