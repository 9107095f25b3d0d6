import { pick, sortBy } from "es-toolkit";

import { comparePlayingOrder } from "@chalkline/core/games/playingOrder";
import { EMPTY_RECORD, isCountedFinal } from "@chalkline/core/games/results";
import { findRecordDifferences } from "@chalkline/core/rankings/records";
import type { Game } from "@chalkline/core/schemas/games";
import type { Player } from "@chalkline/core/schemas/players";
import type { HeadToHeadList } from "@chalkline/core/schemas/standings";
import type { TeamDetail } from "@chalkline/core/schemas/teams";

import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";
import { selectRosterPlayers } from "../players/queries";
import { findRankingHistory } from "../../derived/rankings/queries";
import { listOfficialRecords } from "../../derived/seasonInputs/officialRecords";
import { findTeamStanding } from "../../derived/standings/queries";
import { listSeasons, type SportSeason } from "../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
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

function parseUniformNumber({ number }: Player): number {
  return number && /^\d+$/.test(number) ? Number(number) : Infinity;
}

export async function loadTeamDetail(
  database: Database,
  scope: SportSeason,
  teamId: string,
): Promise<TeamDetail> {
  const { sport, season } = scope;
  const team = await loadTeam(database, scope, teamId);
  const [seasons, standing, schedule, players, rankingHistory, officialRecords] = await Promise.all(
    [
      listSeasons(database, sport),
      findTeamStanding(database, scope, team),
      findSchedule(database, season, teamId),
      selectRosterPlayers(database)
        .where((builder) => builder.and({ teamId, season }))
        .execute(),
      findRankingHistory(database, scope, teamId),
      listOfficialRecords(database, scope),
    ],
  );
  const finals = schedule.filter(isCountedFinal);
  const recordDifference = findRecordDifferences(finals, officialRecords).get(teamId) ?? null;
  const results = finals.slice(-RECENT_RESULT_COUNT).reverse();
  const roster = sortBy(players, [parseUniformNumber, "name", "id"]);
  return {
    team,
    season,
    seasons,
    standing,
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
