import { beforeAll, expect, test } from "vitest";

import { createTestClock, startTestServer } from "../../../test/support/testServer";
import {
  queryDatabase,
  RELEASED_DATA,
  restoreReleasedDatabase,
} from "../../../test/upgrade/releasedDatabase";
import { runTransaction } from "../../platform/database/transaction";
import { getAdminRecap } from "../recaps/adminQueries";
import { refreshRecaps } from "../recaps/refreshRecaps";

const { correctedGameId, editedRecapGameId, playsOnlyGameId, writtenAt } = RELEASED_DATA;

/** Turns a game into one from the national feed, with no innings pitched and no strikeouts. */
const FALSE_ZERO_STATEMENTS = `
  update game_feed_states set state = '{"pulledUpdatedAt": "${writtenAt}"}'
  where game_id = '${correctedGameId}';
  update box_lines set stats = '{"H": 1, "SO": 0}' where game_id = '${correctedGameId}';
`;

let server;
beforeAll(async () => {
  const database = await restoreReleasedDatabase();
  await queryDatabase(database.url, FALSE_ZERO_STATEMENTS);
  server = await startTestServer({
    settings: { DATABASE_URL: database.url },
    clock: createTestClock(writtenAt),
  });
  return () => server.stop().finally(database.drop);
});

test("the worker stores the scorebook of a game from release 1.0.1", async () => {
  const query = server.context.database
    .selectFrom("gameDecisions")
    .select("decision")
    .where("gameId", "=", playsOnlyGameId);
  await expect.poll(() => query.execute(), { timeout: 30_000 }).toContainEqual({ decision: "L" });
});

test("the false zeros that release 1.0.1 stored are unknown", async () => {
  const { box } = await server.getJson(`/games/${correctedGameId}`);
  expect(box.find((line) => line.type === "bat").stats).toEqual({ H: 1 });
});

test("the upgrade does not flag an edited recap", async () => {
  const { context } = server;
  await runTransaction(context, (transaction) => refreshRecaps(transaction, [editedRecapGameId]));
  expect((await getAdminRecap(context.database, editedRecapGameId)).needsReview).toBe(false);
});
