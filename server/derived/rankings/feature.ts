import { rankingListSchema, rankingsQuerySchema } from "@chalkline/core/schemas/rankings";

import type { Feature } from "../../platform/feature";
import { listSeasonTopics, resolveSeason } from "../../catalog/seasons/seasons";
import { findLatestPoll, findLatestRankings } from "./queries";
import { loadRankingList } from "./rankingList";

export const rankingsFeature: Feature = {
  registerRoutes(routes, context) {
    routes.get(
      "/rankings",
      {
        schema: {
          summary: "The latest week of the poll or the power index",
          tags: ["Rankings"],
          querystring: rankingsQuerySchema,
          response: { 200: rankingListSchema },
        },
      },
      ({ query }, reply) =>
        context.cache.sendResponse(reply, listSeasonTopics(query.sport), async () => {
          const scope = await resolveSeason(context, query);
          const rows =
            query.system === "poll" && query.season === undefined
              ? await findLatestPoll(context.database, scope)
              : await findLatestRankings(context.database, scope, query.system);
          return loadRankingList(context.database, scope.season, rows);
        }),
    );
  },
};
