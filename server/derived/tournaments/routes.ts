import { getTeamSport, type Sport } from "@chalkline/core/games/sports";
import { bracketSchema } from "@chalkline/core/schemas/bracket";
import { idParamsSchema, seasonQuerySchema } from "@chalkline/core/schemas/common";
import { teamQuerySchema } from "@chalkline/core/schemas/teams";
import {
  conferenceTournamentQuerySchema,
  conferenceTournamentSchema,
  teamPostseasonSchema,
  tournamentSchema,
  tournamentSummarySchema,
} from "@chalkline/core/schemas/tournament";
import { summarizeTournament } from "@chalkline/core/tournaments/progress";

import { listSeasonTopics, resolveSeason } from "../../catalog/seasons/seasons";
import { redirectMappedTeams } from "../../ingest/corrections/mappedTeams";
import type { ServerContext } from "../../platform/context";
import type { Topic } from "../../platform/database/topics";
import type { Routes } from "../../platform/http/routes";
import { loadConferenceTournament, loadTeamPostseason } from "./postseason";
import { loadBracket, loadNationalTournament, loadTournament } from "./queries";

const tags = ["Tournament"];

const SCHEMAS = {
  bracket: {
    summary: "The World Series bracket",
    tags,
    querystring: seasonQuerySchema,
    response: { 200: bracketSchema },
  },
  tournament: {
    summary: "The regionals, the super regionals and the World Series",
    tags,
    querystring: seasonQuerySchema,
    response: { 200: tournamentSchema },
  },
  summary: {
    summary: "The national tournament's current round, dates and champion",
    tags,
    querystring: seasonQuerySchema,
    response: { 200: tournamentSummarySchema },
  },
  conference: {
    summary: "A conference tournament's games and champion",
    tags,
    querystring: conferenceTournamentQuerySchema,
    response: { 200: conferenceTournamentSchema },
  },
  team: {
    summary: "How far a team went in each tournament",
    tags,
    params: idParamsSchema,
    querystring: teamQuerySchema,
    response: { 200: teamPostseasonSchema },
  },
};

function listTopics(sport: Sport): Topic[] {
  return [`bracket:${sport}`, ...listSeasonTopics(sport)];
}

export function registerTournamentRoutes(routes: Routes, context: ServerContext): void {
  const { cache, database } = context;
  redirectMappedTeams(routes, context);

  routes.get("/bracket", { schema: SCHEMAS.bracket }, ({ query }, reply) =>
    cache.sendResponse(reply, listTopics(query.sport), async () =>
      loadBracket(database, await resolveSeason(context, query)),
    ),
  );

  routes.get("/tournament", { schema: SCHEMAS.tournament }, ({ query }, reply) =>
    cache.sendResponse(reply, listTopics(query.sport), async () =>
      loadTournament(database, await resolveSeason(context, query)),
    ),
  );

  routes.get("/tournament/summary", { schema: SCHEMAS.summary }, ({ query }, reply) =>
    cache.sendResponse(reply, listTopics(query.sport), async () => {
      const scope = await resolveSeason(context, query);
      const { sites } = await loadNationalTournament(database, scope);
      return { season: scope.season, ...summarizeTournament(sites) };
    }),
  );

  routes.get("/conference-tournament", { schema: SCHEMAS.conference }, ({ query }, reply) =>
    cache.sendResponse(reply, listTopics(query.sport), async () =>
      loadConferenceTournament(database, await resolveSeason(context, query), query.conferenceId),
    ),
  );

  routes.get("/teams/:id/postseason", { schema: SCHEMAS.team }, ({ params, query }, reply) => {
    const sport = getTeamSport(params.id);
    return cache.sendResponse(reply, listTopics(sport), async () =>
      loadTeamPostseason(database, await resolveSeason(context, { sport, ...query }), params.id),
    );
  });
}
