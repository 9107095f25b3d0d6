import { MISSING_FIGURE } from "../format/statFormat";
import { hasPlayed } from "../format/teamRecord";
import type { ConferencePosition, Standing } from "../schemas/standings";
import { getConferenceRecord } from "./conferenceTables";

function getWinMargin({ confWins, confLosses }: Standing): number {
  return confWins - confLosses;
}

/** Measures from the best win margin in `table`: from the best percentage it could be negative. */
export function calculateGamesBack(table: Standing[], standing: Standing): number {
  return (Math.max(...table.map(getWinMargin)) - getWinMargin(standing)) / 2;
}

/** "3", "1.5", or a dash for the leader. */
export function formatGamesBack(gamesBack: number): string {
  return gamesBack === 0 ? MISSING_FIGURE : String(gamesBack);
}

/** "1 game back" or "2.5 games back". Returns `null` for the leader. */
export function describeGamesBack(gamesBack: number): string | null {
  return gamesBack === 0 ? null : `${gamesBack} ${gamesBack === 1 ? "game" : "games"} back`;
}

/** Returns `null` unless `teamId` is in `table` and has played a conference game. */
export function calculateConferencePosition(
  table: Standing[],
  teamId: string,
): ConferencePosition | null {
  const standing = table.find((row) => row.teamId === teamId);
  if (!standing || !hasPlayed(getConferenceRecord(standing))) return null;
  const leads = table
    .filter((row) => row !== standing)
    .map((row) => row.confPct - standing.confPct || getWinMargin(row) - getWinMargin(standing));
  return {
    rank: leads.filter((lead) => lead > 0).length + 1,
    isTied: leads.includes(0),
    gamesBack: calculateGamesBack(table, standing),
  };
}
