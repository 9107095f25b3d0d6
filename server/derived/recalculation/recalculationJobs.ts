import { groupBy, uniq } from "es-toolkit";
import { sql } from "kysely";

import type { Sport } from "@chalkline/core/games/sports";

import type { WriteTransaction } from "../../platform/database/transaction";
import type { GameChangeHandler } from "../../ingest/games/gameChange";
import { listSeasons, type SportSeason } from "../../catalog/seasons/seasons";

export const RECALCULATION_TOPIC = "queue:recalculation";

/** An import runs its own jobs when it ends. Servers take them over if it is interrupted. */
const IMPORT_DELAY_SECONDS = 30;

async function insertJobs(
  transaction: WriteTransaction,
  jobs: (SportSeason & { teamIds: string[] })[],
  delaySeconds: number,
): Promise<void> {
  if (jobs.length === 0) return;
  // The database's clock, which every process shares, decides when a job is due.
  const dueAt = sql<string>`now() + make_interval(secs => ${delaySeconds})`;
  await transaction.database
    .insertInto("recalculationJobs")
    .values(jobs.map((job) => ({ ...job, dueAt })))
    .execute();
  transaction.publish(RECALCULATION_TOPIC);
}

/**
 * Schedules the power index, standings and head-to-head of `season`, which defaults to every season
 * with games, and the season stats of the players of `teamIds`.
 */
export async function scheduleRecalculation(
  transaction: WriteTransaction,
  { sport, season, teamIds = [] }: { sport: Sport; season?: number; teamIds?: string[] },
): Promise<void> {
  const seasons = season === undefined ? await listSeasons(transaction.database, sport) : [season];
  const jobs = seasons.map((jobSeason) => ({ sport, season: jobSeason, teamIds }));
  await insertJobs(transaction, jobs, 0);
}

/** Schedules one job for each season in which a game went final or a final was corrected. */
export const scheduleGameRecalculations: GameChangeHandler = async (transaction, changes) => {
  const finals = changes
    .flatMap(({ previous, current }) => (previous ? [previous, current] : [current]))
    .filter((game) => game.status === "final");
  const finalsBySeason = groupBy(finals, ({ sport, season }) => `${sport} ${season}`);
  const jobs = Object.values(finalsBySeason).flatMap((games) => {
    const teamIds = uniq(games.flatMap((game) => [game.homeId, game.awayId]));
    return games[0] ? { sport: games[0].sport, season: games[0].season, teamIds } : [];
  });
  const isImport = changes.every(({ sourceKind }) => sourceKind === "import");
  await insertJobs(transaction, jobs, isImport ? IMPORT_DELAY_SECONDS : 0);
};
