import { expect, onTestFinished, test } from "vitest";

import { startTestServer } from "../../../test/support/testServer";
import { queryDatabase, restoreReleasedDatabase } from "../../../test/upgrade/releasedDatabase";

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
