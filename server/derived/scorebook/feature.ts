import { createGameRowArchiver } from "../../ingest/games/gameArchives";
import type { Feature } from "../../platform/feature";
import { updateScorebooks } from "./gameChanges";
import {
  moveCountedLines,
  publishCountedGameLogs,
  queuePlayerTeamGames,
  queueRenamedPlayerGames,
  queueUnmatchedGames,
} from "./playerChanges";
import { queueScorebookJobs, runPendingScorebookJobs, startScorebookWorker } from "./scorebookJobs";

export const scorebookFeature: Feature = {
  eventHandlers: {
    gamesChanged: updateScorebooks,
    archivingGames: createGameRowArchiver("scoreCorrections"),
    participantsChanged: ({ database }, { gameIds }) => queueScorebookJobs(database, gameIds),
    playerMerged: moveCountedLines,
    playerUnmerged: ({ database }, { duplicateId }) => queuePlayerTeamGames(database, duplicateId),
    playersRenamed: queueRenamedPlayerGames,
    rosterEntriesAdded: ({ database }, rosters) => queueUnmatchedGames(database, rosters),
    gameLogsChanged: publishCountedGameLogs,
  },
  runPendingJobs: runPendingScorebookJobs,
  startWorkers: startScorebookWorker,
};
