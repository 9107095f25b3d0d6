import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { countUnfinishedJobs, createFollower, getAlertState } from "../../../test/support/alerts";
import { deleteAllGames } from "../../../test/support/deleteAllGames";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { startTestServer } from "../../../test/support/testServer";
import { applyGameUpdates } from "../../ingest/games/applyGameUpdates";

const HOUR_MS = 3_600_000;
const TODAY = new Date().toISOString().slice(0, 10);
const TEXAS = { targetType: "team", targetId: "baseball-texas" };
const UC_DAVIS = { targetType: "team", targetId: "baseball-uc-davis" };
const FIRST_PITCH = { inning: 1, half: "top", homeRuns: 0, awayRuns: 0 };
const FIFTH_INNING = { inning: 5, half: "bottom", homeRuns: 0, awayRuns: 0 };
const FINAL = { status: "final", inning: 9, homeRuns: 5, awayRuns: 2 };
const REVERSED_SIDES = {
  sourceId: buildSnapshot({ date: TODAY }).sourceId,
  home: "uc-davis",
  away: "texas",
};
const BATTING_LINE = {
  side: "home",
  type: "bat",
  name: "Sam Doe",
  stats: { AB: 4, H: 2, HR: 1, RBI: 3, BB: 0 },
};
const PITCHING_LINE = {
  side: "home",
  type: "pitch",
  name: "Sam Doe",
  stats: { IP: "6.2", ER: 0, SO: 9 },
};

let server, follower;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.stop());

beforeEach(async () => {
  await deleteAllGames(server);
  await server.context.database.deleteFrom("users").execute();
  follower = await createFollower(server, "fan@example.com", { follows: [TEXAS] });
});

async function waitForAnnouncements() {
  await expect.poll(() => countUnfinishedJobs(server, "game-events"), { timeout: 30_000 }).toBe(0);
}

/** Posts each state of today's game in turn, and waits for its announcements. */
async function postStates(...states) {
  let gameId;
  for (const state of states) {
    [{ gameId }] = await postGames(server, [buildSnapshot({ date: TODAY, ...state })]);
    await waitForAnnouncements();
  }
  return gameId;
}

async function listMessages(user = follower) {
  return (await getAlertState(server, user)).messages;
}

async function listKinds(user = follower) {
  return (await listMessages(user)).map(({ kind }) => kind);
}

async function createPlayerFollower() {
  const gameId = await postStates({ ...FIFTH_INNING, box: [BATTING_LINE] });
  const { box } = await server.getJson(`/games/${gameId}`);
  const follows = [{ targetType: "player", targetId: box[0].playerId }];
  return createFollower(server, "parent@example.com", { follows });
}

test("announces the start of a game", async () => {
  const gameId = await postStates({ status: "scheduled" }, FIRST_PITCH);
  expect(await listMessages()).toMatchObject([
    {
      kind: "gameStart",
      gameId,
      title: "UC Davis at Texas",
      body: "Baseball · The game is underway.",
    },
  ]);
});

test("announces no start for a game first seen in a later inning", async () => {
  await postStates({ ...FIFTH_INNING, homeRuns: 3 });
  expect(await listMessages()).toEqual([]);
});

test("announces a run with the play that scored it", async () => {
  const play = { inning: 5, half: "bottom", homeRuns: 2, awayRuns: 0 };
  const plays = [
    { ...play, seq: 1, text: "Doe homered." },
    { ...play, seq: 2, text: "Roe struck out." },
  ];
  await postStates(FIFTH_INNING, { homeRuns: 2, plays });
  expect(await listMessages()).toMatchObject([
    { kind: "scoring", title: "UC Davis 0, Texas 2", body: "Baseball · Bot 5th · Doe homered." },
  ]);
});

test("names the scoring team when the source has no plays", async () => {
  await postStates(FIFTH_INNING, { homeRuns: 1 });
  expect(await listMessages()).toMatchObject([{ body: "Baseball · Bot 5th · Texas scored." }]);
});

