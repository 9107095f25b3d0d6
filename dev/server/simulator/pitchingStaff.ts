import type { Decision } from "@chalkline/core/schemas/stats";
import { REGULATION_INNINGS } from "@chalkline/core/games/sports";

import { appendPlay, getDefense, getLatestPitcher, getOffense, type GameState } from "./gameState";
import { createPitcher, type Pitcher } from "./participants";

const MAX_RUNS_ALLOWED = 5;
const MAX_SAVE_LEAD = 3;
const MOUND_VISIT_PROBABILITY = 0.15;

function getStarterOutsForWin({ sport, inning }: GameState): number {
  if (sport === "baseball") return 15;
  return inning < REGULATION_INNINGS.softball ? 9 : 12;
}

export function visitMound(game: GameState): void {
  const runnerCount = game.bases.filter(Boolean).length;
  if (runnerCount >= 2 && game.coachRandom() < MOUND_VISIT_PROBABILITY) {
    appendPlay(game, ["Mound visit"]);
  }
}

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
  appendPlay(game, [`${reliever.shortName} to p for ${player.shortName}`]);
}

/** Returns the win, the loss and any save of a final game. */
export function assignDecisions(game: GameState): Map<Pitcher, Decision> {
  const decisions = new Map<Pitcher, Decision>();
  if (!game.isFinal || !game.pitchersOfRecord) return decisions;

  const { winner, loser } = game.pitchersOfRecord;
  const winningTeam = game.home.runs > game.away.runs ? game.home : game.away;
  const [starter, firstReliever = winner] = winningTeam.pitchers;
  const closer = getLatestPitcher(winningTeam);
  const isShortStart = winner === starter && winner.stats.outs < getStarterOutsForWin(game);

  // The win is set last, because it replaces a save by the same pitcher.
  if (closer.leadOnEntry > 0 && closer.leadOnEntry <= MAX_SAVE_LEAD) decisions.set(closer, "S");
  return decisions.set(loser, "L").set(isShortStart ? firstReliever : winner, "W");
}
