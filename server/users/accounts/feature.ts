import type { Feature } from "../../platform/feature";
import { registerAccountRoutes } from "./accountRoutes";
import { startCleanUp } from "./cleanUp";
import { registerSignInRoutes } from "./signInRoutes";

export const accountsFeature: Feature = {
  registerRoutes(routes, context) {
    registerSignInRoutes(routes, context);
    registerAccountRoutes(routes, context);
  },
  startWorkers: startCleanUp,
};
