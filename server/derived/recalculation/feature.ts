import type { Feature } from "../../platform/feature";
import { scheduleGameRecalculations, scheduleRecalculation } from "./recalculationJobs";
import { runPendingRecalculations, startRecalculationWorker } from "./recalculationWorker";

export const recalculationFeature: Feature = {
  eventHandlers: { gamesChanged: scheduleGameRecalculations, seasonChanged: scheduleRecalculation },
  runPendingJobs: runPendingRecalculations,
  startWorkers: startRecalculationWorker,
};
