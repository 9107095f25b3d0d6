import { getTeamSport } from "@chalkline/core/games/sports";
import { idParamsSchema } from "@chalkline/core/schemas/common";
import { teamQuerySchema } from "@chalkline/core/schemas/teams";
import { teamStatsSchema } from "@chalkline/core/schemas/teamStats";

import { resolveSeason } from "../../catalog/seasons/seasons";
import { listStatsTopics } from "../../derived/stats/queries";
import { redirectMappedTeams } from "../../ingest/corrections/mappedTeams";
import type { Feature } from "../../platform/feature";
import { loadTeamStats } from "./queries";

export const teamStatsFeature: Feature = {
  registerRoutes(routes, context) {
    redirectMappedTeams(routes, context);

    routes.get(
      "/teams/:id/stats",
      {
        schema: {
          summary: "The season lines of a team's players, and their totals",
          tags: ["Teams"],
          params: idParamsSchema,
          querystring: teamQuerySchema,
          response: { 200: teamStatsSchema },
        },
      },
      ({ params: { id }, query }, reply) => {
        const sport = getTeamSport(id);
        return context.cache.sendResponse(
          reply,
          [`team:${id}`, "verifications", ...listStatsTopics(sport)],
          async () =>
            loadTeamStats(context.database, await resolveSeason(context, { sport, ...query }), id),
        );
      },
    );
  },
};
