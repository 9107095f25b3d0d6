import type { Feature } from "../../platform/feature";
import { registerAccountRoutes } from "./accountRoutes";
import { startCleanUp } from "./cleanUp";
import { registerAccountCommands } from "./commands";
import { registerSignInRoutes } from "./signInRoutes";

export const accountsFeature: Feature = {
  registerCommands: registerAccountCommands,

  registerRoutes(routes, context) {
    registerSignInRoutes(routes, context);
    registerAccountRoutes(routes, context);
  },
  startWorkers: startCleanUp,
};
