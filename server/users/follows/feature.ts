import type { Feature } from "../../platform/feature";
import { moveFollows, restoreFollows } from "./moveFollows";
import { registerFollowRoutes } from "./routes";

export const followsFeature: Feature = {
  registerRoutes: registerFollowRoutes,
  eventHandlers: {
    teamMerged: ({ database }, { fromId, toId }) => moveFollows(database, "team", fromId, toId),
    playerMerged: ({ database }, { duplicateId, keptId }) =>
      moveFollows(database, "player", duplicateId, keptId),
    teamMappingUndone: ({ database }, { fromId, toId }) =>
      restoreFollows(database, "team", fromId, toId),
    playerUnmerged: ({ database }, { duplicateId, keptId }) =>
      restoreFollows(database, "player", duplicateId, keptId),
  },
};
