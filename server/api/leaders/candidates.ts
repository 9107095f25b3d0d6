import { sql } from "kysely";

import { findTeamValue } from "@chalkline/core/leaders/eligibility";
import { type LeaderStat, parseLeaderStat } from "@chalkline/core/leaders/leaderStats";
import type { TeamCoverage } from "@chalkline/core/schemas/coverage";
import type { Leader, LeaderSummaryQuery } from "@chalkline/core/schemas/leaders";
import type { SeasonLine } from "@chalkline/core/schemas/players";
import { getFigure } from "@chalkline/core/stats/seasonFigures";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
import { listTopPlayers } from "../../derived/stats/queries";
import type { Database } from "../../platform/database/schema";

interface BoardQuery extends LeaderSummaryQuery {
  stats: LeaderStat[];
  limit: number;
}

export interface Candidate extends Pick<Leader, "playerId" | "name" | "teamId" | "value"> {
  stat: LeaderStat;
  line: SeasonLine;
}

export interface CandidatePool {
  teams: { id: string; coverage: TeamCoverage }[];
  listCandidates: (stat: LeaderStat) => Candidate[];
}

/** Selects the team with `teamId`, else those in Division I. */
function selectTeams(database: Database, scope: SportSeason, { teamId, conferenceId }: BoardQuery) {
  return database
    .selectFrom(selectSeasonTeams(database, scope).select("name").clearOrderBy().as("team"))
    .select("id")
    .where((builder) =>
      builder.and({ conferenceId, ...(teamId ? { id: teamId } : { divisionOne: true }) }),
    );
}

/** A team has no row before its first final. */
function listCoverages(database: Database, scope: SportSeason, teamIds: string[]) {
  return database
    .selectFrom("teamStats")
    .select(["teamId as id", "coverage"])
    .where((builder) => builder.and(scope))
    .where("teamId", "=", sql<string>`any(${teamIds})`)
    .execute();
}

async function loadPlayerCandidates(
  database: Database,
  scope: SportSeason,
  query: BoardQuery,
): Promise<CandidatePool> {
  const teamIds = (await selectTeams(database, scope, query).execute()).map((team) => team.id);
  const [teams, players] = await Promise.all([
    listCoverages(database, scope, teamIds),
    listTopPlayers(database, scope, { ...query, teamIds }),
  ]);
  const candidates = players.flatMap((player) => {
    const value = getFigure(player.line, parseLeaderStat(player.stat).key);
    return value === null ? [] : { value, ...player };
  });
  return { teams, listCandidates: (stat) => candidates.filter((player) => player.stat === stat) };
}

async function loadTeamCandidates(
  database: Database,
  scope: SportSeason,
  query: BoardQuery,
): Promise<CandidatePool> {
  const teams = await selectTeams(database, scope, query)
    .innerJoin("teamStats", "teamStats.teamId", "team.id")
    .select(["name", "coverage", "batting", "pitching"])
    .where((builder) => builder.and(scope))
    .execute();
  function listCandidates(stat: LeaderStat): Candidate[] {
    const candidates = teams.map((team) => {
      const value = findTeamValue(team, stat, team.coverage);
      if (value === null) return null;
      const line = team[parseLeaderStat(stat).category];
      return { stat, playerId: null, name: team.name, teamId: team.id, value, line };
    });
    return candidates.filter((candidate) => candidate !== null);
  }
  return { teams, listCandidates };
}

/** The teams in `query`, and at least its first `limit` players or teams in each of `stats`. */
export function loadCandidatePool(database: Database, scope: SportSeason, query: BoardQuery) {
  const load = query.subject === "teams" ? loadTeamCandidates : loadPlayerCandidates;
  return load(database, scope, query);
}
