import PQueue from "p-queue";

import type { SportSeason } from "../../../catalog/seasons/seasons";
import { finishBulkLoad } from "../csv/finishBulkLoad";
import { getScoreboardDate, listSeasonDates } from "./calendar";
import { hasStatus } from "./client";
import { listSeasonPulledGames } from "./pulledGames";
import { pullGameDetails } from "./pullGameDetails";
import { pullPublishedRecords } from "./pullPublishedRecords";
import { pullScoreboard } from "./pullScoreboard";
import { describeReadFailure } from "./readFailures";
import type { PullContext } from "./source";
import { TASK_CONCURRENCY } from "./taskRunner";

const MAX_PROGRESS_LINE_COUNT = 20;

interface SeasonPullContext extends PullContext {
  reportProgress: (message: string) => void;
}

interface Read {
  subject: string;
  run(): Promise<unknown>;
}

async function runRead(context: SeasonPullContext, read: Read): Promise<void> {
  try {
    await read.run();
  } catch (error) {
    await context.reportProblem(describeReadFailure(read.subject, error));
  }
}

async function runReads(context: SeasonPullContext, label: string, reads: Read[]): Promise<void> {
  const progressStep = Math.ceil(reads.length / MAX_PROGRESS_LINE_COUNT);
  let finishedCount = 0;
  await new PQueue({ concurrency: TASK_CONCURRENCY }).addAll(
    reads.map((read) => async () => {
      await runRead(context, read);
      if (++finishedCount % progressStep === 0 || finishedCount === reads.length) {
        context.reportProgress(`${label}: ${finishedCount} of ${reads.length}`);
      }
    }),
  );
}

function pullScoreboards(context: SeasonPullContext, { sport, season }: SportSeason) {
  const reads = listSeasonDates(season).map((date) => ({
    subject: `${sport} scoreboard of ${date}`,
    run: () => pullScoreboard(context, sport, date),
  }));
  return runReads(context, "Scoreboards", reads);
}

async function pullDetails(context: SeasonPullContext, scope: SportSeason): Promise<void> {
  const today = getScoreboardDate(context.clock.now());
  const games = await listSeasonPulledGames(context.database, scope, today);
  let missingCount = 0;
  const reads = games.map((game) => ({
    subject: `details of game ${game.sourceId}`,
    run: () =>
      pullGameDetails(context, game).catch((error: unknown) => {
        if (!hasStatus(error, 404)) throw error;
        missingCount++;
      }),
  }));
  await runReads(context, "Game details", reads);
  if (missingCount > 0) context.reportProgress(`Games without details (404): ${missingCount}`);
}

async function pullRecords(context: SeasonPullContext, scope: SportSeason): Promise<void> {
  const { season, throughDate, records } = await pullPublishedRecords(context, scope.sport);
  context.reportProgress(
    season === scope.season
      ? `Published records: ${records.length} teams, through ${throughDate}`
      : `Published records: the source has only those of ${season}`,
  );
}

/** Reads a season once and updates the derived tables. A failed read is reported, and stops no other. */
export async function pullSeason(context: SeasonPullContext, scope: SportSeason): Promise<void> {
  await pullScoreboards(context, scope);
  await runRead(context, {
    subject: `${scope.sport} records`,
    run: () => pullRecords(context, scope),
  });
  await pullDetails(context, scope);
  context.reportProgress("Calculating the power index, standings and season stats");
  await finishBulkLoad(context);
}
