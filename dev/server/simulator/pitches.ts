import { attemptSteal, recordWildPitch } from "./baserunning";
import {
  appendPlay,
  getBatterAdvantage,
  getCurrentBatter,
  getCurrentPitcher,
  getOffense,
  type GameState,
} from "./gameState";
import { isGameOver, resetCount, startNextHalfInning } from "./innings";
import * as outcomes from "./outcomes";
import { changePitcherIfNeeded, visitMound } from "./pitchingStaff";
import { pickWeighted } from "./random";
import { announceFielders, enterPinchHitter, enterPinchRunner } from "./substitutions";

const WILD_PITCH_PROBABILITY = 0.025;
const STEAL_PROBABILITY = 0.09;

const BATTED_BALL_OUTCOMES = {
  single: outcomes.applySingle,
  double: outcomes.applyDouble,
  triple: outcomes.applyTriple,
  homeRun: outcomes.applyHomeRun,
  error: outcomes.applyError,
  groundout: outcomes.applyGroundout,
  doublePlay: outcomes.applyDoublePlay,
  sacrificeBunt: outcomes.applySacrificeBunt,
  flyout: outcomes.applyFlyout,
  infieldCatch: outcomes.applyInfieldCatch,
};
const OUTCOMES_WITHOUT_RBI = [outcomes.applyError, outcomes.applyDoublePlay];

function pickBattedBallOutcome(game: GameState): outcomes.Outcome {
  const advantage = getBatterAdvantage(game);
  const doublePlay = game.bases[0] && game.outs < 2 ? 11 : 0;
  const name = pickWeighted(game.random, {
    single: 25 * advantage,
    double: 6.5 * advantage,
    triple: 0.7 * advantage,
    homeRun: 3.5 * advantage ** 2,
    error: 3,
    groundout: 28 - doublePlay,
    doublePlay,
    sacrificeBunt: game.bases[0] && game.outs === 0 ? 9 : 0,
    flyout: 23,
    infieldCatch: 12,
  });
  return BATTED_BALL_OUTCOMES[name];
}

function endPlateAppearance(game: GameState, applyOutcome: outcomes.Outcome): void {
  const offense = getOffense(game);
  const batter = getCurrentBatter(game);
  const pitcher = getCurrentPitcher(game);
  const runsBefore = offense.runs;

  const [action, ...runnerClauses] = applyOutcome(game, { batter, pitcher, isEarned: true });

  const rbiCount = OUTCOMES_WITHOUT_RBI.includes(applyOutcome) ? 0 : offense.runs - runsBefore;
  batter.stats.RBI += rbiCount;
  pitcher.stats.BF += 1;
  const rbiText = ["", ", RBI"][rbiCount] ?? `, ${rbiCount} RBI`;
  const countText = `${game.balls}-${game.strikes} ${game.pitchSequence}`.trim();
  appendPlay(game, [
    `${batter.player.shortName} ${action}${rbiText} (${countText})`,
    ...runnerClauses,
  ]);

  offense.plateAppearanceCount += 1;
  resetCount(game);
}

function moveRunnersOnBall(game: GameState): void {
  const [runnerOnFirst, runnerOnSecond] = game.bases;
  if (game.bases.some(Boolean) && game.random() < WILD_PITCH_PROBABILITY) {
    recordWildPitch(game);
  } else if (runnerOnFirst && !runnerOnSecond && game.random() < STEAL_PROBABILITY) {
    attemptSteal(game, runnerOnFirst);
  }
}

function resolvePitch(game: GameState): void {
  // B is a ball, K a called strike, S a swinging strike and F a foul, as scorers write them.
  const weights = { B: 38, K: 17, S: 9 / getBatterAdvantage(game), F: 16, inPlay: 19, hit: 0.6 };
  const pitch = pickWeighted(game.random, weights);
  if (pitch === "inPlay") return endPlateAppearance(game, pickBattedBallOutcome(game));
  if (pitch === "hit") return endPlateAppearance(game, outcomes.applyHitByPitch);

  game.pitchSequence += pitch;
  if (pitch === "B") {
    if (game.balls === 3) return endPlateAppearance(game, outcomes.applyWalk);
    game.balls += 1;
    moveRunnersOnBall(game);
  } else if (game.strikes < 2) {
    game.strikes += 1;
  } else if (pitch !== "F") {
    endPlateAppearance(game, outcomes.applyStrikeout);
  }
}

function prepareNextBatter(game: GameState): void {
  enterPinchRunner(game);
  visitMound(game);
  changePitcherIfNeeded(game);
  enterPinchHitter(game);
}

/** Plays one pitch, and leaves `game` final or ready for the next pitch. */
export function throwPitch(game: GameState): void {
  getCurrentPitcher(game).stats.NP += 1;
  resolvePitch(game);

  game.isFinal = isGameOver(game);
  if (game.isFinal) return;
  if (game.outs === 3) {
    startNextHalfInning(game);
    announceFielders(game);
  }
  if (game.pitchSequence === "") prepareNextBatter(game);
}
