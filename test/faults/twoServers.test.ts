import { range } from "es-toolkit";
import { sql } from "kysely";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { useFeedFixture } from "../support/feedFixture";
import { postGames } from "../support/games";
import { startTestServer } from "../support/testServer";

const WAIT_OPTIONS = { timeout: 20_000 };

const feed = useFeedFixture();
let secondServer;

const waitUntilListening = () =>
  vi.waitUntil(() => secondServer.context.changes.isListening, WAIT_OPTIONS);

beforeEach(async () => {
  secondServer = await startTestServer({ settings: { DATABASE_URL: feed.server.databaseUrl } });
  await waitUntilListening();
});
afterEach(() => secondServer.stop());

/** Posts a score to the first server, and waits until the second has it, and so has cached it. */
async function expectScoreToPropagate(homeRuns) {
  const { gameId } = await feed.postGame({ homeRuns });
  await vi.waitFor(async () => {
    expect((await secondServer.getJson(`/games/${gameId}`)).game).toMatchObject({ homeRuns });
    expect(
      (await secondServer.getJson(`/games?sport=baseball&date=${feed.date}`)).games,
    ).toMatchObject([{ homeRuns }]);
  }, WAIT_OPTIONS);
}

/** Resolves once the second server has noticed the loss. */
async function cutNotificationConnections() {
  const noticed = new Promise((resolve) =>
    secondServer.context.changes.subscribe(["all"], resolve),
  );
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'chalkline-changes'
  `.execute(feed.server.context.database);
  await noticed;
}

test("a write to one server replaces what the other has cached", async () => {
  await expectScoreToPropagate(1);
  await expectScoreToPropagate(2);
});

test("a write made while the notification connection is down shows on the other server", async () => {
  await expectScoreToPropagate(1);
  await cutNotificationConnections();
  await expectScoreToPropagate(2);
});

test("notifications work again after the connection is restored", async () => {
  await cutNotificationConnections();
  await waitUntilListening();
  await expectScoreToPropagate(1);
  await expectScoreToPropagate(2);
});

test("concurrent posts of a new game to both servers make one game with the newest score", async () => {
  const snapshots = range(20).map((homeRuns) => feed.buildSnapshot({ homeRuns }));
  await Promise.all(
    snapshots.map((snapshot, index) =>
      postGames(index % 2 ? feed.server : secondServer, [snapshot]),
    ),
  );
  expect(await feed.listGames()).toMatchObject([{ homeRuns: 19 }]);
});
