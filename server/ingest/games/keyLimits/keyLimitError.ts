import type { GameSource, ResolvedUpdate } from "@chalkline/core/games/updates/trackedGame";

export type LimitReasons = Map<ResolvedUpdate, string>;

/** Rolls back a batch, which is then stored again without the updates in `reasons`. */
export class KeyLimitError extends Error {
  constructor(readonly reasons: LimitReasons) {
    super(`${reasons.size} updates exceed a limit of their feed keys.`);
  }
}

export function throwIfLimitExceeded(reasons: LimitReasons): void {
  if (reasons.size > 0) throw new KeyLimitError(reasons);
}

export interface TeamKey {
  keyId: number;
  teamId: string;
}

/** Returns the key of `source` if it belongs to one team. Only such a key has limits. */
export function getTeamKey({ keyId, teamId }: GameSource): TeamKey | null {
  return keyId !== undefined && teamId ? { keyId, teamId } : null;
}
