import type { FeedHealth, SourceHealth } from "@chalkline/core/schemas/corrections";

const ACTIVE_PERIOD_MS = 10 * 60_000;

type SourceState = "active" | "failing" | "idle";

/** A source fails while its last report is an error. A press box is idle between games. */
export function getSourceState(
  { lastSuccessAt, lastErrorAt }: SourceHealth,
  now: number,
): SourceState {
  const successTime = lastSuccessAt ? Date.parse(lastSuccessAt) : 0;
  if (lastErrorAt && Date.parse(lastErrorAt) > successTime) return "failing";
  return now - successTime < ACTIVE_PERIOD_MS ? "active" : "idle";
}

export function countSources({ sources, checkedAt }: FeedHealth, state: SourceState): number {
  return sources.filter((source) => getSourceState(source, Date.parse(checkedAt)) === state).length;
}
