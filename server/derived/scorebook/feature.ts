import type { Feature } from "../../platform/feature";
import { updateScorebooks } from "./gameChanges";
import { moveCountedLines } from "./playerChanges";
import { queueScorebookJobs, runPendingScorebookJobs, startScorebookWorker } from "./scorebookJobs";

export const scorebookFeature: Feature = {
  eventHandlers: {
    gamesChanged: updateScorebooks,
    participantsChanged: ({ database }, { gameIds }) => queueScorebookJobs(database, gameIds),
    playerMerged: moveCountedLines,
  },
  runPendingJobs: runPendingScorebookJobs,
  startWorkers: startScorebookWorker,
};
