import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { buildField, buildOpenerSnapshot, putField } from "../../../test/support/bracket";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { startTestServer } from "../../../test/support/testServer";

const DATE = "2025-06-13";
const POLL_OPTIONS = { timeout: 20_000 };
let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

const getBracket = (query = "sport=baseball&season=2025") => server.getJson(`/bracket?${query}`);
const getNode = async (slot) => (await getBracket()).nodes[slot - 1];
const getLinkedNodeId = async (gameId) =>
  (await server.getJson(`/games/${gameId}`)).game.bracketNodeId;

describe("with the field set", () => {
  beforeEach(() => putField(server, buildField(DATE)));

  test("another season has no nodes and lists the season that has", async () => {
    expect(await getBracket("sport=baseball&season=2026")).toEqual({
      season: 2026,
      seasons: [2025],
      nodes: [],
      championId: null,
    });
  });

  test("a final advances its winner and its loser", async () => {
    await getBracket();
    await postGames(server, [buildOpenerSnapshot(1, DATE)]);
    expect((await getNode(7)).teamIds).toEqual(["baseball-coastal-caro", null]);
    expect((await getNode(5)).teamIds).toEqual(["baseball-arizona", null]);
  });

  test("a run in a live game shows on the next read", async () => {
    const [{ gameId }] = await postGames(server, [
      buildOpenerSnapshot(1, DATE, { status: "live" }),
    ]);
    await expect.poll(() => getLinkedNodeId(gameId), POLL_OPTIONS).toBe("baseball-2025-g1");
    await getBracket();
    await postGames(server, [buildOpenerSnapshot(1, DATE, { status: "live", homeRuns: 6 })]);
    expect((await getNode(1)).game.homeRuns).toBe(6);
  });

  test("a corrected result detaches the games that followed from it", async () => {
    const [{ gameId }] = await postGames(server, [
      buildSnapshot({ date: "2025-06-15", home: "oregon-st", away: "coastal-caro" }),
      buildOpenerSnapshot(1, DATE),
      buildOpenerSnapshot(2, DATE),
    ]);
    await expect.poll(() => getLinkedNodeId(gameId), POLL_OPTIONS).toBe("baseball-2025-g7");

    await postGames(server, [buildOpenerSnapshot(1, DATE, { awayRuns: 9 })]);
    expect(await getNode(7)).toMatchObject({
      gameId: null,
      teamIds: ["baseball-arizona", "baseball-oregon-st"],
    });
    await expect.poll(() => getLinkedNodeId(gameId), POLL_OPTIONS).toBeNull();
  });
});

test.each([
  ["baseball-lsu", "A team can play in only one opener."],
  ["softball-texas", "softball-texas is not a Division I baseball team."],
])("a field whose first home team is %s is rejected", async (homeId, expectedMessage) => {
  const field = buildField(DATE);
  field.openers[0].homeId = homeId;
  expect((await putField(server, field)).body.error.message).toBe(expectedMessage);
});
