import type { NotNull } from "kysely";

import { calculatePowerRankings } from "@chalkline/core/rankings/powerIndex";
import { calculateHeadToHead, calculateStandings } from "@chalkline/core/rankings/standings";

import { replaceRows } from "../../platform/database/replaceRows";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { SportSeason } from "../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";

/** Rebuilds a season's power index, standings and head-to-head records from its finals. */
export async function recalculateResults(
  transaction: WriteTransaction,
  scope: SportSeason,
): Promise<void> {
  const { database } = transaction;
  const finals = await database
    .selectFrom("games")
    .select(["date", "startTime", "gameNumber", "homeId", "awayId", "homeRuns", "awayRuns"])
    .select(["neutral", "conferenceGame", "postseason"])
    .where((builder) => builder.and({ ...scope, status: "final" }))
    .$narrowType<{ homeRuns: NotNull; awayRuns: NotNull }>()
    .execute();
  const teams = await selectSeasonTeams(database, scope).execute();
  const ratedTeamIds = teams.filter((team) => team.divisionOne).map((team) => team.id);
  const conferenceIds = new Map(teams.map((team) => [team.id, team.conferenceId]));

  const powerScope = { ...scope, system: "power" } as const;
  const rankings = calculatePowerRankings(finals, ratedTeamIds).map((row) => ({
    ...powerScope,
    ...row,
    pollName: null,
  }));
  const standings = calculateStandings(finals, conferenceIds).map((row) => ({ ...scope, ...row }));
  const records = calculateHeadToHead(finals, conferenceIds).map((row) => ({ ...scope, ...row }));

  await replaceRows(database, "rankings", powerScope, rankings);
  await replaceRows(database, "standings", scope, standings);
  await replaceRows(database, "headToHead", scope, records);
  // Published even if no row changed: previews show the scores of earlier meetings.
  transaction.publish(`results:${scope.sport}`);
}
