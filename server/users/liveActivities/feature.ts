import { createGameRowMover } from "../../ingest/games/deleteDuplicateGame";
import type { Feature } from "../../platform/feature";
import { activityPushQueue, queueActivityPushes } from "./pushQueue";
import { registerLiveActivityRoutes } from "./routes";
import { sendPushes } from "./sendPushes";

/** More than the games of the busiest day, so that no game waits for another's response. */
const BATCH_SIZE = 1000;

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
    context.jobs.startWorker(activityPushQueue, BATCH_SIZE, (jobs) =>
      sendPushes(context, pushSender, jobs),
    );
  },
};
