import type { SimulatedPlayer } from "./rosters";

export function createBatter(player: SimulatedPlayer, { isStarter = true } = {}) {
  const hitting = { AB: 0, R: 0, H: 0, "2B": 0, "3B": 0, HR: 0, RBI: 0, BB: 0, SO: 0 };
  return {
    player,
    isStarter,
    stats: { IBB: 0, HBP: 0, SF: 0, SH: 0, SB: 0, CS: 0, ...hitting },
    fielding: { PO: 0, A: 0, E: 0 },
  };
}
export type Batter = ReturnType<typeof createBatter>;

interface PitchingRole {
  /** The pitch count after which the pitcher is relieved. */
  pitchLimit: number;
  leadOnEntry: number;
}

export function createPitcher(player: SimulatedPlayer, role: PitchingRole) {
  return {
    player,
    ...role,
    stats: { outs: 0, H: 0, R: 0, ER: 0, BB: 0, SO: 0, HR: 0, HBP: 0, WP: 0, BF: 0, NP: 0 },
    fielding: { PO: 0, A: 0, E: 0 },
  };
}
export type Pitcher = ReturnType<typeof createPitcher>;
