import type { Sport } from "@chalkline/core/games/sports";
import type { Conference } from "@chalkline/core/schemas/teams";

import { insertMissingRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { SportSeason } from "../seasons/seasons";
import { buildSlug } from "./slugs";

/** Sources list teams without a conference under names such as "DI Independent". */
const INDEPENDENT_SLUG = /^(ind|(di-)?independents?)$/;

/** Returns the id for a conference's name or slug: `null` for independents, `undefined` if unknown. */
export type ConferenceFinder = (name: string) => string | null | undefined;

/** Lists a sport's conferences under their names in `season`. A renamed conference keeps its id. */
export function listSeasonConferences(
  database: Database,
  { sport, season }: SportSeason,
): Promise<Conference[]> {
  return database
    .selectFrom("conferences")
    .select((builder) => {
      const latestName = builder
        .selectFrom("conferenceRenames")
        .select("conferenceRenames.name")
        .whereRef("conferenceId", "=", "conferences.id")
        .where("fromSeason", "<=", season)
        .orderBy("fromSeason", "desc")
        .limit(1);
      return ["id", "sport", builder.fn.coalesce(latestName, "conferences.name").as("name")];
    })
    .where("sport", "=", sport)
    .execute();
}

/** The finder knows a conference by every name that it has had. */
export async function loadConferenceFinder(
  database: Database,
  sport: Sport,
): Promise<ConferenceFinder> {
  const conferences = await database
    .selectFrom("conferences")
    .select(["id", "name", "otherSlugs"])
    .where("sport", "=", sport)
    .execute();
  const idsBySlug = new Map<string, string>();
  for (const { id, name, otherSlugs } of conferences) {
    for (const slug of [buildSlug(name), ...otherSlugs]) idsBySlug.set(slug, id);
  }
  return (name) => {
    const slug = buildSlug(name);
    return INDEPENDENT_SLUG.test(slug) ? null : idsBySlug.get(slug);
  };
}

/** Creates a conference for each of `names` that is unknown. */
export async function addMissingConferences(
  database: Database,
  sport: Sport,
  names: string[],
): Promise<void> {
  const findConferenceId = await loadConferenceFinder(database, sport);
  const rows = names
    .filter((name) => findConferenceId(name) === undefined)
    .map((name) => ({ id: `${sport}-${buildSlug(name)}`, sport, name }));
  await insertMissingRows(database, "conferences", rows);
}
