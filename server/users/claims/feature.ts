import type { Feature } from "../../platform/feature";
import { registerClaimAdminRoutes } from "./adminRoutes";
import { decisionMailQueue, sendDecisionMail } from "./decisionNotices";
import { moveClaims, restoreClaims } from "./moveClaims";
import { registerClaimRoutes } from "./routes";

export const claimsFeature: Feature = {
  registerRoutes: registerClaimRoutes,
  registerAdminRoutes: registerClaimAdminRoutes,
  queues: [decisionMailQueue],
  eventHandlers: { playerMerged: moveClaims, playerUnmerged: restoreClaims },
  startWorkers: (context) =>
    context.jobs.startWorker(decisionMailQueue, 1, async (jobs) => {
      for (const job of jobs) await sendDecisionMail(context, job);
    }),
};
