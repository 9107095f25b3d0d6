import dayjs from "dayjs";
import { sql } from "kysely";

import { STALE_GAME_AGE_MS } from "@chalkline/core/games/polling";
import type { FeedHealth } from "@chalkline/core/schemas/corrections";

import type { ServerContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { GAME_COLUMNS } from "../games/gameColumns";
import { listReadHealth, listSourceHealth } from "./sourceStates";

const MAX_GAME_COUNT = 50;

/** Selects the live games with no change for 10 minutes, longest silence first. */
export function selectSilentGames(database: Database, now: Date) {
  return database
    .selectFrom("games")
    .where("status", "=", "live")
    .where("updatedAt", "<", new Date(now.getTime() - STALE_GAME_AGE_MS).toISOString())
    .orderBy("updatedAt");
}

function selectOverdueGames(database: Database, now: Date) {
  // Without a start time, a game is due by the end of its date on the west coast.
  const dueTime = sql<string>`coalesce(start_time, (date + 1)::timestamp at time zone 'America/Los_Angeles')`;
  return database
    .selectFrom("games")
    .where("status", "=", "scheduled")
    .where(dueTime, ">", dayjs(now).subtract(7, "day").toISOString())
    .where(dueTime, "<", dayjs(now).subtract(1, "hour").toISOString())
    .orderBy(dueTime, "desc");
}

export async function loadFeedHealth({
  database,
  clock,
  settings,
}: ServerContext): Promise<FeedHealth> {
  const now = clock.now();
  const isNationalFeedEnabled = settings.NCAA_API_URL !== undefined;
  const reads = isNationalFeedEnabled ? await listReadHealth(database) : null;
  const [sources, silentGames, overdueGames] = await Promise.all([
    listSourceHealth(database, reads, now),
    selectSilentGames(database, now).select(GAME_COLUMNS).limit(MAX_GAME_COUNT).execute(),
    selectOverdueGames(database, now).select(GAME_COLUMNS).limit(MAX_GAME_COUNT).execute(),
  ]);
  return {
    checkedAt: now.toISOString(),
    isNationalFeedEnabled,
    sources,
    reads: reads ?? [],
    silentGames,
    overdueGames,
  };
}
