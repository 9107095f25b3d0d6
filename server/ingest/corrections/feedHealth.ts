import dayjs from "dayjs";
import { sortBy, uniqBy } from "es-toolkit";
import { sql } from "kysely";

import { STALE_GAME_AGE_MS } from "@chalkline/core/games/polling";
import type { FeedHealth, SourceHealth } from "@chalkline/core/schemas/corrections";

import type { ServerContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { GAME_COLUMNS } from "../games/gameColumns";
import { NATIONAL_SOURCE } from "../sources/nationalFeed/source";

const MAX_GAME_COUNT = 50;
const NO_ACTIVITY = { lastSuccessAt: null, lastErrorAt: null, lastError: null, errorCount: 0 };

/** Lists every source that has reported, and those that are set up but have not yet. */
async function listSources(
  database: Database,
  isNationalFeedEnabled: boolean,
): Promise<SourceHealth[]> {
  const [reportedSources, feedKeys] = await Promise.all([
    database.selectFrom("sourceHealth").selectAll().execute(),
    database.selectFrom("feedKeys").select("name").where("revokedAt", "is", null).execute(),
  ]);
  const expectedSources = [
    ...(isNationalFeedEnabled ? [NATIONAL_SOURCE] : []),
    ...feedKeys.map(({ name }) => ({ kind: "pushed", name })),
  ].map((source) => ({ ...source, ...NO_ACTIVITY }));
  const sources = uniqBy<SourceHealth, string>(
    [...reportedSources, ...expectedSources],
    ({ kind, name }) => `${kind} ${name}`,
  );
  return sortBy(sources, ["kind", "name"]);
}

export async function loadFeedHealth({
  database,
  clock,
  settings,
}: ServerContext): Promise<FeedHealth> {
  const now = dayjs(clock.now());
  const isNationalFeedEnabled = settings.NCAA_API_URL !== undefined;
  const games = database.selectFrom("games").select(GAME_COLUMNS).limit(MAX_GAME_COUNT);
  // Without a start time, a game is due by the end of its date on the west coast.
  const dueTime = sql<string>`coalesce(start_time, (date + 1)::timestamp at time zone 'America/Los_Angeles')`;

  const [sources, silentGames, overdueGames] = await Promise.all([
    listSources(database, isNationalFeedEnabled),
    games
      .where("status", "=", "live")
      .where("updatedAt", "<", now.subtract(STALE_GAME_AGE_MS, "ms").toISOString())
      .orderBy("updatedAt")
      .execute(),
    games
      .where("status", "=", "scheduled")
      .where(dueTime, ">", now.subtract(7, "day").toISOString())
      .where(dueTime, "<", now.subtract(1, "hour").toISOString())
      .orderBy(dueTime, "desc")
      .execute(),
  ]);
  return {
    checkedAt: now.toISOString(),
    isNationalFeedEnabled,
    sources,
    silentGames,
    overdueGames,
  };
}
