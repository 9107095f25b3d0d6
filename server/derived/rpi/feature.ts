import { getSeasonOfDate } from "@chalkline/core/games/sports";
import { rpiListSchema, rpiQuerySchema } from "@chalkline/core/schemas/rpi";

import { listSeasonTopics, resolveSeason } from "../../catalog/seasons/seasons";
import type { Feature } from "../../platform/feature";
import { loadRpi } from "./queries";

export const rpiFeature: Feature = {
  registerRoutes(routes, context) {
    routes.get(
      "/rpi",
      {
        schema: {
          summary: "Every team's RPI, from the stored games through a date",
          tags: ["Rankings"],
          querystring: rpiQuerySchema,
          response: { 200: rpiListSchema },
        },
      },
      ({ query: { sport, season, date, limit } }, reply) =>
        context.cache.sendResponse(reply, listSeasonTopics(sport), async () => {
          const seasonOfDate = date === undefined ? undefined : getSeasonOfDate(date);
          const scope = await resolveSeason(context, { sport, season: season ?? seasonOfDate });
          const { dates, table } = await loadRpi(context.database, scope, date);
          return { ...dates, teams: table.slice(0, limit) };
        }),
    );
  },
};
