import type { FeedState, GameSource } from "./trackedGame";

/** Returns `state` once `source` has reported its game, whether or not the update is applied. */
export function addReporter(state: FeedState, { kind, keyId }: GameSource): FeedState {
  if (kind === "correction") return state;
  if (keyId === undefined) {
    const { hasOnlyKeys, ...sharedState } = state;
    return hasOnlyKeys ? sharedState : state;
  }
  const { keyIds = [] } = state;
  return keyIds.includes(keyId) ? state : { ...state, keyIds: [...keyIds, keyId] };
}

/** Whether feed key `keyId` is the only source that has reported the game. */
export function isOnlyReporter({ hasOnlyKeys, keyIds = [] }: FeedState, keyId: number): boolean {
  return hasOnlyKeys === true && keyIds.every((id) => id === keyId);
}

/** Whether the game has a source other than the feed keys named `keyName`. */
export function hasOtherSource({ hasOnlyKeys, pushDigests }: FeedState, keyName: string): boolean {
  return !hasOnlyKeys || Object.keys(pushDigests ?? {}).some((name) => name !== keyName);
}
