import { minBy, sumBy } from "es-toolkit";

import { hasStarted } from "../games/gameStatus";
import { haveSameTeams, isRepeatedResult, type SlotGame } from "./bracketGames";
import type { Format } from "./formats";
import {
  playBracket,
  type AssumedResult,
  type BracketState,
  type Entrant,
  type SlotState,
} from "./playBracket";

/**
 * How unlikely each fault is. One later game outweighs a gap in the data, but a reported winner
 * gives way only to two games, or to the next round.
 */
const COSTS = {
  duplicate: 2,
  unreported: 3,
  missing: 6,
  unplacedGame: 10,
  reversed: 15,
  unexplainedWinner: 20,
};

export interface BracketInput {
  format: Format;
  entrants: (Entrant | null)[];
  /** In playing order. */
  games: SlotGame[];
  /** The team that is known to have won the bracket. */
  expectedWinnerId?: string | null;
}

interface Faults {
  assumedResults: AssumedResult[];
  duplicates: SlotGame[];
}

export interface ResolvedBracket extends BracketState, Faults {
  /** 0 if the games fit the format exactly. */
  cost: number;
}

/** An unplayed game needs no slot if it is postponed, or if its teams have met since. */
function needsSlot(game: SlotGame, placedGames: SlotGame[]): boolean {
  if (hasStarted(game)) return true;
  const isSuperseded = placedGames.some(
    (placed) => haveSameTeams(placed, game) && placed.date >= game.date,
  );
  return game.status === "scheduled" && !isSuperseded;
}

function evaluateFaults(input: BracketInput, faults: Faults): ResolvedBracket {
  const { assumedResults, duplicates } = faults;
  const games = input.games.filter((game) => !duplicates.includes(game));
  const state = playBracket(input.format, input.entrants, games, assumedResults);
  const placedGames = state.slots.flatMap(({ game }) => game ?? []);
  const unplacedGames = games.filter(
    (game) => !placedGames.includes(game) && needsSlot(game, placedGames),
  );
  const isWinnerExplained = !input.expectedWinnerId || input.expectedWinnerId === state.winnerId;
  const cost =
    sumBy(assumedResults, ({ kind }) => COSTS[kind]) +
    COSTS.duplicate * duplicates.length +
    COSTS.unplacedGame * unplacedGames.length +
    (isWinnerExplained ? 0 : COSTS.unexplainedWinner);
  return { ...state, ...faults, cost };
}

function listAlternativeResults({ slot, teamIds, game, winnerId }: SlotState): AssumedResult[] {
  const [firstId, secondId] = teamIds;
  if (!firstId || !secondId) return [];
  return [firstId, secondId].flatMap((teamId) => {
    const kinds: AssumedResult["kind"][] = ["missing"];
    if (game && teamId !== winnerId) kinds.push(winnerId ? "reversed" : "unreported");
    return kinds.map((kind) => ({ kind, slot, winnerId: teamId }));
  });
}

/** Each way to add one fault. Later games come first, so that a tie moves the fewest games. */
function listNextFaults(games: SlotGame[], bracket: ResolvedBracket): Faults[] {
  const { slots, assumedResults, duplicates } = bracket;
  const keptGames = games.filter((game) => !duplicates.includes(game));
  const withDuplicate = keptGames
    .filter((game) => keptGames.some((other) => isRepeatedResult(game, other)))
    .map((game) => ({ assumedResults, duplicates: [...duplicates, game] }));
  const withResult = slots
    .filter(({ slot }) => !assumedResults.some((assumed) => assumed.slot === slot))
    .flatMap(listAlternativeResults)
    .map((result) => ({ assumedResults: [...assumedResults, result], duplicates }));
  return [...withDuplicate, ...withResult].reverse();
}

/**
 * Fits `input.games` to a bracket. While games are left without a slot, it assumes the one fault
 * in the data that explains the most, for as long as that lowers the total cost.
 */
export function resolveBracket(input: BracketInput): ResolvedBracket {
  let bracket = evaluateFaults(input, { assumedResults: [], duplicates: [] });
  while (bracket.cost > 0) {
    const candidates = listNextFaults(input.games, bracket).map((faults) =>
      evaluateFaults(input, faults),
    );
    const best = minBy(candidates, ({ cost }) => cost);
    if (!best || best.cost >= bracket.cost) break;
    bracket = best;
  }
  return bracket;
}

/** Resolves the first of `candidates` with the lowest cost. */
export function resolveBestFit(candidates: BracketInput[]): ResolvedBracket {
  const brackets: ResolvedBracket[] = [];
  for (const candidate of candidates) {
    const bracket = resolveBracket(candidate);
    if (bracket.cost === 0) return bracket;
    brackets.push(bracket);
  }
  return brackets.reduce((best, bracket) => (bracket.cost < best.cost ? bracket : best));
}
