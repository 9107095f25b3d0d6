import { RUN_RULES } from "../games/sports";
import type { PlayEvent } from "../plays/types";
import type { Game } from "../schemas/games";
import { calculateWinProbability, getFinalProbability } from "./winProbability";

const DOUBLEHEADER_INNINGS = 7;

type PlayedGame = Pick<
  Game,
  "sport" | "scheduledInnings" | "status" | "inning" | "homeRuns" | "awayRuns"
>;

type PlayState = Pick<
  PlayEvent,
  "inning" | "half" | "homeRuns" | "awayRuns" | "outsAfter" | "basesAfter"
>;

/** Few sources state a game's length. One that ended after seven, short of the run rule, had seven. */
function findScheduledInnings({ sport, scheduledInnings, status, inning, ...score }: PlayedGame) {
  const margin = Math.abs((score.homeRuns ?? 0) - (score.awayRuns ?? 0));
  const endedAfterSeven = status === "final" && inning === DOUBLEHEADER_INNINGS;
  return endedAfterSeven && margin < RUN_RULES[sport].margin
    ? Math.min(scheduledInnings, DOUBLEHEADER_INNINGS)
    : scheduledInnings;
}

function hasSameState(first: PlayState, second: PlayState): boolean {
  const fields = ["inning", "half", "homeRuns", "awayRuns", "outsAfter"] as const;
  return fields.every((field) => first[field] === second[field]);
}

/** The last of `plays`, if the game ended with it. */
function findFinalPlay(game: PlayedGame, plays: readonly PlayState[]): PlayState | undefined {
  const play = plays.at(-1);
  const hasFinalScore = play?.homeRuns === game.homeRuns && play.awayRuns === game.awayRuns;
  if (game.status !== "final" || !hasFinalScore) return undefined;
  return play.inning >= (game.inning ?? RUN_RULES[game.sport].inning) ? play : undefined;
}

/**
 * The probability of a home win after each of `plays`, which are in playing order. It is null where
 * the score is unknown, and 0 or 1 only from the play that ended a final.
 */
export function listPlayWinProbabilities(
  game: PlayedGame,
  pregameProbability: number,
  plays: readonly PlayState[],
): (number | null)[] {
  const rules = { sport: game.sport, scheduledInnings: findScheduledInnings(game) };
  const finalPlay = findFinalPlay(game, plays);
  return plays.map((play) => {
    const { inning, half, homeRuns, awayRuns, outsAfter: outs, basesAfter: bases } = play;
    if (homeRuns === null || awayRuns === null) return null;
    if (finalPlay && hasSameState(play, finalPlay)) return getFinalProbability(game);
    const state = { inning, half, homeLead: homeRuns - awayRuns, outs, bases };
    return calculateWinProbability(rules, pregameProbability, state);
  });
}
