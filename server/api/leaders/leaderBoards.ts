import { hasMissingGames, summarizeCoverage } from "@chalkline/core/leaders/coverage";
import {
  LEADER_STATS,
  type LeaderStat,
  parseLeaderStat,
} from "@chalkline/core/leaders/leaderStats";
import { rankLeaders } from "@chalkline/core/leaders/rankLeaders";
import type {
  Leader,
  LeaderBoard,
  LeaderList,
  LeadersQuery,
  LeaderSummary,
  LeaderSummaryQuery,
} from "@chalkline/core/schemas/leaders";
import { getFigure, getPartialGameCount } from "@chalkline/core/stats/seasonFigures";

import { resolveSeason } from "../../catalog/seasons/seasons";
import type { DataContext } from "../../platform/context";
import { type Candidate, type CandidatePool, loadCandidatePool } from "./candidates";

const LIST_LENGTH = 100;
const SUMMARY_LENGTH = 5;

function buildLeader(
  { stat, line, rank, playerId, name, teamId, value }: Candidate & { rank: number },
  isBoxMissing: boolean,
): Leader {
  const { key, supportingKeys } = parseLeaderStat(stat);
  const isPartialKey = (figureKey: string) => getPartialGameCount(line, figureKey) !== undefined;
  // A team's wins come from its scores.
  const needsBoxScores = playerId !== null || key !== "W";
  return {
    rank,
    playerId,
    name,
    teamId,
    value,
    isPartial: isPartialKey(key) || (needsBoxScores && isBoxMissing),
    figures: Object.fromEntries(supportingKeys.map((other) => [other, getFigure(line, other)])),
    partialKeys: supportingKeys.filter(isPartialKey),
  };
}

function buildBoard(
  { teams, listCandidates }: CandidatePool,
  stat: LeaderStat,
  limit: number,
): LeaderBoard {
  const { category } = parseLeaderStat(stat);
  const incompleteTeamIds = new Set(
    teams.filter((team) => hasMissingGames(team.coverage, category)).map((team) => team.id),
  );
  const { leaders, moreTiedCount } = rankLeaders(listCandidates(stat), stat, limit);
  return {
    stat,
    leaders: leaders.map((leader) => buildLeader(leader, incompleteTeamIds.has(leader.teamId))),
    moreTiedCount,
  };
}

function buildCoverage({ teams }: CandidatePool): LeaderSummary["coverage"] {
  const coverages = teams.map((team) => team.coverage);
  return {
    batting: summarizeCoverage(coverages, "batting"),
    pitching: summarizeCoverage(coverages, "pitching"),
  };
}

export async function loadLeaderList(
  context: DataContext,
  query: LeadersQuery,
): Promise<LeaderList> {
  const scope = await resolveSeason(context, query);
  const boardQuery = { ...query, stats: [query.stat], limit: LIST_LENGTH };
  const pool = await loadCandidatePool(context.database, scope, boardQuery);
  const board = buildBoard(pool, query.stat, LIST_LENGTH);
  return { season: scope.season, coverage: buildCoverage(pool), ...board };
}

export async function loadLeaderSummary(
  context: DataContext,
  query: LeaderSummaryQuery,
): Promise<LeaderSummary> {
  const scope = await resolveSeason(context, query);
  const boardQuery = { ...query, stats: LEADER_STATS, limit: SUMMARY_LENGTH };
  const pool = await loadCandidatePool(context.database, scope, boardQuery);
  const boards = LEADER_STATS.map((stat) => buildBoard(pool, stat, SUMMARY_LENGTH));
  return { season: scope.season, coverage: buildCoverage(pool), boards };
}
