import type { Feature } from "../../platform/feature";
import { createGameRowMover } from "./deleteDuplicateGame";
import { moveBoxLines, publishRenamedBoxLines } from "./playerChanges";

export const gameWriterFeature: Feature = {
  eventHandlers: {
    gameMerged: createGameRowMover("gameSourceIds"),
    playerMerged: moveBoxLines,
    playersRenamed: publishRenamedBoxLines,
  },
};
