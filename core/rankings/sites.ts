import { getHostId } from "../games/stages";

export const SITES = ["home", "away", "neutral"] as const;
export type Site = (typeof SITES)[number];

/** Where `teamId` plays `game`, whoever bats last. */
export function getSite(game: Parameters<typeof getHostId>[0], teamId: string): Site {
  const hostId = getHostId(game);
  if (hostId === null) return "neutral";
  return hostId === teamId ? "home" : "away";
}

export function getOpponentId(game: { homeId: string; awayId: string }, teamId: string): string {
  return game.homeId === teamId ? game.awayId : game.homeId;
}
