import { keyBy, pick } from "es-toolkit";

import { EMPTY_RECORD } from "@chalkline/core/games/results";
import type { Team, TeamDirectory } from "@chalkline/core/schemas/teams";

import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { findLatestPoll, findLatestRankings } from "../../derived/rankings/queries";
import { selectStandings } from "../../derived/standings/queries";
import { listSeasons, type SportSeason } from "../../catalog/seasons/seasons";
import { listSeasonConferences } from "../../catalog/teams/conferences";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";

/** A sport's teams, or only the one with `teamId`, with their records and ranks in a season. */
async function findTeams(database: Database, scope: SportSeason, teamId?: string): Promise<Team[]> {
  const query = selectSeasonTeams(database, scope)
    .select(["sport", "name", "short", "abbreviation", "nickname", "aliases"])
    .select(["logoUrl", "primaryColor", "secondaryColor"]);
  const [teams, standings, poll, powerIndex] = await Promise.all([
    (teamId ? query.where("teams.id", "=", teamId) : query).execute(),
    selectStandings(database, scope).execute(),
    findLatestPoll(database, scope),
    findLatestRankings(database, scope, "power"),
  ]);
  const standingsByTeam = keyBy(standings, (row) => row.teamId);
  const pollByTeam = keyBy(poll, (row) => row.teamId);
  const powerIndexByTeam = keyBy(powerIndex, (row) => row.teamId);
  return teams.map((team) => ({
    ...team,
    record: pick(standingsByTeam[team.id] ?? EMPTY_RECORD, ["wins", "losses", "ties"]),
    pollRank: pollByTeam[team.id]?.rank ?? null,
    powerRank: powerIndexByTeam[team.id]?.rank ?? null,
  }));
}

export async function loadTeam(
  database: Database,
  scope: SportSeason,
  teamId: string,
): Promise<Team> {
  const [team] = await findTeams(database, scope, teamId);
  if (!team) throw createNotFoundError("team");
  return team;
}

export async function loadTeamDirectory(
  database: Database,
  scope: SportSeason,
): Promise<TeamDirectory> {
  const [teams, seasons, conferences] = await Promise.all([
    findTeams(database, scope),
    listSeasons(database, scope.sport),
    listSeasonConferences(database, scope),
  ]);
  const activeConferenceIds = new Set(teams.map((team) => team.conferenceId));
  return {
    season: scope.season,
    seasons,
    conferences: conferences
      .filter(({ id }) => activeConferenceIds.has(id))
      .sort((first, second) => first.name.localeCompare(second.name, "en")),
    teams,
  };
}
