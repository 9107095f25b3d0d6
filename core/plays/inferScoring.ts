import { sumStatistic } from "../stats/boxScore";
import { countRunsInText } from "./playRuns";
import type { GameDetail } from "../schemas/gameDetail";
import type { LineScore, Side } from "../schemas/games";
import type { Play } from "../schemas/plays";

function getBattingSide({ half }: Play): Side {
  return half === "top" ? "away" : "home";
}

function buildLineScoreRow({ plays, box }: GameDetail, side: Side): LineScore[Side] {
  const runsByInning = new Map<number, number>();
  for (const play of plays) {
    if (getBattingSide(play) !== side) continue;
    runsByInning.set(
      play.inning,
      (runsByInning.get(play.inning) ?? 0) + countRunsInText(play.text),
    );
  }
  const battingStats = box.flatMap((line) =>
    line.type === "bat" && line.side === side ? line.stats : [],
  );
  return {
    innings: Array.from(
      { length: Math.max(0, ...runsByInning.keys()) },
      (_, index) => runsByInning.get(index + 1) ?? null,
    ),
    hits: sumStatistic(battingStats, "H") ?? null,
    // Fielding lines often omit pitchers, so their sum is not the team's total.
    errors: null,
  };
}

/**
 * For a final whose plays have no running score, reads the runs from the plays' text, and adds the
 * running score and any missing line score. Returns `detail` unless those runs equal the final score.
 */
export function inferScoring(detail: GameDetail): GameDetail {
  const { game, plays } = detail;
  const hasRunningScore = plays.some((play) => play.homeRuns !== null || play.awayRuns !== null);
  if (game.status !== "final" || plays.length === 0 || hasRunningScore) return detail;

  const runs = { away: 0, home: 0 };
  const scoredPlays = plays.map((play) => {
    runs[getBattingSide(play)] += countRunsInText(play.text);
    return { ...play, awayRuns: runs.away, homeRuns: runs.home };
  });
  if (runs.away !== game.awayRuns || runs.home !== game.homeRuns) return detail;

  const lineScore = game.lineScore ?? {
    away: buildLineScoreRow(detail, "away"),
    home: buildLineScoreRow(detail, "home"),
  };
  return { ...detail, plays: scoredPlays, game: { ...game, lineScore } };
}
