import { sql } from "kysely";
import { LRUCache } from "lru-cache";

import { buildRpiSeason, truncateSeason, type RpiSeason } from "@chalkline/core/rankings/rpiSeason";
import { buildRpiTable, type RpiRow } from "@chalkline/core/rankings/rpiTable";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
import type { Database } from "../../platform/database/schema";

interface RatedSeason {
  results: RpiSeason;
  rows: RpiRow[];
}

/** Every résumé reads the same table. The key has a digest of the results, so no entry goes stale. */
const ratedSeasons = new LRUCache<string, RatedSeason>({ max: 8 });
const resultsByDigest = new LRUCache<string, RpiSeason>({ max: 4 });

async function rateEmptySeason(database: Database, scope: SportSeason): Promise<RatedSeason> {
  const teams = await selectSeasonTeams(database, scope).execute();
  const teamIds = teams.filter((team) => team.divisionOne).map((team) => team.id);
  const results = buildRpiSeason([], teamIds);
  return { results, rows: buildRpiTable(scope.sport, results) };
}

/** Rates a season's stored results: all of them, or those through `date`. */
export async function loadRatedSeason(
  database: Database,
  scope: SportSeason,
  date: string | undefined,
): Promise<RatedSeason> {
  const buildKey = (digest: string) => [scope.sport, date, digest].join();
  const digestQuery = database
    .selectFrom("rpiSeasons")
    .select(sql<string>`md5(results::text)`.as("digest"))
    .where((builder) => builder.and(scope));

  const latest = await digestQuery.executeTakeFirst();
  if (!latest) return rateEmptySeason(database, scope);
  const cachedSeason = ratedSeasons.get(buildKey(latest.digest));
  if (cachedSeason) return cachedSeason;

  const cachedResults = resultsByDigest.get(latest.digest);
  const stored = cachedResults
    ? { ...latest, results: cachedResults }
    : await digestQuery.select("results").executeTakeFirstOrThrow();
  resultsByDigest.set(stored.digest, stored.results);
  const results = date ? truncateSeason(stored.results, date) : stored.results;
  const ratedSeason = { results, rows: buildRpiTable(scope.sport, results) };
  ratedSeasons.set(buildKey(stored.digest), ratedSeason);
  return ratedSeason;
}
