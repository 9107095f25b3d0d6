import { dateDecisionsSchema } from "@chalkline/core/schemas/decisions";
import { scoreboardQuerySchema } from "@chalkline/core/schemas/games";

import type { Feature } from "../../platform/feature";
import { loadDateDecisions } from "./queries";

/** Apart from the scoreboard, which changes with every pitch and which names would enlarge by a third. */
export const decisionsFeature: Feature = {
  registerRoutes(routes, { cache, database }) {
    routes.get(
      "/games/decisions",
      {
        schema: {
          summary: "List the pitching decisions of one date's finals",
          tags: ["Games"],
          querystring: scoreboardQuerySchema,
          response: { 200: dateDecisionsSchema },
        },
      },
      ({ query }, reply) =>
        cache.sendResponse(reply, ["decisions", `schedule:${query.sport}`], () =>
          loadDateDecisions(database, query),
        ),
    );
  },
  eventHandlers: {
    gamesChanged(transaction, changes) {
      const hasFinal = changes.some(({ current }) => current.status === "final");
      if (hasFinal) transaction.publish("decisions");
      return Promise.resolve();
    },
    scorebooksChanged(transaction) {
      transaction.publish("decisions");
      return Promise.resolve();
    },
  },
};