test("announces a walk-off run that arrives with the final", async () => {
  await postStates({ ...FINAL, status: "live", inning: 11, homeRuns: 2 }, { ...FINAL, inning: 11 });
  expect(await listMessages()).toMatchObject([
    { kind: "scoring", body: "Baseball · Final/11 · Texas scored." },
    { kind: "final", title: "Final/11: UC Davis 2, Texas 5", body: "Baseball · Texas wins." },
  ]);
});

test("announces no run for a game that skips from scheduled to final", async () => {
  await postStates({ status: "scheduled" }, FINAL);
  expect(await listKinds()).toEqual(["final"]);
});

test.each([5, 7])("announces a 1-0 in inning %i after an overturned 1-0", async (inning) => {
  await postStates(FIFTH_INNING, { homeRuns: 1 }, { homeRuns: 0 }, { inning, homeRuns: 1 });
  expect(await listKinds()).toEqual(["scoring", "scoring"]);
});

test("announces a correction that changes the winner", async () => {
  await postStates(FINAL, { ...FINAL, awayRuns: 6 });
  expect((await listMessages()).at(-1)).toMatchObject({
    kind: "final",
    title: "Score corrected · Final: UC Davis 6, Texas 5",
    body: "Baseball · UC Davis wins.",
  });
});

test("announces no correction when a source only reverses home and away", async () => {
  await postStates(FINAL, { ...FINAL, ...REVERSED_SIDES, homeRuns: 2, awayRuns: 5 });
  expect(await listKinds()).toEqual(["final"]);
});

test("announces no run when a source only reverses home and away", async () => {
  await postStates(
    { ...FIFTH_INNING, homeRuns: 2 },
    { ...FIFTH_INNING, ...REVERSED_SIDES, awayRuns: 2 },
  );
  expect(await listKinds()).toEqual([]);
});

test("announces no correction of a result that was never announced", async () => {
  const oldFinal = { ...FINAL, date: "2025-03-01" };
  await postStates(oldFinal, { ...oldFinal, awayRuns: 6 });
  expect(await listMessages()).toEqual([]);
});

test("deletes the records of events that are over a week old", async () => {
  const { database } = server.context;
  await postStates(FIRST_PITCH);
  const createdAt = new Date(Date.now() - 8 * 24 * HOUR_MS).toISOString();
  await database.updateTable("announcedEvents").set({ createdAt }).execute();
  await postStates({ homeRuns: 1 });
  expect(await database.selectFrom("announcedEvents").select("eventKey").execute()).toEqual([
    { eventKey: "score:1:top:0-1" },
  ]);
});

test("writes only the kinds whose toggles are on", async () => {
  const other = await createFollower(server, "other@example.com", {
    follows: [TEXAS],
    kinds: ["final"],
  });
  await postStates(FIRST_PITCH, { homeRuns: 1 }, FINAL);
  expect(await listKinds(other)).toEqual(["final"]);
});

test("writes nothing for followers of other teams", async () => {
  const follows = [{ targetType: "team", targetId: "softball-texas" }];
  const other = await createFollower(server, "other@example.com", { follows });
  await postStates(FIRST_PITCH, FINAL);
  expect(await listMessages(other)).toEqual([]);
});

test("writes one message for a follower of both teams", async () => {
  const other = await createFollower(server, "other@example.com", { follows: [TEXAS, UC_DAVIS] });
  await postStates(FIRST_PITCH);
  expect(await listKinds(other)).toEqual(["gameStart"]);
});

test("repeats nothing when a feed replays a game with new timestamps", async () => {
  const lastRun = { ...FINAL, status: "live" };
  await postStates(FIRST_PITCH, lastRun, FIRST_PITCH, lastRun, FINAL, FINAL);
  expect(await listKinds()).toEqual(["gameStart", "scoring", "final"]);
});

