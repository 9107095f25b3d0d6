import { isTournamentStage } from "@chalkline/core/games/stages";

import type { Feature } from "../../platform/feature";
import { registerTournamentAdminRoutes } from "./adminRoutes";
import { registerTournamentRoutes } from "./routes";

export const bracketFeature: Feature = {
  registerRoutes: registerTournamentRoutes,
  registerAdminRoutes: registerTournamentAdminRoutes,
  eventHandlers: {
    gamesChanged(transaction, changes) {
      for (const { previous, current } of changes) {
        if ([previous, current].some((game) => game && isTournamentStage(game.stage)))
          transaction.publish(`bracket:${current.sport}`);
      }
      return Promise.resolve();
    },
  },
};
