import { uniqBy } from "es-toolkit";
import { sql } from "kysely";

import { calculatePollRankings, type Poll } from "@chalkline/core/rankings/polls";
import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";

import { acquireLocks } from "../../platform/database/locks";
import { replaceRows } from "../../platform/database/replaceRows";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { SportSeason } from "../../catalog/seasons/seasons";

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

/**
 * Stores a poll in place of the sport's poll of the same date, and updates the movement of later
 * ones. `season` defaults to the year of `date`. A team that is listed twice keeps its first rank.
 */
export async function storePoll(
  transaction: WriteTransaction,
  poll: Poll & { sport: Sport; season?: number },
): Promise<void> {
  const { database } = transaction;
  const { sport, name, date, season = getSeasonOfDate(date) } = poll;
  const scope = { sport, season, system: "poll" } as const;
  await acquireLocks(database, [`polls:${sport}`]);

  const storedPolls = await findSeasonPolls(database, scope);
  const otherPolls = storedPolls.filter((stored) => stored.date !== date);
  const ranks = uniqBy(poll.ranks, (row) => row.teamId);
  const rankings = calculatePollRankings([...otherPolls, { name, date, ranks }]);
  const rows = rankings.map((ranking) => ({ ...scope, ...ranking, rating: null }));
  const changedRows = await replaceRows(database, "rankings", scope, rows);
  if (changedRows.length > 0) transaction.publish(`polls:${sport}`);
}
