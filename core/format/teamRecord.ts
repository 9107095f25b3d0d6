import type { TeamRecord } from "../schemas/teams";

/** "41-15", or "41-15-1" with a tie. */
export function formatRecord({ wins, losses, ties }: TeamRecord): string {
  return ties > 0 ? `${wins}-${losses}-${ties}` : `${wins}-${losses}`;
}

export function hasPlayed({ wins, losses, ties }: TeamRecord): boolean {
  return wins + losses + ties > 0;
}
