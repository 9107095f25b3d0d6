import type { Player, RosterEntry } from "../types";
import { compareReadings, isLooseMatch, NO_MATCH } from "./compareNames";
import { listNameReadings, listUnusualReadings, type NameReading } from "./nameReadings";

/** The readings of players' names, by the surname's initial. */
export type NameIndex = Map<string, { player: Player; reading: NameReading }[]>;

export function buildNameIndex(
  spellings: Iterable<RosterEntry>,
  getPlayer: (spelling: RosterEntry) => Player = (player) => player,
): NameIndex {
  const index: NameIndex = new Map();
  for (const spelling of spellings) {
    const player = getPlayer(spelling);
    for (const reading of listNameReadings(spelling.name)) {
      const initial = reading.surname.charAt(0);
      const entries = index.get(initial) ?? [];
      entries.push({ player, reading });
      index.set(initial, entries);
    }
  }
  return index;
}

export interface NameMatches {
  score: number;
  players: Player[];
}

/** Finds the players whose names fit `readings` best. */
export function findBestMatches(index: NameIndex, readings: NameReading[]): NameMatches {
  let best: NameMatches = { score: NO_MATCH, players: [] };
  for (const written of readings) {
    for (const { player, reading } of index.get(written.surname.charAt(0)) ?? []) {
      const score = compareReadings(written, reading);
      if (score === NO_MATCH || score < best.score) continue;
      if (score > best.score) best = { score, players: [player] };
      else if (!best.players.includes(player)) best.players.push(player);
    }
  }
  return best;
}

/** Finds the players whom a name can mean that fits nobody in the usual ways. */
export function findLooseMatches(index: NameIndex, readings: NameReading[]): Player[] {
  const allReadings = [...readings, ...listUnusualReadings(readings)];
  const entries = [...index.values()]
    .flat()
    .filter(({ reading }) => allReadings.some((written) => isLooseMatch(written, reading)));
  return [...new Set(entries.map(({ player }) => player))];
}
