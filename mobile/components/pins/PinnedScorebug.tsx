/** Phones show pinned games on the lock screen, so the app draws nothing over its screens. */
export function PinnedScorebug() {
  return null;
}
