import { sortBy, uniqBy } from "es-toolkit";

import { READ_KINDS, type ReadKind } from "@chalkline/core/feeds/readKinds";
import { MINUTE_MS } from "@chalkline/core/format/durations";
import type { HealthState, ReadHealth, SourceHealth } from "@chalkline/core/schemas/corrections";

import type { Database } from "../../platform/database/schema";
import { NATIONAL_SOURCE } from "../sources/nationalFeed/source";

const ACTIVE_PERIOD_MS = 10 * MINUTE_MS;
const NO_ACTIVITY = {
  failingSince: null,
  lastSuccessAt: null,
  lastErrorAt: null,
  lastError: null,
  errorCount: 0,
};

/** The consecutive failures from which a kind of read is failing. Single games and logos often fail. */
const FAILURE_THRESHOLDS: Record<ReadKind, number> = {
  scores: 2,
  poll: 2,
  records: 2,
  schedule: 10,
  details: 10,
  logos: 10,
};

type SourceActivity = Omit<SourceHealth, "state">;

export async function listReadHealth(database: Database): Promise<ReadHealth[]> {
  const rows = await database.selectFrom("readHealth").selectAll().execute();
  return sortBy(rows, ["sport", ({ kind }) => READ_KINDS.indexOf(kind)]).map(
    ({ failureCount, ...read }) => {
      if (failureCount >= FAILURE_THRESHOLDS[read.kind]) return { ...read, state: "failing" };
      return { ...read, state: read.lastSuccessAt ? "active" : "idle" };
    },
  );
}

/** A sender fails while its last post is an error, and the national feed while one of `reads` does. */
function getSourceState(source: SourceActivity, reads: ReadHealth[], now: Date): HealthState {
  const { kind, failingSince, lastSuccessAt } = source;
  const isFailing =
    kind === "pulled" ? reads.some(({ state }) => state === "failing") : failingSince !== null;
  if (isFailing) return "failing";
  const isRecent = lastSuccessAt && now.getTime() - Date.parse(lastSuccessAt) < ACTIVE_PERIOD_MS;
  return isRecent ? "active" : "idle";
}

/**
 * Lists every source that has reported, and those that are set up but have not yet.
 * `reads` is `null` if the national feed is off.
 */
export async function listSourceHealth(
  database: Database,
  reads: ReadHealth[] | null,
  now: Date,
): Promise<SourceHealth[]> {
  const reportedSources = await database.selectFrom("sourceHealth").selectAll().execute();
  const activeKeys = await database
    .selectFrom("feedKeys")
    .select("name")
    .where("revokedAt", "is", null)
    .execute();
  const enabledSources = [
    ...(reads ? [NATIONAL_SOURCE] : []),
    ...activeKeys.map(({ name }) => ({ kind: "pushed", name })),
  ].map((source) => ({ ...source, ...NO_ACTIVITY }));

  const identifySource = ({ kind, name }: SourceActivity) => `${kind} ${name}`;
  const enabledIds = new Set(enabledSources.map(identifySource));
  const sources = uniqBy([...reportedSources, ...enabledSources], identifySource);
  return sortBy(sources, ["kind", "name"]).map((source) => ({
    ...source,
    state: enabledIds.has(identifySource(source))
      ? getSourceState(source, reads ?? [], now)
      : "off",
  }));
}
