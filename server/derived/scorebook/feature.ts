import { createGameRowArchiver } from "../../ingest/games/gameArchives";
import type { Feature } from "../../platform/feature";
import { updateScorebooks } from "./gameChanges";
import { moveCountedLines } from "./playerChanges";
import { queueScorebookJobs, runPendingScorebookJobs, startScorebookWorker } from "./scorebookJobs";

export const scorebookFeature: Feature = {
  eventHandlers: {
    gamesChanged: updateScorebooks,
    archivingGames: createGameRowArchiver("scoreCorrections"),
    participantsChanged: ({ database }, { gameIds }) => queueScorebookJobs(database, gameIds),
    playerMerged: moveCountedLines,
  },
  runPendingJobs: runPendingScorebookJobs,
  startWorkers: startScorebookWorker,
};
