import { sql } from "kysely";

import { getTeamSport } from "@chalkline/core/games/sports";
import { findPlayerValue } from "@chalkline/core/leaders/eligibility";
import { parseLeaderStat, type LeaderStat } from "@chalkline/core/leaders/leaderStats";
import { rankLeaders } from "@chalkline/core/leaders/rankLeaders";
import { calculateCoverage, calculatePlayerLines } from "@chalkline/core/stats/teamSeason";

import type { Database } from "../../platform/database/schema";
import { loadTeamGames, type TeamFinal } from "./teamGames";

export interface TeamLeader {
  stat: LeaderStat;
  playerId: string;
  name: string;
  value: number;
  /** How many finals have box scores for the stat, unless all of them do. */
  partialGameCount: number | null;
}

/** The team's leader in each of `stats` over `finals`. A stat in which no one ranks is left out. */
export async function loadTeamLeaders(
  database: Database,
  teamId: string,
  finals: TeamFinal[],
  stats: readonly LeaderStat[],
): Promise<TeamLeader[]> {
  const games = await loadTeamGames(database, finals, { teamId, includesFielding: false });
  const coverage = calculateCoverage(games);
  const linesByPlayer = new Map(
    calculatePlayerLines(games, getTeamSport(teamId)).map((lines) => [lines.playerId, lines]),
  );
  const players = await database
    .selectFrom("players")
    .select(["id as playerId", "name"])
    .where("id", "=", sql<string>`any(${[...linesByPlayer.keys()]})`)
    .orderBy("id")
    .execute();

  return stats.flatMap((stat) => {
    const candidates = players.flatMap((player) => {
      const lines = linesByPlayer.get(player.playerId);
      const value = lines ? findPlayerValue(lines, stat, coverage) : null;
      return value === null ? [] : { ...player, teamId, value };
    });
    const { leaders } = rankLeaders(candidates, stat, 1);
    const { gameCount } = coverage[parseLeaderStat(stat).category];
    const partialGameCount = gameCount < finals.length ? gameCount : null;
    return leaders.map(({ playerId, name, value }) => ({
      stat,
      playerId,
      name,
      value,
      partialGameCount,
    }));
  });
}
