import type { Feature } from "../../platform/feature";
import { registerClaimAdminRoutes } from "./adminRoutes";
import { decisionMailQueue, sendDecisionMail } from "./decisionNotices";
import { moveClaims } from "./moveClaims";
import { registerClaimRoutes } from "./routes";

export const claimsFeature: Feature = {
  registerRoutes: registerClaimRoutes,
  registerAdminRoutes: registerClaimAdminRoutes,
  queues: [decisionMailQueue],
  eventHandlers: { playerMerged: moveClaims },
  startWorkers: (context) =>
    context.jobs.startWorker(decisionMailQueue, 1, async (jobs) => {
      for (const job of jobs) await sendDecisionMail(context, job);
    }),
};
