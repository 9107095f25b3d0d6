import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, expect, test } from "vitest";

import { createFollower } from "../../../test/support/alerts";
import { createPlayer, submitClaim } from "../../../test/support/claims";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { createTestClock, startTestServer } from "../../../test/support/testServer";
import { queueUserMessage } from "../alerts/messages";
import { runTransaction } from "../../platform/database/transaction";
import { hashToken } from "../../platform/http/bearerTokens";
import { ChangeWatcher } from "./changeWatcher";
import { loadSyncStates } from "./syncState";

const DAY_MS = 24 * 60 * 60 * 1000;

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function createFan({ teamIds = [], kinds = ["claimDecision"] } = {}) {
  const follows = teamIds.map((targetId) => ({ targetType: "team", targetId }));
  return createFollower(server, `${randomUUID()}@example.com`, { follows, kinds });
}

function queueMessages({ user }, titles) {
  return runTransaction(server.context, async (transaction) => {
    for (const title of titles) {
      await queueUserMessage(transaction, user.id, { kind: "claimDecision", title, body: "" });
    }
  });
}

/** Loads the states of `sessions` as one batch, and lists them in the same order. */
async function loadBatch(sessions, contextOverrides) {
  const polls = sessions.map(({ token }) => ({
    tokenHash: hashToken(token),
    watcher: new ChangeWatcher(server.context.changes, () => 0),
  }));
  const states = await loadSyncStates({ ...server.context, ...contextOverrides }, polls);
  for (const { watcher } of polls) watcher.close();
  return polls.map((poll) => states.get(poll));
}

const listMessageTitles = ({ alerts }) => alerts.messages.map(({ title }) => title);

test("a batch gives each poll its own user", async () => {
  const fans = [await createFan(), await createFan(), await createFan()].reverse();
  expect(await loadBatch(fans)).toMatchObject(fans.map(({ user }) => ({ user })));
});

test("a batch gives each user only their own follows", async () => {
  const fans = [
    await createFan({ teamIds: ["baseball-duke", "baseball-lsu"] }),
    await createFan(),
    await createFan({ teamIds: ["baseball-lsu"] }),
  ];
  expect(await loadBatch(fans)).toMatchObject([
    { follows: [{ targetId: "baseball-duke" }, { targetId: "baseball-lsu" }] },
    { follows: [] },
    { follows: [{ targetId: "baseball-lsu" }] },
  ]);
});

test("a batch gives each user only their own claim", async () => {
  const fans = [await createFan(), await createFan(), await createFan()];
  const playerId = await createPlayer(server, "Sam Doe");
  await submitClaim(server, fans[0].token, playerId, "first@example.edu");
  await submitClaim(server, fans[2].token, playerId, "third@example.edu");
  expect(await loadBatch(fans)).toMatchObject([
    { claim: { schoolEmail: "first@example.edu" } },
    { claim: null },
    { claim: { schoolEmail: "third@example.edu" } },
  ]);
});

test("a batch gives each user only their own toggles", async () => {
  const kindLists = [["final", "scoring"], [], ["gameStart"]];
  const states = await loadBatch(await Promise.all(kindLists.map((kinds) => createFan({ kinds }))));
  expect(states.map(({ alerts }) => alerts.enabledKinds)).toEqual(kindLists);
});

test("a batch gives each user only their own teams' games, once each", async () => {
  const [lsuGame, riceGame] = await postGames(server, [
    buildSnapshot({ home: "lsu", away: "duke" }),
    buildSnapshot({ home: "clemson", away: "rice" }),
  ]);
  const states = await loadBatch([
    await createFan({ teamIds: ["baseball-lsu", "baseball-duke"] }),
    await createFan({ teamIds: ["baseball-rice"] }),
    await createFan({ teamIds: ["softball-lsu"] }),
  ]);
  const gameIds = states.map(({ alerts }) => alerts.followedGames.map(({ id }) => id));
  expect(gameIds).toEqual([[lsuGame.gameId], [riceGame.gameId], []]);
});

test("a batch gives each user only their own messages", async () => {
  const fans = [await createFan(), await createFan(), await createFan()];
  await queueMessages(fans[0], ["A"]);
  await queueMessages(fans[2], ["B"]);
  await queueMessages(fans[0], ["C"]);
  expect((await loadBatch(fans)).map(listMessageTitles)).toEqual([["A", "C"], [], ["B"]]);
});

test("a batch gives a user's messages only to the registered device", async () => {
  const fan = await createFan();
  const unregisteredDevice = await server.createSession(fan.user.email);
  await queueMessages(fan, ["A"]);
  expect((await loadBatch([fan, unregisteredDevice])).map(listMessageTitles)).toEqual([["A"], []]);
});

test("the limit of 30 newest messages applies to each device of a batch", async () => {
  const fans = [await createFan(), await createFan()];
  const titles = Array.from({ length: 31 }, (_, index) => `Message ${index}`);
  await queueMessages(fans[0], ["A"]);
  await queueMessages(fans[1], titles);
  expect((await loadBatch(fans)).map(listMessageTitles)).toEqual([["A"], titles.slice(1)]);
});

test("a poll's cursor does not depend on the rest of its batch", async () => {
  await postGames(server, [buildSnapshot({ home: "lsu", away: "duke" })]);
  const fan = await createFan({ teamIds: ["baseball-lsu"] });
  const otherFan = await createFan({ teamIds: ["baseball-duke"] });
  await queueMessages(fan, ["A"]);
  const [{ cursor }] = await loadBatch([fan]);
  expect((await loadBatch([otherFan, fan, fan])).slice(1)).toMatchObject([{ cursor }, { cursor }]);
});

test("a batch renews its own sessions and no others", async () => {
  const fans = [await createFan(), await createFan(), await createFan()];
  await loadBatch(fans.slice(0, 2), { clock: createTestClock(Date.now() + 20 * DAY_MS) });
  const states = await loadBatch(fans, { clock: createTestClock(Date.now() + 40 * DAY_MS) });
  expect(states.map((state) => state?.user.id)).toEqual([
    fans[0].user.id,
    fans[1].user.id,
    undefined,
  ]);
});

test("a batch of ten polls takes as many queries as one poll", async () => {
  async function countQueries(sessions) {
    let queryCount = 0;
    const database = server.context.database.withPlugin({
      transformQuery: ({ node }) => node,
      async transformResult({ result }) {
        queryCount++;
        return result;
      },
    });
    await loadBatch(sessions, { database });
    return queryCount;
  }
  const fans = await Promise.all(Array.from({ length: 10 }, () => createFan()));
  expect([await countQueries(fans.slice(0, 1)), await countQueries(fans)]).toEqual([6, 6]);
});
