import { chunk } from "es-toolkit";

import { LEADER_STATS } from "@chalkline/core/leaders/leaderStats";
import { listSortValues } from "@chalkline/core/leaders/sortValues";
import type { TeamCoverage } from "@chalkline/core/schemas/coverage";
import type { SeasonStats } from "@chalkline/core/schemas/players";
import { groupGamesByTeam } from "@chalkline/core/seasons/gameGroups";
import {
  calculateCoverage,
  calculatePlayerLines,
  calculateTeamTotals,
} from "@chalkline/core/stats/teamSeason";

import { awaitAll } from "../../platform/awaitAll";
import { replaceRows } from "../../platform/database/replaceRows";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { SportSeason } from "../../catalog/seasons/seasons";
import type { RecalculationStep } from "../seasonInputs/seasonInputs";
import { loadTeamGames, type TeamFinal } from "./teamGames";

const CONCURRENT_TEAM_COUNT = 8;

type TeamSeason = SportSeason & { teamId: string };

async function storeSortValues(
  database: Database,
  scope: TeamSeason,
  players: SeasonStats[],
  coverage: TeamCoverage,
): Promise<void> {
  const { season, teamId } = scope;
  const lists = LEADER_STATS.map((stat) => ({ stat, ...listSortValues(players, stat, coverage) }));
  const leaderValues = lists.flatMap(({ stat, ranked }) =>
    ranked.map((entry) => ({ ...scope, stat, ...entry })),
  );
  const distributions = lists.map(({ stat, ranked, qualified }) => ({
    ...scope,
    stat,
    rankedValues: ranked.map((entry) => entry.sortValue),
    qualifiedValues: qualified.map((entry) => entry.sortValue),
  }));
  await replaceRows(database, "leaderValues", { season, teamId }, leaderValues);
  await replaceRows(
    database,
    "statDistributions",
    { season, teamId },
    players.length > 0 ? distributions : [],
  );
}

/** Rebuilds one team's totals, and its players' season lines and leader values. */
async function recalculateTeam(
  transaction: WriteTransaction,
  scope: TeamSeason,
  finals: TeamFinal[],
): Promise<void> {
  const { database } = transaction;
  const { sport, season, teamId } = scope;
  const games = await loadTeamGames(database, finals, { teamId });
  const coverage = calculateCoverage(games);
  const players = calculatePlayerLines(games, sport).map((lines) => ({ season, teamId, ...lines }));
  const totals = { ...scope, ...calculateTeamTotals(games, sport), coverage };

  await replaceRows(database, "teamStats", scope, games.length > 0 ? [totals] : []);
  await storeSortValues(database, scope, players, coverage);
  const changedLines = await replaceRows(database, "seasonStats", { season, teamId }, players);
  for (const { playerId } of changedLines) transaction.publish(`player:${playerId}`);
  transaction.publish(`stats:${sport}`);
}

export const recalculateSeasonStats: RecalculationStep = async (transaction, inputs) => {
  const finalsByTeam = groupGamesByTeam(await inputs.loadFinals());
  // With several teams at once, this process sums one team's lines while PostgreSQL serves another's.
  for (const teamIds of chunk([...inputs.changedTeamIds], CONCURRENT_TEAM_COUNT)) {
    await awaitAll(
      teamIds.map((teamId) =>
        recalculateTeam(transaction, { ...inputs.scope, teamId }, finalsByTeam.get(teamId) ?? []),
      ),
    );
  }
};
