import { groupBy, uniq } from "es-toolkit";
import { sql } from "kysely";

import type { SeasonChange } from "../../catalog/seasons/events";
import type { EventHandler } from "../../platform/database/events";
import type { WriteTransaction } from "../../platform/database/transaction";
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

export async function scheduleRecalculation(
  transaction: WriteTransaction,
  { sport, season, teamIds = [] }: SeasonChange,
): Promise<void> {
  const seasons = season === undefined ? await listSeasons(transaction.database, sport) : [season];
  const jobs = seasons.map((jobSeason) => ({ sport, season: jobSeason, teamIds }));
  await insertJobs(transaction, jobs, 0);
}

/** Schedules one job for each season in which a game went final or a final was corrected. */
export const scheduleGameRecalculations: EventHandler<"gamesChanged"> = async (
  transaction,
  changes,
) => {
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
