import type { Decision } from "@chalkline/core/schemas/stats";
import type { Sport } from "@chalkline/core/games/sports";

import { appendPlay, getDefense, getLatestPitcher, getOffense, type GameState } from "./gameState";
import { createPitcher, type Pitcher } from "./participants";

const MAX_RUNS_ALLOWED = 5;
const MAX_SAVE_LEAD = 3;
const STARTER_OUTS_FOR_WIN: Record<Sport, number> = { baseball: 15, softball: 12 };

export function changePitcherIfNeeded(game: GameState): void {
  const defense = getDefense(game);
  const { player, stats, pitchLimit } = getLatestPitcher(defense);
  if (stats.NP < pitchLimit && stats.R < MAX_RUNS_ALLOWED) return;

  const reliever = defense.bullpen.shift();
  if (!reliever) return;
  defense.pitchers.push(
    createPitcher(reliever, {
      pitchLimit: 20 + game.random() * 25,
      leadOnEntry: defense.runs - getOffense(game).runs,
    }),
  );
  appendPlay(game, [`${reliever.name} came in to pitch for ${player.name}`]);
}

/** Returns the win, the loss and any save of a final game. */
export function assignDecisions(game: GameState): Map<Pitcher, Decision> {
  const decisions = new Map<Pitcher, Decision>();
  if (!game.isFinal || !game.pitchersOfRecord) return decisions;

  const { winner, loser } = game.pitchersOfRecord;
  const winningTeam = game.home.runs > game.away.runs ? game.home : game.away;
  const [starter, firstReliever = winner] = winningTeam.pitchers;
  const closer = getLatestPitcher(winningTeam);
  const isShortStart = winner === starter && winner.stats.outs < STARTER_OUTS_FOR_WIN[game.sport];

  // The win is set last, because it replaces a save by the same pitcher.
  if (closer.leadOnEntry > 0 && closer.leadOnEntry <= MAX_SAVE_LEAD) decisions.set(closer, "S");
  return decisions.set(loser, "L").set(isShortStart ? firstReliever : winner, "W");
}
