import { sumBy } from "es-toolkit";

import type { BoxLineUpdate, GameSnapshot, PlayerReference } from "@chalkline/core/schemas/feed";
import type { Side } from "@chalkline/core/schemas/games";

import {
  createGameState,
  getCurrentBatter,
  getCurrentPitcher,
  type GameState,
  type Matchup,
  type TeamState,
} from "./gameState";
import { throwPitch } from "./pitches";
import { assignDecisions } from "./pitchingStaff";
import type { SimulatedPlayer } from "./rosters";

function buildPlayerReference(side: Side, player: SimulatedPlayer): PlayerReference {
  const { shortName, skill, ...reference } = player;
  return { side, ...reference };
}

function buildBoxLines(game: GameState, { side, batters, pitchers }: TeamState): BoxLineUpdate[] {
  const decisions = assignDecisions(game);
  const battingLines = batters.map(({ player, isStarter, stats }): BoxLineUpdate => ({
    type: "bat",
    ...buildPlayerReference(side, player),
    starter: isStarter,
    stats,
  }));
  const pitchingLines = pitchers.map((pitcher, index): BoxLineUpdate => ({
    type: "pitch",
    ...buildPlayerReference(side, pitcher.player),
    starter: index === 0,
    decision: decisions.get(pitcher) ?? null,
    stats: pitcher.stats,
  }));
  const fieldingLines = [...batters, ...pitchers]
    .filter(({ fielding }) => fielding.PO + fielding.A + fielding.E > 0)
    .map(({ player, fielding }): BoxLineUpdate => ({
      type: "field",
      ...buildPlayerReference(side, player),
      stats: fielding,
    }));
  return [...battingLines, ...pitchingLines, ...fieldingLines];
}

function buildLineScoreRow(game: GameState, { inningRuns, batters, pitchers }: TeamState) {
  const skippedLastHalf = game.isFinal && inningRuns.length < game.inning;
  return {
    innings: skippedLastHalf ? [...inningRuns, null] : inningRuns,
    hits: sumBy(batters, ({ stats }) => stats.H),
    errors: sumBy([...batters, ...pitchers], ({ fielding }) => fielding.E),
  };
}

function buildSituation(game: GameState): Partial<GameSnapshot> {
  if (game.isFinal) {
    return { balls: null, strikes: null, outs: null, bases: null, batter: null, pitcher: null };
  }
  const [first, second, third] = game.bases;
  return {
    balls: game.balls,
    strikes: game.strikes,
    pitchSequence: game.pitchSequence,
    outs: game.outs,
    bases: [Boolean(first), Boolean(second), Boolean(third)],
    batter: getCurrentBatter(game).player.name,
    pitcher: getCurrentPitcher(game).player.name,
  };
}

/** Returns the snapshot of `matchup` before its first pitch. */
export function buildScheduledSnapshot(matchup: Matchup, updatedAt = new Date()): GameSnapshot {
  const { homeAdvantage, seed, rotationIndex, ...schedule } = matchup;
  return { ...schedule, status: "scheduled", updatedAt: updatedAt.toISOString() };
}

/**
 * Returns the snapshot of `matchup` after `pitchCount` pitches, or its final if it ends sooner.
 * The same matchup always plays out the same way.
 */
export function simulateGame(
  matchup: Matchup,
  { pitchCount = Infinity, updatedAt = new Date() } = {},
): GameSnapshot {
  const game = createGameState(matchup);
  for (let pitchIndex = 0; pitchIndex < pitchCount && !game.isFinal; pitchIndex++) throwPitch(game);

  const teams = [game.away, game.home];
  return {
    ...buildScheduledSnapshot(matchup, updatedAt),
    ...buildSituation(game),
    status: game.isFinal ? "final" : "live",
    homeRuns: game.home.runs,
    awayRuns: game.away.runs,
    inning: game.inning,
    half: game.half,
    lineScore: {
      home: buildLineScoreRow(game, game.home),
      away: buildLineScoreRow(game, game.away),
    },
    plays: game.plays,
    box: teams.flatMap((team) => buildBoxLines(game, team)),
  };
}
