import { navigationRef } from "@/app/navigationRef";

/** A notification's data: the game to open, or else the player. */
interface LinkTarget {
  gameId?: unknown;
  playerId?: unknown;
}

let pendingTarget: LinkTarget | null = null;

/** Every navigation container calls this when ready. Android mounts one for each activity. */
export function openPendingTarget(): void {
  if (pendingTarget === null || !navigationRef.isReady()) return;
  const { gameId, playerId } = pendingTarget;
  pendingTarget = null;
  if (typeof gameId === "string") navigationRef.navigate("Game", { gameId });
  else if (typeof playerId === "string") navigationRef.navigate("Player", { playerId });
}

/** Opens `target`. On a cold start, it waits until the navigator has mounted. */
export function openLinkTarget(target: LinkTarget): void {
  pendingTarget = target;
  openPendingTarget();
}

export function buildGameUrl(gameId: string): string {
  return `chalkline://app/games/${encodeURIComponent(gameId)}`;
}
