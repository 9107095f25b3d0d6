import { runTransaction } from "../../platform/database/transaction";
import type { Feature } from "../../platform/feature";
import { updateBrackets } from "./gameChanges";
import { linkBracketGames } from "./linkGames";
import { bracketLinkQueue, queueBracketLinking } from "./linkQueue";
import { registerBracketAdminRoutes, registerBracketRoutes } from "./routes";

export const bracketFeature: Feature = {
  registerRoutes: registerBracketRoutes,
  registerAdminRoutes: registerBracketAdminRoutes,
  queues: [bracketLinkQueue],
  eventHandlers: { gamesChanged: updateBrackets, bracketOpenersChanged: queueBracketLinking },
  startWorkers: (context) =>
    context.jobs.startWorker(bracketLinkQueue, 1, async (keys) => {
      for (const key of keys) {
        await runTransaction(context, (transaction) => linkBracketGames(transaction, key));
      }
    }),
};
