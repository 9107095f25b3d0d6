import { SPORTS } from "@chalkline/core/games/sports";
import {
  leaderListSchema,
  leadersQuerySchema,
  leaderSummaryQuerySchema,
  leaderSummarySchema,
} from "@chalkline/core/schemas/leaders";

import { listStatsTopics } from "../../derived/stats/queries";
import type { Feature } from "../../platform/feature";
import { loadLeaderList, loadLeaderSummary } from "./leaderBoards";

export const leadersFeature: Feature = {
  eventHandlers: {
    playersRenamed(transaction) {
      for (const sport of SPORTS) transaction.publish(`stats:${sport}`);
      return Promise.resolve();
    },
  },

  registerRoutes(routes, context) {
    const { cache } = context;

    routes.get(
      "/leaders",
      {
        schema: {
          summary: "The top 100 players or teams in one stat",
          tags: ["Leaders"],
          querystring: leadersQuerySchema,
          response: { 200: leaderListSchema },
        },
      },
      ({ query }, reply) =>
        cache.sendResponse(reply, listStatsTopics(query.sport), () =>
          loadLeaderList(context, query),
        ),
    );

    routes.get(
      "/leaders/summary",
      {
        schema: {
          summary: "The top five players or teams in every stat",
          tags: ["Leaders"],
          querystring: leaderSummaryQuerySchema,
          response: { 200: leaderSummarySchema },
        },
      },
      ({ query }, reply) =>
        cache.sendResponse(reply, listStatsTopics(query.sport), () =>
          loadLeaderSummary(context, query),
        ),
    );
  },
};
