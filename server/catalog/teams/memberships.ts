import type { Conference } from "@chalkline/core/schemas/teams";
import type { Sport } from "@chalkline/core/games/sports";

import { insertMissingRows, upsertRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";
import { buildSlug } from "./slugs";

/** Sources list teams without a conference under names such as "DI Independent". */
const INDEPENDENT_SLUG = /^(di-)?independents?$/;

interface SeasonMemberships {
  sport: Sport;
  season: number;
  memberships: { teamId: string; conferenceName: string | null }[];
}

export function buildConference(sport: Sport, name: string | null): Conference | null {
  if (!name) return null;
  const slug = buildSlug(name);
  return INDEPENDENT_SLUG.test(slug) ? null : { id: `${sport}-${slug}`, sport, name };
}

/** Sets teams' conferences from `season` until a later season replaces them. Creates new conferences. */
export async function setConferenceMemberships(
  transaction: WriteTransaction,
  { sport, season, memberships }: SeasonMemberships,
): Promise<void> {
  const { database } = transaction;
  const conferencesByTeamId = new Map(
    memberships.map(({ teamId, conferenceName }) => [
      teamId,
      buildConference(sport, conferenceName),
    ]),
  );
  const conferences = [...conferencesByTeamId.values()].filter((conference) => conference !== null);
  await insertMissingRows(database, "conferences", conferences);
  const rows = [...conferencesByTeamId].map(([teamId, conference]) => ({
    teamId,
    fromSeason: season,
    conferenceId: conference?.id ?? null,
  }));
  await upsertRows(database, "conferenceMemberships", ["teamId", "fromSeason"], rows);
  transaction.publish(`directory:${sport}`);
}
