import type { Feature } from "../../platform/feature";
import { registerFeedAdminRoutes } from "./feedRoutes";
import { registerGameAdminRoutes } from "./gameRoutes";
import { registerPlayerAdminRoutes } from "./playerRoutes";
import { registerTeamNameRoutes } from "./teamNameRoutes";

export const correctionsFeature: Feature = {
  registerAdminRoutes(routes, context) {
    registerFeedAdminRoutes(routes, context);
    registerGameAdminRoutes(routes, context);
    registerPlayerAdminRoutes(routes, context);
    registerTeamNameRoutes(routes, context);
  },
};
