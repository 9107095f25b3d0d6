import { afterAll, beforeAll, beforeEach } from "vitest";

import { buildBattingLine, buildFinalSnapshot } from "./corrections";
import { postGames } from "./games";
import { startTestServer } from "./testServer";

const WINNING_PITCHER = {
  side: "home",
  type: "pitch",
  name: "Al Roe",
  decision: "W",
  stats: { IP: "9" },
};

/**
 * Starts one server for a test file. Each test gets a home team of its own, for which "Samuel Doe"
 * (`keptId`, number 4) batted in one game and "Sammy Doe" (`duplicateId`, number 14) in the next.
 */
export function usePlayerPages() {
  let token, slugs, day;
  const pages = {
    requestAsAdmin: (method, path, body) =>
      pages.server.request(method, `/admin/players${path}`, { token, body }),
    merge: (overrides) =>
      pages.requestAsAdmin("POST", "/merge", {
        keptId: pages.keptId,
        duplicateId: pages.duplicateId,
        ...overrides,
      }),
    undoMerge: (duplicateId = pages.duplicateId) =>
      pages.requestAsAdmin("DELETE", `/merges/${duplicateId}`),

    async getPage(playerId) {
      await pages.server.context.runPendingJobs();
      return pages.server.getJson(`/players/${playerId}`);
    },

    /** Posts the team's next game, in which each of `batters`, a name and a number, has a line. */
    async postBatters(batters, overrides) {
      const box = [...batters.map((batter) => buildBattingLine(...batter)), WINNING_PITCHER];
      const snapshot = buildFinalSnapshot({
        home: pages.slug,
        away: "Rust College",
        date: `2025-03-${day++}`,
        box,
        ...overrides,
      });
      const [{ gameId }] = await postGames(pages.server, [snapshot]);
      const detail = await pages.server.getJson(`/games/${gameId}`);
      return { gameId, playerId: detail.box.find((line) => line.type === "bat").playerId };
    },

    /** Resolves to a function that lists the ids that the new follower follows. */
    async createFollower(playerIds) {
      const session = await pages.server.createSession(`fan@${pages.slug}.example.com`);
      const options = { token: session.token };
      for (const targetId of playerIds) {
        await pages.server.request("PUT", "/follows", {
          ...options,
          body: { targetType: "player", targetId },
        });
      }
      return async () =>
        (await pages.server.getJson("/follows", options)).follows.map(({ targetId }) => targetId);
    },

    async storeClaim(playerId, status) {
      const schoolEmail = `athlete${playerId}@example.edu`;
      const { user } = await pages.server.createSession(schoolEmail);
      const claim = { userId: user.id, playerId, status, schoolEmail, updatedAt: new Date() };
      await pages.server.context.database.insertInto("claims").values(claim).execute();
    },
  };

  beforeAll(async () => {
    pages.server = await startTestServer();
    ({ token } = await pages.server.createSession("admin@chalkline.test", "admin"));
    const { teams } = await pages.server.getJson("/teams?sport=baseball&season=2025");
    slugs = teams.filter((team) => team.divisionOne).map(({ id }) => id.replace("baseball-", ""));
  });
  beforeEach(async () => {
    [pages.slug, day] = [slugs.shift(), 10];
    pages.keptId = (await pages.postBatters([["Samuel Doe", "4"]])).playerId;
    const { playerId, gameId } = await pages.postBatters([["Sammy Doe", "14"]]);
    Object.assign(pages, { duplicateId: playerId, duplicateGameId: gameId });
  });
  afterAll(() => pages.server.stop());
  return pages;
}
