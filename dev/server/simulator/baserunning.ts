import { recordOut } from "./fielding";
import {
  appendPlay,
  getCurrentPitcher,
  getDefense,
  getLatestPitcher,
  getOffense,
  type GameState,
  type Runner,
} from "./gameState";
import { isGameOver } from "./innings";

const BASE_NAMES = ["first", "second", "third"];
const LEAD_RUNNER_FIRST = [2, 1, 0];

export function scoreRun(game: GameState, { batter, pitcher, isEarned }: Runner): void {
  const offense = getOffense(game);
  offense.runs += 1;
  offense.inningRuns[game.inning - 1] = (offense.inningRuns[game.inning - 1] ?? 0) + 1;
  batter.stats.R += 1;
  pitcher.stats.R += 1;
  if (isEarned) pitcher.stats.ER += 1;
  if (offense.runs === getDefense(game).runs + 1) {
    game.pitchersOfRecord = { winner: getLatestPitcher(offense), loser: pitcher };
  }
}

/**
 * Moves each runner by `getBaseCount(baseIndex)` bases and returns the clauses that describe it.
 * Play stops at the winning run, unless the runners advance by four bases on a home run.
 */
export function advanceRunners(
  game: GameState,
  getBaseCount: (baseIndex: number) => number,
  cause = "",
): string[] {
  const clauses: string[] = [];
  for (const baseIndex of LEAD_RUNNER_FIRST) {
    const runner = game.bases[baseIndex];
    const baseCount = getBaseCount(baseIndex);
    if (!runner || baseCount === 0 || (baseCount < 4 && isGameOver(game))) continue;

    game.bases[baseIndex] = null;
    const baseName = BASE_NAMES[baseIndex + baseCount];
    if (baseName) game.bases[baseIndex + baseCount] = runner;
    else scoreRun(game, runner);
    const move = baseName ? `advanced to ${baseName}${cause}` : `scored${cause}`;
    const mark = baseName || runner.isEarned ? "" : ", unearned";
    // Scorers list the trailing runner first.
    clauses.unshift(`${runner.batter.player.shortName} ${move}${mark}`);
  }
  return clauses;
}

/** Moves only the runners who must make room for the batter on first base. */
export function advanceForcedRunners(game: GameState): string[] {
  const emptyBaseIndex = game.bases.indexOf(null);
  return advanceRunners(game, (baseIndex) =>
    emptyBaseIndex === -1 || baseIndex < emptyBaseIndex ? 1 : 0,
  );
}

/** Lets `runner`, who is on first base, try for second. */
export function attemptSteal(game: GameState, runner: Runner): void {
  const { player, stats } = runner.batter;
  game.bases[0] = null;
  if (game.random() < 0.78) {
    game.bases[1] = runner;
    stats.SB += 1;
    appendPlay(game, [`${player.shortName} stole second`]);
  } else {
    stats.CS += 1;
    recordOut(game, "SS", "C");
    appendPlay(game, [`${player.shortName} out at second c to ss, caught stealing`]);
  }
}

export function recordWildPitch(game: GameState): void {
  getCurrentPitcher(game).stats.WP += 1;
  appendPlay(
    game,
    advanceRunners(game, () => 1, " on a wild pitch"),
  );
}
