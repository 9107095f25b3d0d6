import { sql } from "kysely";

import { groupGames, listTeamIds } from "@chalkline/core/seasons/gameGroups";
import { isCalledOff } from "@chalkline/core/seasons/scheduleGame";

import type { SeasonChange } from "../../catalog/seasons/events";
import type { EventHandler } from "../../platform/database/events";
import type { WriteTransaction } from "../../platform/database/transaction";
import { listSeasons, type SportSeason } from "../../catalog/seasons/seasons";
import { hasChangedField, type GameChange } from "../../ingest/games/gameChange";
import { REPORTED_COLUMNS } from "../seasonInputs/seasonInputs";

export const RECALCULATION_TOPIC = "queue:recalculation";

/** An import runs its own jobs when it ends. Servers take them over if it is interrupted. */
const IMPORT_DELAY_SECONDS = 30;

const STRUCTURE_INPUT_COLUMNS = [
  "season",
  "date",
  "startTime",
  "gameNumber",
  "homeId",
  "awayId",
  ...REPORTED_COLUMNS,
] as const;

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

/** Stores a job that wakes no worker, so it runs with the next job or the next periodic retry. */
export async function scheduleRetry(
  { database }: WriteTransaction,
  scope: SportSeason,
): Promise<void> {
  await database
    .insertInto("recalculationJobs")
    .values({ ...scope, teamIds: [], dueAt: sql`now()` })
    .execute();
}

/** A game's start, a pitch and a run cannot change derived data. */
function canChangeSeason(change: GameChange): boolean {
  const { previous, current } = change;
  return (
    !previous ||
    [previous.status, current.status].includes("final") ||
    isCalledOff(previous) !== isCalledOff(current) ||
    hasChangedField(change, STRUCTURE_INPUT_COLUMNS)
  );
}

/** Schedules one job for each season whose finals or schedule changed. */
export const scheduleGameRecalculations: EventHandler<"gamesChanged"> = async (
  transaction,
  changes,
) => {
  const changedGames = changes
    .filter(canChangeSeason)
    .flatMap(({ previous, current }) => (previous ? [previous, current] : [current]));
  const jobs = groupGames(changedGames, ({ sport, season }) => `${sport} ${season}`).map(
    (games) => ({
      sport: games[0].sport,
      season: games[0].season,
      teamIds: listTeamIds(games.filter((game) => game.status === "final")),
    }),
  );
  const isImport = changes.every(({ sourceKind }) => sourceKind === "import");
  await insertJobs(transaction, jobs, isImport ? IMPORT_DELAY_SECONDS : 0);
};
