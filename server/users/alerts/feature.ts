import { createGameRowArchiver } from "../../ingest/games/gameArchives";
import type { QueueDefinition } from "../../platform/jobs/jobQueue";
import { runTransaction } from "../../platform/database/transaction";
import type { Feature } from "../../platform/feature";
import { copyMergedEvents, deleteExpiredEvents } from "./announcedEvents";
import { announceEvent } from "./announceEvent";
import { gameEventSchema, listGameEvents, type GameEvent } from "./gameEvents";
import { deleteExpiredMessages } from "./messages";
import { registerAlertRoutes } from "./routes";

const BATCH_SIZE = 50;

/** The feed's transaction only stores a job, so its duration does not depend on follower counts. */
const gameEventQueue: QueueDefinition<GameEvent> = {
  name: "game-events",
  dataSchema: gameEventSchema,
};

export const alertsFeature: Feature = {
  registerRoutes: registerAlertRoutes,
  queues: [gameEventQueue],

  eventHandlers: {
    archivingGames: createGameRowArchiver("announcedEvents"),
    gameMerged: copyMergedEvents,
    async gamesChanged(transaction, changes) {
      const events = changes.flatMap((change) => listGameEvents(change, transaction.now));
      await transaction.enqueueJobs(
        gameEventQueue,
        events.map((data) => ({ data })),
      );
    },
  },

  startWorkers: (context) =>
    context.jobs.startWorker(gameEventQueue, BATCH_SIZE, async (events) => {
      const oldestFirst = events.toSorted((a, b) =>
        a.game.updatedAt.localeCompare(b.game.updatedAt),
      );
      for (const event of oldestFirst) {
        await runTransaction(context, (transaction) => announceEvent(transaction, event));
      }
      await runTransaction(context, async (transaction) => {
        await deleteExpiredMessages(transaction);
        await deleteExpiredEvents(transaction);
      });
    }),
};
