import { createGameRowMover } from "../../ingest/games/deleteDuplicateGame";
import type { Feature } from "../../platform/feature";
import { activityPushQueue, queueActivityPushes } from "./pushQueue";
import { registerLiveActivityRoutes } from "./routes";
import { sendPushes } from "./sendPushes";

const BATCH_SIZE = 50;

export const liveActivitiesFeature: Feature = {
  registerRoutes: registerLiveActivityRoutes,
  queues: [activityPushQueue],
  eventHandlers: {
    gamesChanged: queueActivityPushes,
    gameMerged: createGameRowMover("liveActivities"),
  },

  startWorkers(context) {
    const { pushSender } = context;
    if (!pushSender) return;
    context.jobs.startWorker(activityPushQueue, BATCH_SIZE, (jobs) => {
      const gameIds = jobs.map((job) => job.gameId);
      return sendPushes(context, pushSender, gameIds);
    });
  },
};
