import { uniqBy } from "es-toolkit";
import { sql } from "kysely";

import { calculatePollRankings, type Poll } from "@chalkline/core/rankings/polls";
import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";

import { upsertRows } from "../../platform/database/bulkWrites";
import { acquireLocks } from "../../platform/database/locks";
import { replaceRows } from "../../platform/database/replaceRows";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { SportSeason } from "../../catalog/seasons/seasons";
import { POLL_ORIGINS, type PollOrigin } from "./tables";

export function findSeasonPolls(database: Database, scope: SportSeason): Promise<Poll[]> {
  return database
    .selectFrom("rankings")
    .select([
      "date",
      sql<string>`min(poll_name)`.as("name"),
      sql<Poll["ranks"]>`json_agg(json_build_object('teamId', team_id, 'rank', rank))`.as("ranks"),
    ])
    .where((builder) => builder.and({ ...scope, system: "poll" }))
    .groupBy("date")
    .execute();
}

/** Locks the sport's polls until the transaction ends, and finds the one of `date`. */
export async function lockPollDate({ database }: WriteTransaction, sport: Sport, date: string) {
  await acquireLocks(database, [`polls:${sport}`]);
  return database
    .selectFrom("pollOrigins")
    .innerJoin("rankings", (join) =>
      join
        .onRef("rankings.sport", "=", "pollOrigins.sport")
        .onRef("rankings.date", "=", "pollOrigins.date"),
    )
    .select(["origin", sql<string>`poll_name`.as("name")])
    .where("rankings.sport", "=", sport)
    .where("rankings.date", "=", date)
    .where("system", "=", "poll")
    .limit(1)
    .executeTakeFirst();
}

/**
 * Stores a poll in place of the sport's poll of the same date, and updates the movement of later
 * ones. `season` defaults to that of `date`. A team that is listed twice keeps its first rank.
 * Returns false, and stores nothing, if the date has a poll from a higher origin.
 */
export async function storePoll(
  transaction: WriteTransaction,
  poll: Poll & { sport: Sport; season?: number },
  origin: PollOrigin = "import",
): Promise<boolean> {
  const { database } = transaction;
  const { sport, name, date, season = getSeasonOfDate(date) } = poll;
  const scope = { sport, season, system: "poll" } as const;
  const current = await lockPollDate(transaction, sport, date);
  if (current && POLL_ORIGINS.indexOf(current.origin) > POLL_ORIGINS.indexOf(origin)) return false;
  await upsertRows(database, "pollOrigins", ["sport", "date"], [{ sport, date, origin }]);

  const storedPolls = await findSeasonPolls(database, scope);
  const otherPolls = storedPolls.filter((stored) => stored.date !== date);
  const ranks = uniqBy(poll.ranks, (row) => row.teamId);
  const rankings = calculatePollRankings([...otherPolls, { name, date, ranks }]);
  const rows = rankings.map((ranking) => ({ ...scope, ...ranking, rating: null }));
  const changedRows = await replaceRows(database, "rankings", scope, rows);
  if (changedRows.length > 0) {
    transaction.publish(`polls:${sport}`);
    await transaction.emit("seasonChanged", { sport, season });
  }
  return true;
}
