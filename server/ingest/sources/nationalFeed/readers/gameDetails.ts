import type { GameUpdate } from "@chalkline/core/schemas/feed";
import type { PlayUpdate } from "@chalkline/core/schemas/plays";

import { readBoxScore } from "./boxScore";
import type { Contest } from "./contest";
import type { GameState, Score } from "./gameState";
import { clearLastBottomHalf, reconcileLineScore } from "./lineScore";
import { readPlays } from "./plays";

type GameDetails = Omit<GameUpdate, "sport" | "date" | "home" | "away" | "updatedAt">;

/** The responses of a game's two list routes. Each is absent where the source has none. */
export interface ListResponses {
  boxScore?: unknown;
  plays?: unknown;
}

/** Completes `state`'s inning and half from the line score and the last play. */
function findPeriod(state: GameState, inningCount: number, lastPlay: PlayUpdate | undefined) {
  if (state.status === "final") return { inning: state.inning ?? (inningCount || undefined) };
  const inning = state.inning ?? lastPlay?.inning;
  return { inning, half: state.half ?? (lastPlay?.inning === inning ? lastPlay?.half : null) };
}

/** Combines a game's responses. The contest's score is trusted, and figures that contradict it are left out. */
export function readGameDetails(contest: Contest, responses: ListResponses): GameDetails {
  const { state, situation, venue } = contest;
  const summary = { ...state, ...situation, venue };
  if (state.homeRuns == null || state.awayRuns == null) return summary;

  const score: Score = { home: state.homeRuns, away: state.awayRuns };
  const plays = responses.plays ? readPlays(responses.plays, score) : [];
  const boxScore = responses.boxScore ? readBoxScore(responses.boxScore, score) : null;
  const lineScore = reconcileLineScore(contest.lineScore, plays, score);
  const inningCount = (lineScore ?? contest.lineScore).away.innings.length;
  const period = findPeriod(state, inningCount, plays.at(-1));
  const isBottomHalfUnplayed =
    state.status === "final" ? score.home > score.away : period.half === "top";

  return {
    ...summary,
    ...period,
    ...boxScore,
    ...(plays.length > 0 && { plays }),
    ...(lineScore && {
      lineScore: isBottomHalfUnplayed ? clearLastBottomHalf(lineScore) : lineScore,
    }),
  };
}
