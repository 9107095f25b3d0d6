import { expect, test as baseTest } from "vitest";

import { createClient } from "../../server/ingest/sources/nationalFeed/client";
import { buildScoreboardReply, buildScoreboardRow } from "./ncaaApiReplies";
import { getScoreboardPath, startNcaaApiServer, TODAY } from "./ncaaApiServer";
import { createTestClock, startTestServer } from "./testServer";

export { getScoreboardPath, TODAY };
export const GAME_PATH = "/game/7000001";
export const LIVE_ROW = { gameState: "live", currentPeriod: "Top 2nd", homeScore: 3, awayScore: 1 };
export const FINAL_ROW = { gameState: "final", currentPeriod: "FINAL", homeScore: 3, awayScore: 1 };

/**
 * Gives each test `source`, a stand-in for ncaa-api, and `feed`, which starts servers that pull
 * from it. Their clock starts an hour into the default game of `buildScoreboardRow`.
 */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
  source: async ({}, use) => {
    const source = await startNcaaApiServer();
    await use(source);
    await source.stop();
  },
  feed: async ({ source }, use) => {
    const clock = createTestClock(`${TODAY}T21:00:00Z`);
    const servers = [];

    const listGames = async (date = TODAY) => {
      const { games } = await servers.at(-1).getJson(`/games?sport=softball&date=${date}`);
      return games;
    };

    await use({
      clock,
      listGames,
      /** Reads today's first game as a fan does, which makes it a watched game. */
      getGameDetail: async () => servers.at(-1).getJson(`/games/${(await listGames())[0].id}`),
      getHealth: () =>
        servers[0].context.database
          .selectFrom("sourceHealth")
          .selectAll()
          .where("kind", "=", "pulled")
          .executeTakeFirst(),
      setScoreboard: (rows, date, sport) =>
        source.setReply(
          getScoreboardPath(date, sport),
          buildScoreboardReply(rows.map(buildScoreboardRow)),
        ),
      /** Later servers share the first one's database. */
      async startServer(settings) {
        const server = await startTestServer({
          clock,
          settings: {
            NCAA_API_URL: source.url,
            NCAA_API_REQUESTS_PER_SECOND: "1000",
            ...(servers[0] && { DATABASE_URL: servers[0].databaseUrl }),
            ...settings,
          },
        });
        servers.push(server);
        return server;
      },
      async stopServer(server) {
        servers.splice(servers.indexOf(server), 1);
        await server.stop();
      },
      /** `expect.poll`, moving the clock forward by `clockStepMs` before each attempt. */
      poll: (getValue, clockStepMs = 0) =>
        expect.poll(
          () => {
            clock.advance(clockStepMs);
            return getValue();
          },
          { timeout: 45_000, interval: 100 },
        ),
    });
    for (const server of servers.toReversed()) await server.stop();
  },
  /** For tests that call one pull function on a server that does not pull by itself. */
  pullContext: async ({ source, feed }, use) => {
    const { context } = await feed.startServer({ NCAA_API_URL: "" });
    const client = createClient({ ...context.settings, NCAA_API_URL: source.url });
    const problems = [];
    await use({ ...context, client, problems, reportProblem: (message) => problems.push(message) });
  },
});
