import { beforeAll, expect, test } from "vitest";

import { buildOneRunPlays } from "../../../test/support/oneRunGame";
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

/** Gives a game without a box score the text of whole plays, and one of its players a page. */
const PLAYS_ONLY_STATEMENTS = `
  update games set home_runs = 1, away_runs = 0 where id = '${playsOnlyGameId}';
  update game_plays set plays = '${JSON.stringify(buildOneRunPlays(), ["seq", "inning", "half", "text"])}'
  where game_id = '${playsOnlyGameId}';
  insert into players values ('900', 'Jo Kemp', 'jo kemp');
  insert into roster_entries values ('900', 2025, 'softball-texas');
`;

let server;
beforeAll(async () => {
  const database = await restoreReleasedDatabase();
  await queryDatabase(database.url, FALSE_ZERO_STATEMENTS + PLAYS_ONLY_STATEMENTS);
  server = await startTestServer({
    settings: { DATABASE_URL: database.url },
    clock: createTestClock(writtenAt),
  });
  return () => server.stop().finally(database.drop);
});

test("the worker stores the scorebook of a game from release 1.0.1", async () => {
  await expect
    .poll(() => server.getJson("/players/900"), { timeout: 30_000 })
    .toMatchObject({ seasons: [{ batting: { H: 1, SO: 2 } }] });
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
