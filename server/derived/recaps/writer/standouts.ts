import { sumBy } from "es-toolkit";

import { getWinningSide } from "@chalkline/core/games/gameStatus";
import type { Side } from "@chalkline/core/schemas/games";
import type { Standout } from "@chalkline/core/schemas/recaps";
import type { SettledLine } from "@chalkline/core/stats/settleGame";

/** One batting or pitching line. Lists of them are in lineup order. */
export type RecapLine = Pick<
  SettledLine,
  "playerId" | "name" | "side" | "type" | "starter" | "decision" | "stats"
>;

export type Score = Record<Side, number>;

/** `null` for a tied score. */
export function getWinner(score: Score): Side | null {
  return getWinningSide({ status: "final", homeRuns: score.home, awayRuns: score.away });
}

export function listBatters(lines: RecapLine[], side: Side): RecapLine[] {
  return lines.filter((line) => line.type === "bat" && line.side === side);
}

export function listPitchers(lines: RecapLine[], side: Side | null): RecapLine[] {
  return lines.filter((line) => line.type === "pitch" && line.side === side);
}

/** The pitcher credited with the win, or else the winning side's only pitcher. */
export function findWinningPitcher(lines: RecapLine[], winner: Side | null): RecapLine | undefined {
  const pitchers = listPitchers(lines, winner);
  const creditedPitcher = pitchers.find(({ decision }) => decision === "W");
  if (creditedPitcher || pitchers.length !== 1) return creditedPitcher;
  // A winner with fewer outs than the loser had a pitcher whom the box score omits.
  const loserOuts = sumBy(lines, ({ side, stats }) => (side === winner ? 0 : (stats.outs ?? 0)));
  return pitchers.find(({ stats }) => (stats.outs ?? loserOuts) >= loserOuts);
}

/** Batters of both teams by hits, then RBI, then the winning side, then home runs and runs. */
export function rankHitters(lines: RecapLine[], winner: Side | null): RecapLine[] {
  return lines
    .filter((line) => line.type === "bat")
    .sort(
      (a, b) =>
        (b.stats.H ?? 0) - (a.stats.H ?? 0) ||
        (b.stats.RBI ?? 0) - (a.stats.RBI ?? 0) ||
        Number(b.side === winner) - Number(a.side === winner) ||
        (b.stats.HR ?? 0) - (a.stats.HR ?? 0) ||
        (b.stats.R ?? 0) - (a.stats.R ?? 0),
    );
}

/** The pitcher with the most outs, then the fewest earned runs: of the winner, or of a tied game. */
function findTopPitcher(lines: RecapLine[], winner: Side | null): RecapLine | undefined {
  return lines
    .filter(({ type, side, stats }) => type === "pitch" && stats.outs && side === (winner ?? side))
    .sort(
      (a, b) => (b.stats.outs ?? 0) - (a.stats.outs ?? 0) || (a.stats.ER ?? 0) - (b.stats.ER ?? 0),
    )[0];
}

export type StandoutLines = Record<Standout["role"], RecapLine | undefined>;

/** `topPitcher` is set only where no winning pitcher is known. */
export function selectStandouts(lines: RecapLine[], winner: Side | null): StandoutLines {
  const winningPitcher = findWinningPitcher(lines, winner);
  return {
    winningPitcher,
    topPitcher: winningPitcher ? undefined : findTopPitcher(lines, winner),
    topHitter: rankHitters(lines, winner).find(({ stats }) => stats.H || stats.RBI),
    save: listPitchers(lines, winner).find(
      (line) => line.decision === "S" && line !== winningPitcher,
    ),
  };
}
