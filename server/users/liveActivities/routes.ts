import {
  activityRegistrationSchema,
  activityTokenSchema,
  registrationResultSchema,
} from "@chalkline/core/schemas/liveActivities";

import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import type { Routes } from "../../platform/http/routes";
import { deleteActivities, deleteExpiredActivities, storeActivity } from "./registrations";

const tags = ["Live activities"];
/** These routes need no session. The limit leaves room for a stadium behind one address. */
const config = { rateLimit: { max: 1200, timeWindow: "1 minute" } };

export function registerLiveActivityRoutes(routes: Routes, context: ServerContext): void {
  routes.put(
    "/live-activities",
    {
      config,
      schema: {
        tags,
        summary: "Start pushing a game to a live activity",
        body: activityRegistrationSchema,
        response: { 200: registrationResultSchema },
      },
    },
    async (request) => {
      if (context.pushSender) {
        await runTransaction(context, async (transaction) => {
          await deleteExpiredActivities(transaction);
          await storeActivity(transaction, request.body);
        });
      }
      return { isPushEnabled: context.pushSender !== null };
    },
  );

  routes.delete(
    "/live-activities",
    {
      config,
      schema: { tags, summary: "Stop pushing to a live activity", body: activityTokenSchema },
    },
    async (request, reply) => {
      await runTransaction(context, (transaction) =>
        deleteActivities(transaction, [request.body.token]),
      );
      return reply.status(204).send();
    },
  );
}
