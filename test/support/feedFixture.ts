import dayjs from "dayjs";
import { sql } from "kysely";
import { afterAll, beforeAll, beforeEach } from "vitest";

import { applyGameUpdates } from "../../server/ingest/games/applyGameUpdates";
import { buildSnapshot, postGames } from "./games";
import { createTestClock, startTestServer } from "./testServer";

const VISIBLE_TABLES = ["teams", "games", "game_plays", "box_lines", "players", "roster_entries"];

/**
 * Starts one server for a test file. Each test gets a `date` of its own, which its snapshots and
 * reads default to, so that tests do not see each other's games.
 */
export function useFeedFixture() {
  const feed = {
    server: null,
    clock: createTestClock(),
    date: "2025-01-01",
    addDays: (dayCount) => dayjs(feed.date).add(dayCount, "day").format("YYYY-MM-DD"),
    buildTime: (time) => `${feed.date}T${time}:00.000Z`,
    buildSnapshot: (overrides) => buildSnapshot({ date: feed.date, ...overrides }),

    /** Posts one snapshot to the JSON feed, and resolves to its result. */
    postGame: async (overrides, feedKey) =>
      (await postGames(feed.server, [feed.buildSnapshot(overrides)], feedKey))[0],

    /** Applies one snapshot from a second source of the given kind, and resolves to its result. */
    async applyGame(kind, overrides) {
      const updates = [feed.buildSnapshot(overrides)];
      return (await applyGameUpdates(feed.server.context, updates, { name: "second", kind }))[0];
    },

    getDetail: ({ gameId }) => feed.server.getJson(`/games/${gameId}`),
    getGame: async (result) => (await feed.getDetail(result)).game,

    /** Resolves to a date's baseball games, by game number. */
    async listGames(date = feed.date) {
      const { games } = await feed.server.getJson(`/games?sport=baseball&date=${date}`);
      return games.toSorted((a, b) => a.gameNumber - b.gameNumber);
    },

    /** Resolves to a checksum of everything that feeds write and clients can see. */
    async hashStoredData() {
      // Derived features write to `games` too.
      await feed.server.context.runPendingJobs();
      const checksums = VISIBLE_TABLES.map(
        (table) =>
          sql`(select md5(string_agg(row::text, '' order by row::text)) from ${sql.id(table)} as row) as ${sql.id(table)}`,
      );
      return (await sql`select ${sql.join(checksums)}`.execute(feed.server.context.database))
        .rows[0];
    },
  };
  beforeAll(async () => {
    feed.server = await startTestServer({ clock: feed.clock });
  });
  beforeEach(() => {
    feed.date = feed.addDays(7);
  });
  afterAll(() => feed.server.stop());
  return feed;
}

export function buildBattingLine(name, overrides = {}) {
  return { side: "home", type: "bat", name, stats: { AB: 4, H: 1 }, ...overrides };
}

export function buildPitchingLine(name, overrides = {}) {
  return { side: "home", type: "pitch", name, stats: { IP: "4.2", ER: 1 }, ...overrides };
}

export function buildPlay(seq, overrides = {}) {
  return { seq, inning: 1, half: "top", text: `Play ${seq}.`, ...overrides };
}
