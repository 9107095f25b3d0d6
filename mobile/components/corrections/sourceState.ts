import type { FeedHealth, HealthState } from "@chalkline/core/schemas/corrections";

export function countSources({ sources }: FeedHealth, state: HealthState): number {
  return sources.filter((source) => source.state === state).length;
}
