import { groupBy, uniq } from "es-toolkit";

import type { Game } from "@chalkline/core/schemas/games";

import { blockGameDeletion } from "../../ingest/games/gameDeletionLock";
import type { DataContext } from "../../platform/context";
import { insertMissingRows } from "../../platform/database/bulkWrites";
import { acquireLocks } from "../../platform/database/locks";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { StopFunction } from "../../platform/feature";
import { attemptJobs, selectSuspendedKeys } from "../../platform/jobs/jobAttempts";
import { startPeriodicTask } from "../../platform/jobs/periodicTask";
import { storeScorebooks } from "./storeScorebooks";

const QUEUE_NAME = "scorebook";
/** A worker runs one batch an interval, so a backlog takes a bounded share of the process. */
const JOBS_PER_BATCH = 25;
const BATCH_INTERVAL_MS = 500;

export function queueScorebookJobs(database: Database, gameIds: string[]): Promise<void> {
  return insertMissingRows(
    database,
    "scorebookJobs",
    gameIds.map((gameId) => ({ gameId })),
  );
}

/** Excludes scorebook jobs until the transaction ends. */
export function lockScorebookJobs(database: Database): Promise<void> {
  return acquireLocks(database, ["scorebook-jobs"]);
}

async function announceFinals(transaction: WriteTransaction, finals: Game[]): Promise<void> {
  if (finals.length === 0) return;
  for (const { id } of finals) transaction.publish(`game:${id}`);
  const finalsBySeason = groupBy(finals, ({ sport, season }) => `${sport} ${season}`);
  for (const games of Object.values(finalsBySeason)) {
    if (!games[0]) continue;
    const { sport, season } = games[0];
    const teamIds = uniq(games.flatMap((game) => [game.homeId, game.awayId]));
    await transaction.emit("seasonChanged", { sport, season, teamIds });
  }
  await transaction.emit("scorebooksChanged", { gameIds: finals.map((game) => game.id) });
}

/** Takes the newest jobs, so that a live game never waits for a backlog. */
async function lockNewestJobs({ database }: WriteTransaction): Promise<string[]> {
  await blockGameDeletion(database);
  await lockScorebookJobs(database);
  const jobs = await database
    .selectFrom("scorebookJobs")
    .select("gameId")
    .where("gameId", "not in", selectSuspendedKeys(database, QUEUE_NAME))
    .orderBy("id", "desc")
    .limit(JOBS_PER_BATCH)
    .execute();
  return uniq(jobs.map((job) => job.gameId));
}

async function runGameJobs(transaction: WriteTransaction, gameIds: string[]): Promise<number> {
  await transaction.database.deleteFrom("scorebookJobs").where("gameId", "in", gameIds).execute();
  const games = await storeScorebooks(transaction, gameIds);
  const finals = games.map(({ game }) => game).filter((game) => game.status === "final");
  await announceFinals(transaction, finals);
  return gameIds.length;
}

/** Resolves to the number of games whose jobs ran. */
async function runJobBatch(context: DataContext): Promise<number> {
  const batch = { queue: QUEUE_NAME, lockJobs: lockNewestJobs, runJobs: runGameJobs };
  return (await attemptJobs(context, batch)) ?? 0;
}

export async function runPendingScorebookJobs(context: DataContext): Promise<void> {
  let gameCount;
  do {
    gameCount = await runJobBatch(context);
  } while (gameCount > 0);
}

export function startScorebookWorker(context: DataContext): StopFunction {
  return startPeriodicTask(context, {
    name: QUEUE_NAME,
    intervalMs: BATCH_INTERVAL_MS,
    async run() {
      await runJobBatch(context);
    },
  });
}
