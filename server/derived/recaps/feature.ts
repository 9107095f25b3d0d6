import { createGameRowArchiver } from "../../ingest/games/gameArchives";
import { runTransaction } from "../../platform/database/transaction";
import type { Feature } from "../../platform/feature";
import { registerRecapAdminRoutes } from "./adminRoutes";
import { queueAffectedRecaps, queueRelabeledRecaps, queueRestructuredRecaps } from "./gameChanges";
import { keepEditedRecap } from "./keepEditedRecap";
import { BULK_RECAP_QUEUE, LIVE_RECAP_QUEUE, queueRecapRewrites } from "./queues";
import { refreshRecaps } from "./refreshRecaps";

const LIVE_JOBS_PER_BATCH = 10;
const BULK_JOBS_PER_BATCH = 1;

export const recapsFeature: Feature = {
  registerAdminRoutes: registerRecapAdminRoutes,
  queues: [LIVE_RECAP_QUEUE, BULK_RECAP_QUEUE],
  eventHandlers: {
    gamesChanged: queueAffectedRecaps,
    gamesRelabeled: queueRelabeledRecaps,
    finalsRestructured: queueRestructuredRecaps,
    archivingGames: createGameRowArchiver("recaps", ["editedBy"]),
    gameMerged: keepEditedRecap,
    participantsChanged: (transaction, { gameIds }) => queueRecapRewrites(transaction, gameIds),
    scorebooksChanged: (transaction, { gameIds }) => queueRecapRewrites(transaction, gameIds),
  },
  startWorkers(context) {
    function handleJobs(jobs: { gameIds: string[] }[]) {
      const gameIds = jobs.flatMap((job) => job.gameIds);
      return runTransaction(context, (transaction) => refreshRecaps(transaction, gameIds));
    }
    context.jobs.startWorker(LIVE_RECAP_QUEUE, LIVE_JOBS_PER_BATCH, handleJobs);
    context.jobs.startWorker(BULK_RECAP_QUEUE, BULK_JOBS_PER_BATCH, handleJobs);
  },
};
