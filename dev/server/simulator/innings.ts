import { REGULATION_INNINGS } from "@chalkline/core/games/sports";

import { getOffense, type GameState } from "./gameState";

/** Softball ends early once a team leads by 8 runs after 5 innings. */
const RUN_RULE = { inning: 5, lead: 8 };

function isDecisiveLead(game: GameState, lead: number): boolean {
  if (game.inning >= REGULATION_INNINGS[game.sport]) return lead > 0;
  return game.sport === "softball" && game.inning >= RUN_RULE.inning && lead >= RUN_RULE.lead;
}

export function isGameOver(game: GameState): boolean {
  const homeLead = game.home.runs - game.away.runs;
  const isHalfOver = game.outs === 3;
  if (game.half === "top") return isHalfOver && isDecisiveLead(game, homeLead);
  return isDecisiveLead(game, homeLead) || (isHalfOver && isDecisiveLead(game, -homeLead));
}

export function resetCount(game: GameState): void {
  game.balls = 0;
  game.strikes = 0;
  game.pitchSequence = "";
}

export function startNextHalfInning(game: GameState): void {
  if (game.half === "bottom") game.inning += 1;
  game.half = game.half === "top" ? "bottom" : "top";
  game.outs = 0;
  game.bases = [null, null, null];
  resetCount(game);
  getOffense(game).inningRuns.push(0);
}
