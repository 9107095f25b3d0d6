import { idParamsSchema, seasonQuerySchema } from "@chalkline/core/schemas/common";
import { resumeSchema } from "@chalkline/core/schemas/rpi";
import { headToHeadListSchema } from "@chalkline/core/schemas/standings";
import {
  teamDetailSchema,
  teamDirectorySchema,
  teamQuerySchema,
} from "@chalkline/core/schemas/teams";
import { getTeamSport } from "@chalkline/core/games/sports";

import type { Feature } from "../../platform/feature";
import { listSeasonTopics, resolveSeason } from "../../catalog/seasons/seasons";
import { redirectMappedTeams } from "../../ingest/corrections/mappedTeams";
import { loadResume } from "./resume";
import { loadHeadToHead, loadTeamDetail } from "./teamDetail";
import { loadTeamDirectory } from "./teamDirectory";

const TEAM_ROUTES = [
  {
    path: "/teams/:id",
    summary: "A team with its schedule, roster, ranking history and results",
    responseSchema: teamDetailSchema,
    load: loadTeamDetail,
  },
  {
    path: "/teams/:id/head-to-head",
    summary: "A team's results against each conference opponent",
    responseSchema: headToHeadListSchema,
    load: loadHeadToHead,
  },
  {
    path: "/teams/:id/resume",
    summary: "A team's RPI, its games by quadrant, and its rank after the next game",
    responseSchema: resumeSchema,
    load: loadResume,
  },
];

export const teamsFeature: Feature = {
  registerRoutes(routes, context) {
    const { cache, database } = context;
    redirectMappedTeams(routes, context);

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

    for (const { path, summary, responseSchema, load } of TEAM_ROUTES) {
      const schema = {
        summary,
        tags: ["Teams"],
        params: idParamsSchema,
        querystring: teamQuerySchema,
        response: { 200: responseSchema },
      };
      routes.get(path, { schema }, ({ params, query }, reply) => {
        const sport = getTeamSport(params.id);
        return cache.sendResponse(
          reply,
          [`team:${params.id}`, "verifications", ...listSeasonTopics(sport)],
          async () => load(database, await resolveSeason(context, { sport, ...query }), params.id),
        );
      });
    }
  },
};
