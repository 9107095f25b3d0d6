import type { Feature } from "../../platform/feature";
import { createGameRowMover } from "../games/deleteDuplicateGame";
import { registerFeedAdminRoutes } from "./feedRoutes";
import { registerGameAdminRoutes } from "./gameRoutes";
import { registerPlayerAdminRoutes } from "./playerRoutes";
import { registerTeamNameRoutes } from "./teamNameRoutes";

export const correctionsFeature: Feature = {
  eventHandlers: { gameMerged: createGameRowMover("correctionHistory") },

  registerAdminRoutes(routes, context) {
    registerFeedAdminRoutes(routes, context);
    registerGameAdminRoutes(routes, context);
    registerPlayerAdminRoutes(routes, context);
    registerTeamNameRoutes(routes, context);
  },
};
