import { pick } from "es-toolkit";

import { comparePlayingOrder } from "@chalkline/core/games/playingOrder";
import { EMPTY_RECORD, isCountedFinal } from "@chalkline/core/games/results";
import { findRecordDifferences } from "@chalkline/core/rankings/records";
import type { Game } from "@chalkline/core/schemas/games";
import type { HeadToHeadList } from "@chalkline/core/schemas/standings";
import type { TeamDetail } from "@chalkline/core/schemas/teams";

import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";
import { findRankingHistory } from "../../derived/rankings/queries";
import { listOfficialRecords } from "../../derived/seasonInputs/officialRecords";
import { findConferencePosition, findTeamStanding } from "../../derived/standings/queries";
import { listSeasons, type SportSeason } from "../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
import { loadRoster } from "./roster";
import { loadTeam } from "./teamDirectory";

const RECENT_RESULT_COUNT = 10;

export async function findSchedule(
  database: Database,
  season: number,
  teamId: string,
): Promise<Game[]> {
  const games = await database
    .selectFrom("games")
    .select(GAME_COLUMNS)
    .where("season", "=", season)
    .where((builder) => builder.or({ homeId: teamId, awayId: teamId }))
    .execute();
  return games.sort(comparePlayingOrder);
}

export async function loadTeamDetail(
  database: Database,
  scope: SportSeason,
  teamId: string,
): Promise<TeamDetail> {
  const { sport, season } = scope;
  const team = await loadTeam(database, scope, teamId);
  const [seasons, standing, conferencePosition, schedule, roster, rankingHistory, officialRecords] =
    await Promise.all([
      listSeasons(database, sport),
      findTeamStanding(database, scope, team),
      findConferencePosition(database, scope, team),
      findSchedule(database, season, teamId),
      loadRoster(database, season, teamId),
      findRankingHistory(database, scope, teamId),
      listOfficialRecords(database, scope),
    ]);
  const finals = schedule.filter(isCountedFinal);
  const recordDifference = findRecordDifferences(finals, officialRecords).get(teamId) ?? null;
  const results = finals.slice(-RECENT_RESULT_COUNT).reverse();
  return {
    team,
    season,
    seasons,
    standing,
    conferencePosition,
    recordDifference,
    schedule,
    results,
    roster,
    rankingHistory,
  };
}

export async function loadHeadToHead(
  database: Database,
  scope: SportSeason,
  teamId: string,
): Promise<HeadToHeadList> {
  const { season } = scope;
  const { conferenceId } = await loadTeam(database, scope, teamId);
  const [teams, records, schedule] = await Promise.all([
    selectSeasonTeams(database, scope).where("teams.id", "<>", teamId).execute(),
    database
      .selectFrom("headToHead")
      .selectAll()
      .where((builder) => builder.and({ ...scope, teamId }))
      .execute(),
    findSchedule(database, season, teamId),
  ]);
  // A source may count a game against a team outside the conference as a conference game.
  const opponents = teams.filter(
    (team) =>
      (conferenceId !== null && team.conferenceId === conferenceId) ||
      records.some((row) => row.opponentId === team.id),
  );
  const headToHead = opponents.map(({ id: opponentId }) => {
    const record = records.find((row) => row.opponentId === opponentId) ?? EMPTY_RECORD;
    const games = schedule.filter((game) => [game.homeId, game.awayId].includes(opponentId));
    return { teamId, opponentId, ...pick(record, ["wins", "losses", "ties"]), games };
  });
  return { season, headToHead };
}
