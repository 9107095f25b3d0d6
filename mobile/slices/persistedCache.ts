import type { UnknownAction } from "@reduxjs/toolkit";
import { type CombinedState, type EndpointDefinitions, QueryStatus } from "@reduxjs/toolkit/query";
import { REHYDRATE } from "redux-persist";

type CacheState = CombinedState<EndpointDefinitions, string, "api">;
type QueryEntry = NonNullable<CacheState["queries"][string]>;

export const CACHE_STORAGE_KEY = "cache";

/** In characters. Android cannot read back a stored value of more than 2 MB. */
const MAX_CACHE_SIZE = 1_300_000;

/** The newest responses of each endpoint (one a sport) outlive newer responses of other endpoints. */
const PROTECTED_COUNT_PER_ENDPOINT = 2;

/** Covers an entry's key, arguments, tags and timestamps. */
const ENTRY_OVERHEAD = 600;

const sizesByData = new WeakMap<object, number>();

function measureEntry({ data }: { data?: unknown }): number {
  if (typeof data !== "object" || data === null) return ENTRY_OVERHEAD;
  // redux-persist serializes twice, so every quotation mark is escaped.
  const size = sizesByData.get(data) ?? JSON.stringify(JSON.stringify(data)).length;
  sizesByData.set(data, size);
  return size + ENTRY_OVERHEAD;
}

/** The responses tagged "Persisted", in the order in which they claim storage. */
function listCandidates({ queries, provided }: CacheState) {
  const persistedKeys = new Set(Object.values(provided.tags.Persisted ?? {}).flat());
  const newestFirst = [...persistedKeys]
    .flatMap((key) => {
      const entry = queries[key];
      if (entry?.data === undefined || !entry.fulfilledTimeStamp) return [];
      return [{ key, entry, time: entry.fulfilledTimeStamp }];
    })
    .sort((a, b) => b.time - a.time);

  const countsByEndpoint = new Map<string | undefined, number>();
  const protectedCandidates = newestFirst.filter(({ entry }) => {
    const count = (countsByEndpoint.get(entry.endpointName) ?? 0) + 1;
    countsByEndpoint.set(entry.endpointName, count);
    return count <= PROTECTED_COUNT_PER_ENDPOINT;
  });
  return new Set([...protectedCandidates, ...newestFirst]);
}

/** The part of the query cache that is written to the device, at most `MAX_CACHE_SIZE` long. */
export function buildPersistedCache(state: CacheState): CacheState {
  const cache: CacheState = {
    ...state,
    queries: {},
    mutations: {},
    subscriptions: {},
    provided: { tags: {}, keys: {} },
  };
  let remainingSize = MAX_CACHE_SIZE;
  for (const { key, entry } of listCandidates(state)) {
    const size = measureEntry(entry);
    if (size > remainingSize) continue;
    remainingSize -= size;
    // A pending or failed refetch keeps the last good data, which is restored as a success.
    cache.queries[key] = {
      ...entry,
      status: QueryStatus.fulfilled,
      error: undefined,
    } as QueryEntry;
    cache.provided.keys[key] = state.provided.keys[key] ?? [];
  }
  return cache;
}

/** The stored cache, if `action` is the one with which redux-persist restores it. */
export function readPersistedCache(action: UnknownAction): CacheState | undefined {
  if (action.type !== REHYDRATE || action.key !== CACHE_STORAGE_KEY) return undefined;
  return (action.payload as { queries?: CacheState } | undefined)?.queries;
}
