import type { Feature } from "../../../platform/feature";
import { createGameRowMover } from "../../games/deleteDuplicateGame";
import { registerPullCommand } from "./commands";
import { registerLogoRoute } from "./logos";
import { startPuller } from "./puller";

export const nationalFeedFeature: Feature = {
  eventHandlers: { gameMerged: createGameRowMover("pulledGames") },

  registerRoutes: registerLogoRoute,
  registerCommands: registerPullCommand,
  startWorkers(context) {
    const url = context.settings.NCAA_API_URL;
    if (url) return startPuller(context, url);
  },
};
