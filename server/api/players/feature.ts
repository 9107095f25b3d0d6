import { SPORTS } from "@chalkline/core/games/sports";
import { idParamsSchema } from "@chalkline/core/schemas/common";
import { playerDetailSchema } from "@chalkline/core/schemas/players";
import { playerStatsQuerySchema, playerStatsSchema } from "@chalkline/core/schemas/playerStats";

import { listStatsTopics } from "../../derived/stats/queries";
import type { Feature } from "../../platform/feature";
import { redirectMergedIds } from "../../platform/http/redirects";
import { loadPlayerStats } from "./playerStats";
import { findMergeTargetId, loadPlayerDetail } from "./queries";

export const playersFeature: Feature = {
  registerRoutes(routes, { cache, database }) {
    redirectMergedIds(routes, (playerId) => findMergeTargetId(database, playerId));

    routes.get(
      "/players/:id",
      {
        schema: {
          summary: "A player with season stats and career game log",
          tags: ["Players"],
          params: idParamsSchema,
          response: { 200: playerDetailSchema },
        },
      },
      ({ params }, reply) =>
        cache.sendResponse(reply, [`player:${params.id}`, "verifications"], () =>
          loadPlayerDetail(database, params.id),
        ),
    );

    routes.get(
      "/players/:id/stats",
      {
        schema: {
          summary: "A player's ranks and splits in one season",
          tags: ["Players"],
          params: idParamsSchema,
          querystring: playerStatsQuerySchema,
          response: { 200: playerStatsSchema },
        },
      },
      ({ params, query }, reply) =>
        cache.sendResponse(reply, [`player:${params.id}`, ...SPORTS.flatMap(listStatsTopics)], () =>
          loadPlayerStats(database, params.id, query.season),
        ),
    );
  },
};
