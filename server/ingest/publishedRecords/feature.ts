import type { Feature } from "../../platform/feature";
import { createGameRowMover } from "../games/deleteDuplicateGame";

/** Its tables name only teams of the directory, which are never merged away. */
export const publishedRecordsFeature: Feature = {
  eventHandlers: { gameMerged: createGameRowMover("incompleteRows") },
};
