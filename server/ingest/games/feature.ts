import type { EventHandler } from "../../platform/database/events";
import { replaceId } from "../../platform/database/replaceId";
import type { Feature } from "../../platform/feature";
import { createGameRowMover } from "./deleteDuplicateGame";
import { createGameRowArchiver } from "./gameArchives";
import { moveRosterEntries } from "./gameRosterEntries";
import { moveBoxLines, publishRenamedBoxLines } from "./playerChanges";

const GAME_TABLES = [
  "boxLines",
  "gamePlays",
  "gameFeedStates",
  "gameSourceIds",
  "gameCorrections",
  "gameBaselines",
] as const;

const archiveGameRows: EventHandler<"archivingGames"> = async (transaction, archives) => {
  for (const table of GAME_TABLES) await createGameRowArchiver(table)(transaction, archives);
};

export const gameWriterFeature: Feature = {
  eventHandlers: {
    archivingGames: archiveGameRows,
    gamesChanged: moveRosterEntries,
    gameMerged: createGameRowMover("gameSourceIds"),
    playerMerged: moveBoxLines,
    playersRenamed: publishRenamedBoxLines,
    async teamMerged({ database }, mapping) {
      await replaceId(database, "voidedGames", "homeId", mapping);
      await replaceId(database, "voidedGames", "awayId", mapping);
    },
  },
};
