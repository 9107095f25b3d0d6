import { replaceId } from "../../platform/database/replaceId";
import type { Feature } from "../../platform/feature";
import { createGameRowMover } from "../games/deleteDuplicateGame";
import { runRosterChecks, startRosterCheckWorker } from "./rosterCheckWorker";
import { registerPlayerAdminRoutes } from "./routes";

export const playerCorrectionsFeature: Feature = {
  registerAdminRoutes: registerPlayerAdminRoutes,
  eventHandlers: {
    gameMerged: createGameRowMover("mergedBoxLines"),
    teamMerged: ({ database }, mapping) =>
      replaceId(database, "mergedRosterEntries", "teamId", mapping),
  },
  runPendingJobs: runRosterChecks,
  startWorkers: startRosterCheckWorker,
};
