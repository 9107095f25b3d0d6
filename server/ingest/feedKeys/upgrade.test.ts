import { expect, onTestFinished, test } from "vitest";

import { buildSnapshot, postGames } from "../../../test/support/games";
import { startTestServer } from "../../../test/support/testServer";
import { queryDatabase, restoreReleasedDatabase } from "../../../test/upgrade/releasedDatabase";
import { createFeedKey } from "../sources/feed/feedKeys";

test("voiding a key of release 1.0.1 keeps the game that an import also reported", async () => {
  const database = await restoreReleasedDatabase();
  await queryDatabase(
    database.url,
    `insert into game_source_ids (source, sport, season, source_id, game_id, is_duplicate)
     values ('import:csv', 'baseball', 2025, 'imported', '1', false)`,
  );
  const server = await startTestServer({ settings: { DATABASE_URL: database.url } });
  onTestFinished(() => server.stop().finally(database.drop));
  const { token } = await server.createSession("new-admin@chalkline.test", "admin");

  await server.request("POST", "/admin/feed-keys/1/void", { token });
  const games = await server.context.database.selectFrom("games").select("id").execute();
  expect(games).toEqual([{ id: "1" }]);
});

test("a team's key of release 1.0.1 keeps its game ids", async () => {
  const database = await restoreReleasedDatabase();
  await queryDatabase(
    database.url,
    `insert into feed_keys (name, key_hash, team_id, created_at)
     values ('booth', 'old-key', 'baseball-yale', now());
     insert into games (id, sport, season, date, game_number, home_id, away_id, status,
       scheduled_innings, neutral, postseason, updated_at)
     values ('900', 'baseball', 2025, '2025-04-04', 1, 'baseball-yale', 'baseball-brown',
       'scheduled', 9, false, false, '2025-04-01');
     insert into game_source_ids (source, sport, season, source_id, game_id, is_duplicate)
     values ('pushed:booth', 'baseball', 2025, 'g1', '900', false)`,
  );
  const server = await startTestServer({ settings: { DATABASE_URL: database.url } });
  onTestFinished(() => server.stop().finally(database.drop));

  const key = await createFeedKey(server.context, "booth", "baseball-yale");
  const movedGame = { sourceId: "g1", date: "2025-04-06", home: "yale", away: "brown" };
  const [{ gameId }] = await postGames(server, [buildSnapshot(movedGame)], key);
  expect(gameId).toBe("900");
});
