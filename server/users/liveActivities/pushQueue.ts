import { randomUUID } from "node:crypto";

import { z } from "zod";

import type { Game } from "@chalkline/core/schemas/games";

import type { EventHandler } from "../../platform/database/events";
import type { JobRequest, QueueDefinition } from "../../platform/jobs/jobQueue";
import type { GameChange } from "../../ingest/games/gameChange";
import { countRuns } from "./activityPush";

const COALESCING_INTERVAL = "5 seconds";
const MAX_RETRY_COUNT = 30;
const MAX_RETRY_DELAY_SECONDS = 60;

const pushJobSchema = z.object({ gameId: z.string(), retryCount: z.number().optional() });
export type PushJob = z.infer<typeof pushJobSchema>;

/** The "short" policy keeps one waiting job for each `singletonKey`. A job sends the latest state. */
export const activityPushQueue: QueueDefinition<PushJob> = {
  name: "live-activity-pushes",
  dataSchema: pushJobSchema,
  options: { policy: "short" },
};

export function buildImmediateJob(game: Pick<Game, "id">): JobRequest<PushJob> {
  return { data: { gameId: game.id }, singletonKey: randomUUID() };
}

/** Repeats each of `failedJobs` that has retries left, with exponential backoff. */
export function buildRetryJobs(failedJobs: PushJob[]): JobRequest<PushJob>[] {
  return failedJobs
    .map(({ gameId, retryCount = 0 }) => ({ gameId, retryCount: retryCount + 1 }))
    .filter(({ retryCount }) => retryCount <= MAX_RETRY_COUNT)
    .map((data) => ({
      data,
      singletonKey: `retry:${data.gameId}`,
      startAfter: `${Math.min(2 ** data.retryCount, MAX_RETRY_DELAY_SECONDS)} seconds`,
    }));
}

function buildJob({ previous, current }: GameChange): JobRequest<PushJob> {
  const isRoutine =
    previous?.status === current.status && countRuns(previous) === countRuns(current);
  if (!isRoutine) return buildImmediateJob(current);
  return {
    data: { gameId: current.id },
    singletonKey: current.id,
    startAfter: COALESCING_INTERVAL,
  };
}

/** Queues a push at once for a change of score or status, and coalesces all other changes. */
export const queueActivityPushes: EventHandler<"gamesChanged"> = async (transaction, changes) => {
  const liveChanges = changes.filter(({ previous }) => previous?.status === "live");
  if (liveChanges.length === 0) return;
  const pinnedGames = await transaction.database
    .selectFrom("games")
    .select("id")
    .where(
      "id",
      "in",
      liveChanges.map(({ current }) => current.id),
    )
    .where("id", "in", transaction.database.selectFrom("liveActivities").select("gameId"))
    .execute();
  const pinnedIds = new Set(pinnedGames.map(({ id }) => id));
  const jobs = liveChanges.filter(({ current }) => pinnedIds.has(current.id)).map(buildJob);
  await transaction.enqueueJobs(activityPushQueue, jobs);
};
