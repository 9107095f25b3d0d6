import {
  conferenceWeekQuerySchema,
  conferenceWeekSchema,
  standingListSchema,
  standingsQuerySchema,
} from "@chalkline/core/schemas/standings";

import type { Feature } from "../../platform/feature";
import { listSeasonTopics, resolveSeason } from "../../catalog/seasons/seasons";
import { listConferenceWeekTopics, loadConferenceWeek } from "./conferenceWeek";
import { findStandings } from "./queries";

export const standingsFeature: Feature = {
  registerRoutes(routes, context) {
    routes.get(
      "/standings",
      {
        schema: {
          summary: "Records and streaks of every team, or of one conference",
          tags: ["Standings"],
          querystring: standingsQuerySchema,
          response: { 200: standingListSchema },
        },
      },
      ({ query }, reply) =>
        context.cache.sendResponse(reply, listSeasonTopics(query.sport), async () => {
          const scope = await resolveSeason(context, query);
          const standings = await findStandings(context.database, scope, query.conferenceId);
          return { season: scope.season, standings };
        }),
    );

    routes.get(
      "/standings/series",
      {
        schema: {
          summary: "The series that a conference's teams play in one week",
          tags: ["Standings"],
          querystring: conferenceWeekQuerySchema,
          response: { 200: conferenceWeekSchema },
        },
      },
      ({ query }, reply) =>
        context.cache.sendResponse(reply, listConferenceWeekTopics(query), async () =>
          loadConferenceWeek(context.database, await resolveSeason(context, query), query),
        ),
    );
  },
};
