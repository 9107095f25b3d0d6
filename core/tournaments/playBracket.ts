import { sortBy } from "es-toolkit";

import { hasStarted } from "../games/gameStatus";
import type { BracketNode } from "../schemas/bracket";
import { hasTeam } from "../seasons/gameGroups";
import { findWinnerId, isRepeatedResult, type SlotGame } from "./bracketGames";
import type { Format, Matchup, Pair, ResultSource, TeamSource } from "./formats";

export interface Entrant {
  teamId: string;
  /** The first date on which the team can play its next game. Empty if any date will do. */
  fromDate: string;
}

/** Gives the game of `slot` to `winnerId`, whatever the stored games say. */
export interface AssumedResult {
  /** The game is not stored, has no result, or names the other team as its winner. */
  kind: "missing" | "unreported" | "reversed";
  slot: number;
  winnerId: string;
}

export interface SlotState extends Pick<BracketNode, "slot" | "necessity" | "winnerId"> {
  matchup: Matchup;
  teamIds: Pair<string | null>;
  /** In a slot that is not needed, the unplayed game that a source still lists. */
  game: SlotGame | null;
  /** The teams that take the matchup by winning this game. */
  clinchingIds: string[];
}

export interface BracketState {
  slots: SlotState[];
  winnerId: string | null;
}

type MatchupResult = Record<ResultSource["kind"], Entrant>;

/** What a matchup's next game decides, given the slots before it. */
function assessNextGame(
  { requiredWins }: Matchup,
  teamIds: SlotState["teamIds"],
  earlierSlots: SlotState[],
): Pick<SlotState, "necessity" | "clinchingIds"> {
  const decidedSlots = earlierSlots.filter(({ winnerId }) => winnerId !== null);
  const missingWins = requiredWins.map(
    (wins, index) =>
      wins - decidedSlots.filter(({ winnerId }) => winnerId === teamIds[index]).length,
  );
  const undecidedCount = earlierSlots.length - decidedSlots.length;
  const fewestMissingWins = Math.min(...missingWins);
  if (fewestMissingWins === 0) return { necessity: "not_needed", clinchingIds: [] };
  return {
    necessity: undecidedCount < fewestMissingWins ? "required" : "if_necessary",
    clinchingIds: teamIds.flatMap((teamId, index) =>
      teamId && missingWins[index] === 1 ? teamId : [],
    ),
  };
}

function decideWinnerId(game: SlotGame | null, assumed: AssumedResult | undefined) {
  const reportedWinnerId = game && assumed?.kind !== "reversed" ? findWinnerId(game) : null;
  return reportedWinnerId ?? assumed?.winnerId ?? null;
}

/** `games` are the unplaced games between the two `entrants`, in order of preference. */
function playMatchup(
  matchup: Matchup,
  [first, second]: Pair<Entrant | null>,
  games: SlotGame[],
  assumedResults: AssumedResult[],
): { slots: SlotState[]; result?: MatchupResult } {
  const teamIds: SlotState["teamIds"] = [first?.teamId ?? null, second?.teamId ?? null];
  const slots: SlotState[] = [];
  let fromDate = [first?.fromDate ?? "", second?.fromDate ?? ""].sort()[1] ?? "";
  let result: MatchupResult | undefined;

  for (const slot of matchup.slots) {
    const { necessity, clinchingIds } = assessNextGame(matchup, teamIds, slots);
    const candidates = games.filter(
      (game) => game.date >= fromDate && !slots.some((state) => state.game === game),
    );
    if (necessity === "not_needed") {
      const game = candidates.find((candidate) => !hasStarted(candidate)) ?? null;
      slots.push({ slot, matchup, teamIds, necessity, clinchingIds, game, winnerId: null });
      continue;
    }

    const assumed = assumedResults.find(
      (candidate) => candidate.slot === slot && teamIds.includes(candidate.winnerId),
    );
    const game = assumed?.kind === "missing" ? null : (candidates[0] ?? null);
    const winnerId = decideWinnerId(game, assumed);
    slots.push({
      slot,
      matchup,
      teamIds,
      necessity: game && hasStarted(game) ? "required" : necessity,
      clinchingIds,
      game,
      winnerId,
    });

    fromDate = game?.date ?? fromDate;
    const loserId = teamIds.find((teamId) => teamId !== winnerId);
    if (winnerId && loserId && clinchingIds.includes(winnerId))
      result = { winner: { teamId: winnerId, fromDate }, loser: { teamId: loserId, fromDate } };
  }
  return { slots, result };
}

/**
 * Fills the slots of `format` from `games`, which are in playing order. A slot takes the first game
 * between its teams that is dated on or after the games that sent them there. A started game goes
 * before a scheduled one, and that before a postponed one, so a replacement displaces a rainout.
 */
export function playBracket(
  format: Format,
  entrants: (Entrant | null)[],
  games: SlotGame[],
  assumedResults: AssumedResult[] = [],
): BracketState {
  const preferredGames = sortBy(games, [
    (game) => Number(game.status === "postponed"),
    (game) => Number(!hasStarted(game)),
  ]);
  const slots: SlotState[] = [];
  const resultsBySlot = new Map<number, MatchupResult | undefined>();
  let winnerId: string | null = null;

  function getEntrant(source: TeamSource): Entrant | null {
    if (source.kind === "entrant") return entrants[source.index] ?? null;
    return resultsBySlot.get(source.slot)?.[source.kind] ?? null;
  }
  /** A copy of an earlier matchup's game on the same date is not their rematch. */
  const isPlaced = (game: SlotGame) =>
    slots.some(
      ({ game: placed }) =>
        placed === game || (placed?.date === game.date && isRepeatedResult(placed, game)),
    );

  for (const matchup of format.matchups) {
    const pair: Pair<Entrant | null> = [
      getEntrant(matchup.sources[0]),
      getEntrant(matchup.sources[1]),
    ];
    const pairGames = preferredGames.filter(
      (game) =>
        pair.every((entrant) => entrant && hasTeam(game, entrant.teamId)) && !isPlaced(game),
    );
    const played = playMatchup(matchup, pair, pairGames, assumedResults);
    slots.push(...played.slots);
    resultsBySlot.set(matchup.slots[0], played.result);
    winnerId = played.result?.winner.teamId ?? null;
  }
  return { slots: sortBy(slots, ["slot"]), winnerId };
}
