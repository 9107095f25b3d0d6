import type { Feature } from "../../platform/feature";
import { createGameRowMover } from "../games/deleteDuplicateGame";
import { redirectMergedGames } from "../games/mergedGames";
import { registerFeedAdminRoutes } from "./feedRoutes";
import { registerGameAdminRoutes } from "./gameRoutes";
import { registerTeamNameRoutes } from "./teamNameRoutes";
import { registerVoidRoutes } from "./voidRoutes";

export const correctionsFeature: Feature = {
  eventHandlers: { gameMerged: createGameRowMover("correctionHistory") },

  registerAdminRoutes(routes, context) {
    redirectMergedGames(routes, context.database);
    registerFeedAdminRoutes(routes, context);
    registerGameAdminRoutes(routes, context);
    registerTeamNameRoutes(routes, context);
    registerVoidRoutes(routes, context);
  },
};
