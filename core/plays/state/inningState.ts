import type { Bases } from "../../schemas/games";
import type { TeamPlayers } from "../names/teamPlayers";
import type { Base } from "../playDetails";
import type { Player, ReportedPlay, Runners } from "../types";

export interface BaseRunner {
  base: Base;
  player: Player | null;
  /** The tiebreaker runner, whose run is never earned. */
  isPlaced: boolean;
}

/** The outs and runners of the half inning in progress. */
export interface InningState {
  outs: number | null;
  /** Null where unknown. */
  runners: BaseRunner[] | null;
}

export function getBases({ runners }: InningState): Bases | null {
  if (!runners) return null;
  const bases: Bases = [false, false, false];
  for (const { base } of runners) bases[base - 1] = true;
  return bases;
}

export function getRunners({ runners }: InningState): Runners | null {
  if (!runners) return null;
  const players: Runners = [null, null, null];
  for (const { base, player } of runners) players[base - 1] = player;
  return players;
}

const OCCUPIABLE_BASES = [1, 2, 3] as const;

/** Overwrites `state` with the outs and runners that the source states for `play`. */
export function applyReportedState(state: InningState, play: ReportedPlay, offense: TeamPlayers) {
  state.outs = play.outsBefore ?? state.outs;
  const occupancy = play.basesBefore ?? play.runnersBefore;
  if (!occupancy) return;

  const bases = OCCUPIABLE_BASES.filter((base) => occupancy[base - 1]);
  // Runners cannot pass each other, so the same number of them are the same players in order.
  const trackedRunners =
    state.runners?.length === bases.length ? state.runners.sort((a, b) => a.base - b.base) : [];
  state.runners = bases.map((base, index) => {
    const name = play.runnersBefore?.[base - 1];
    const tracked = trackedRunners[index];
    const player = name ? offense.resolveName(name, "bat") : (tracked?.player ?? null);
    return { base, player, isPlaced: tracked?.isPlaced ?? false };
  });
}
