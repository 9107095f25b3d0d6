import { REGULATION_INNINGS } from "@chalkline/core/games/sports";

import { appendPlay, getCurrentBatter, getDefense, getOffense, type GameState } from "./gameState";
import { createBatter, type Batter } from "./participants";

const LATE_INNING_COUNT = 3;
const PINCH_HITTER_PROBABILITY = 0.2;
const PINCH_RUNNER_PROBABILITY = 0.5;

/** Late in a game, replaces `starter` with the backup at the same position, by `probability`. */
function enterSubstitute(game: GameState, starter: Batter, probability: number) {
  const offense = getOffense(game);
  const backup = offense.bench.find(({ position }) => position === starter.player.position);
  const isLate = game.inning > REGULATION_INNINGS[game.sport] - LATE_INNING_COUNT;
  if (!backup || !isLate || game.coachRandom() >= probability) return undefined;

  const substitute = createBatter({ ...backup, skill: starter.player.skill }, { isStarter: false });
  offense.bench = offense.bench.filter((player) => player !== backup);
  offense.lineup[offense.lineup.indexOf(starter)] = substitute;
  offense.batters.splice(offense.batters.indexOf(starter) + 1, 0, substitute);
  offense.pendingSubstitutions.push({ starter, substitute });
  return substitute;
}

export function enterPinchHitter(game: GameState): void {
  const starter = getCurrentBatter(game);
  const substitute = enterSubstitute(game, starter, PINCH_HITTER_PROBABILITY);
  if (!substitute) return;
  appendPlay(game, [`${substitute.player.shortName} pinch hit for ${starter.player.shortName}`]);
}

export function enterPinchRunner(game: GameState): void {
  const runner = game.bases[0];
  const substitute = runner && enterSubstitute(game, runner.batter, PINCH_RUNNER_PROBABILITY);
  if (!substitute) return;
  game.bases[0] = { ...runner, batter: substitute };
  const { shortName } = runner.batter.player;
  appendPlay(game, [`${substitute.player.shortName} pinch ran for ${shortName}`]);
}

/** Sends the defense's pinch hitters and runners to the field. In softball the starters re-enter. */
export function announceFielders(game: GameState): void {
  const defense = getDefense(game);
  for (const { starter, substitute } of defense.pendingSubstitutions.splice(0)) {
    const position = starter.player.position.toLowerCase();
    const { shortName } = substitute.player;
    if (game.sport === "softball") {
      defense.lineup[defense.lineup.indexOf(substitute)] = starter;
      appendPlay(game, [`${starter.player.shortName} to ${position} for ${shortName}`]);
    } else {
      appendPlay(game, [`${shortName} to ${position}`]);
    }
  }
}
