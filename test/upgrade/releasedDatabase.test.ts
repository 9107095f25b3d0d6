import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";

import * as firstMigration from "../../server/migrations/001-directory";
import { listFollowedIds } from "../support/accounts";
import { createTestDatabase } from "../support/database";
import { postGames } from "../support/games";
import { buildFinalSnapshot } from "../support/results";
import { createTestClock, startTestServer } from "../support/testServer";
import { queryDatabase, RELEASED_DATA, restoreReleasedDatabase } from "./releasedDatabase";

describe("a database that release 1.0.1 wrote", () => {
  const { fanToken, verifiedPlayerId, correctedGameId } = RELEASED_DATA;
  let server;

  beforeAll(async () => {
    const database = await restoreReleasedDatabase();
    server = await startTestServer({
      settings: { DATABASE_URL: database.url },
      clock: createTestClock(RELEASED_DATA.writtenAt),
    });
    return () => server.stop().finally(database.drop);
  });

  test("keeps an account signed in", async () => {
    const { user } = await server.getJson("/me", { token: fanToken });
    expect(user).toMatchObject({ email: "fan@example.com", theme: "cream" });
  });

  test("keeps its follows", async () => {
    const followedIds = await listFollowedIds(server, fanToken);
    expect(followedIds.sort()).toEqual([verifiedPlayerId, "baseball-texas"]);
  });

  test("keeps a claimed player verified, at the same address", async () => {
    const { player } = await server.getJson(`/players/${verifiedPlayerId}`);
    expect(player).toMatchObject({ name: "Al Roe", verified: true });
  });

  test("keeps a player's season line", async () => {
    const { seasons } = await server.getJson(`/players/${verifiedPlayerId}`);
    expect(seasons).toMatchObject([{ batting: { AB: 7, H: 4 } }]);
  });

  test("redirects a merged player's address", async () => {
    const { player } = await server.getJson(`/players/${RELEASED_DATA.mergedPlayerId}`);
    expect(player.id).toBe(verifiedPlayerId);
  });

  test("keeps an article", async () => {
    const { article } = await server.getJson(`/news/${RELEASED_DATA.articleId}`);
    expect(article.title).toBe("Five things from the weekend");
  });

  test("keeps an edited recap, at its game's address", async () => {
    const { recap } = await server.getJson(`/games/${RELEASED_DATA.editedRecapGameId}`);
    expect(recap).toMatchObject({
      title: "Roe's homer lifts Texas",
      body: expect.stringContaining("An editor wrote this."),
    });
  });

  test("keeps a reported neutral site", async () => {
    await server.context.runPendingJobs();
    expect((await server.getJson(`/games/${correctedGameId}`)).game.neutral).toBe(true);
  });

  test("keeps a correction overriding the feed that sent the game", async () => {
    const updatedAt = server.context.clock.now().toISOString();
    const snapshot = buildFinalSnapshot({ date: "2025-03-02", updatedAt });
    const [{ gameId }] = await postGames(server, [snapshot], RELEASED_DATA.feedKey);
    const { game } = await server.getJson(`/games/${gameId}`);
    expect(game).toMatchObject({ id: correctedGameId, homeRuns: 3, awayRuns: 4 });
  });

  test("keeps a bracket", async () => {
    await server.context.runPendingJobs();
    const { nodes } = await server.getJson("/bracket?sport=baseball&season=2025");
    expect(nodes[0].gameId).toBe(RELEASED_DATA.bracketGameId);
  });
});

test("the first migration writes the directory that release 1.0.1 wrote", async () => {
  const databases = await Promise.all([createTestDatabase(), restoreReleasedDatabase()]);
  for (const { drop } of databases) onTestFinished(drop);
  const pool = new pg.Pool({ connectionString: databases[0].url });
  await firstMigration.up(new Kysely({ dialect: new PostgresDialect({ pool }) }));
  await pool.end();

  const directoryQuery = `
    select teams::text, membership::text, conferences::text from teams
    join conference_memberships membership on team_id = teams.id
    full join conferences on conferences.id = conference_id
    order by 1, 2
  `;
  const [migrated, released] = await Promise.all(
    databases.map(({ url }) => queryDatabase(url, directoryQuery)),
  );
  expect(migrated.rows).toEqual(released.rows);
});