test("repeats nothing when a newly started server receives the replay", async ({
  onTestFinished,
}) => {
  await postStates(FIFTH_INNING, { homeRuns: 1 }, { ...FIFTH_INNING, inning: 4 });
  const newServer = await startTestServer({ settings: { DATABASE_URL: server.databaseUrl } });
  onTestFinished(() => newServer.stop());
  const replay = buildSnapshot({ date: TODAY, inning: 5, homeRuns: 1 });
  await applyGameUpdates(newServer.context, [replay], { name: "test", kind: "pushed" });
  await waitForAnnouncements();
  expect(await listKinds()).toEqual(["scoring"]);
});

test("does not announce a corrected final again", async () => {
  await postStates(FINAL, { ...FINAL, homeRuns: 6 });
  expect(await listKinds()).toEqual(["final"]);
});

test("announces nothing for an import", async () => {
  const update = buildSnapshot({ date: TODAY, ...FINAL });
  await applyGameUpdates(server.context, [update], { name: "csv", kind: "import" });
  await waitForAnnouncements();
  expect(await listMessages()).toEqual([]);
});

test("announces nothing for an update stamped an hour ago", async () => {
  await postStates({ ...FIRST_PITCH, updatedAt: new Date(Date.now() - HOUR_MS).toISOString() });
  expect(await listMessages()).toEqual([]);
});

test("announces nothing for a backfilled final of a past date", async () => {
  await postStates({ ...FINAL, date: "2025-03-01" });
  expect(await listMessages()).toEqual([]);
});

test("sends a followed player's batting and pitching lines after the final", async () => {
  const parent = await createPlayerFollower();
  await postStates({ ...FINAL, box: [BATTING_LINE, PITCHING_LINE] });
  expect(await listMessages(parent)).toMatchObject([
    {
      kind: "playerLine",
      title: "Sam Doe",
      body: "2-for-4, 1 HR, 3 RBI · 6.2 IP, 0 ER, 9 SO · Final: UC Davis 2, Texas 5",
    },
  ]);
});

test("sends no player line from a box score that stopped before the final", async () => {
  const parent = await createPlayerFollower();
  await postStates(FINAL);
  expect(await listMessages(parent)).toEqual([]);
});

test("adds to a player's line the figures counted from the plays", async () => {
  const parent = await createPlayerFollower();
  const buildOuts = (half, names) => names.map((name) => ({ half, text: `${name} struck out.` }));
  const plays = [
    ...buildOuts("top", ["Abel", "Baker", "Cole"]),
    { half: "bottom", text: "Doe homered to left field, RBI." },
    ...buildOuts("bottom", ["Ellis", "Ford", "Gray"]),
  ].map((play, index) => ({ ...play, seq: index + 1, inning: 1 }));
  const box = [{ ...BATTING_LINE, stats: { AB: 1, H: 1 } }];
  await postStates({ ...FINAL, inning: 1, homeRuns: 1, awayRuns: 0, box, plays });
  expect((await listMessages(parent))[0].body).toMatch(/^1-for-1, 1 HR, 1 RBI/);
});

test("sends a player's line once when the box score follows the final", async () => {
  const parent = await createPlayerFollower();
  await postStates(
    { ...FINAL, box: [] },
    { ...FINAL, box: [BATTING_LINE] },
    { ...FINAL, box: [BATTING_LINE, PITCHING_LINE] },
  );
  expect(await listKinds(parent)).toEqual(["playerLine"]);
});

test("a run ends a follower's long poll although every toggle is off", async () => {
  const { token } = await createFollower(server, "other@example.com", {
    follows: [TEXAS],
    kinds: [],
  });
  const gameId = await postStates(FIFTH_INNING);
  const { cursor } = await server.getJson("/me/sync", { token });
  const longPoll = server.getJson(`/me/sync?cursor=${cursor}`, { token });
  await postStates({ balls: 1 }, { homeRuns: 1 });
  expect((await longPoll).alerts).toMatchObject({
    messages: [],
    followedGames: [{ id: gameId, homeRuns: 1 }],
  });
});
