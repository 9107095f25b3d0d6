import { seasonQuerySchema } from "@chalkline/core/schemas/common";
import { teamDirectorySchema } from "@chalkline/core/schemas/teams";

import type { Feature } from "../feature";
import { listSeasonTopics, resolveSeason } from "./seasons";
import { loadTeamDirectory } from "./teamDirectory";

export const teamsFeature: Feature = {
  registerRoutes(routes, context) {
    const { cache, database } = context;

    routes.get(
      "/teams",
      {
        schema: {
          summary: "Every team and conference of a sport, with records and ranks",
          tags: ["Teams"],
          querystring: seasonQuerySchema,
          response: { 200: teamDirectorySchema },
        },
      },
      ({ query }, reply) =>
        cache.sendResponse(reply, listSeasonTopics(query.sport), async () =>
          loadTeamDirectory(database, await resolveSeason(context, query)),
        ),
    );
  },
};
