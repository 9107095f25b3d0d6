import { compact, pick } from "es-toolkit";

import { comparePlayingOrder } from "@chalkline/core/games/playingOrder";
import type { ConferenceTournament, TeamPostseason } from "@chalkline/core/schemas/tournament";
import { listUsableGames } from "@chalkline/core/tournaments/bracketGames";
import {
  findConferenceChampionId,
  findTitleGame,
} from "@chalkline/core/tournaments/conferenceChampion";
import { formatConferenceTournamentName } from "@chalkline/core/tournaments/names";
import { findConferenceRun, listNationalRuns } from "@chalkline/core/tournaments/teamPostseason";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { listSeasonConferences } from "../../catalog/teams/conferences";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { loadNationalTournament, selectBracketGames, type NationalTournament } from "./queries";

async function resolveConferenceTournament(
  database: Database,
  scope: SportSeason,
  conferenceId: string,
  { fieldTeamIds }: NationalTournament,
) {
  const conferences = await listSeasonConferences(database, scope);
  const members = await selectSeasonTeams(database, scope)
    .where("membership.conferenceId", "=", conferenceId)
    .execute();
  const memberIds = members.map(({ id }) => id);
  const games = await selectBracketGames(database, scope)
    .where("stage", "=", "conference_tournament")
    .where("homeId", "=", (builder) => builder.fn.any(builder.val(memberIds)))
    .execute();
  const bidIds = memberIds.filter((teamId) => fieldTeamIds?.includes(teamId));
  const usableGames = listUsableGames(games);
  return {
    name: formatConferenceTournamentName(conferences.find(({ id }) => id === conferenceId)?.name),
    games: games.sort(comparePlayingOrder),
    championId: findConferenceChampionId(usableGames, bidIds),
    titleGameId: findTitleGame(usableGames, bidIds)?.id ?? null,
  };
}

export async function loadConferenceTournament(
  database: Database,
  scope: SportSeason,
  conferenceId: string,
): Promise<ConferenceTournament> {
  const national = await loadNationalTournament(database, scope);
  const tournament = await resolveConferenceTournament(database, scope, conferenceId, national);
  return { ...tournament, games: tournament.games.map((game) => pick(game, GAME_COLUMNS)) };
}

export async function loadTeamPostseason(
  database: Database,
  scope: SportSeason,
  teamId: string,
): Promise<TeamPostseason> {
  const team = await selectSeasonTeams(database, scope)
    .where("teams.id", "=", teamId)
    .executeTakeFirst();
  if (!team) throw createNotFoundError("team");

  const national = await loadNationalTournament(database, scope);
  const conferenceTournament = team.conferenceId
    ? await resolveConferenceTournament(database, scope, team.conferenceId, national)
    : null;
  const conferenceRun = conferenceTournament && findConferenceRun(conferenceTournament, teamId);
  const nationalRuns = listNationalRuns(national.sites, teamId);
  return {
    season: scope.season,
    runs: compact([conferenceRun, ...nationalRuns]),
    isInField: nationalRuns.length > 0 || (national.fieldTeamIds?.includes(teamId) ?? null),
  };
}
