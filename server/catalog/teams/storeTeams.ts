import { isNil, omitBy, union } from "es-toolkit";

import { buildTeamId, type Sport } from "@chalkline/core/games/sports";

import { upsertRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { TeamRow } from "./tables";

type TeamFacts = Pick<TeamRow, "slug" | "name"> &
  Partial<Omit<TeamRow, "id" | "sport" | "logoUrl" | "divisionOne">>;

/** A team outside Division I of which only the name is known. */
export function buildUnlistedTeam(sport: Sport, slug: string, name: string): TeamRow {
  return {
    id: buildTeamId(sport, slug),
    sport,
    slug,
    name,
    short: name,
    abbreviation: [...slug.replaceAll("-", "")].slice(0, 4).join("").toUpperCase(),
    nickname: null,
    primaryColor: null,
    secondaryColor: null,
    eduDomain: null,
    logoUrl: null,
    aliases: [],
    divisionOne: false,
  };
}

/** Adds or updates Division I teams. An unknown fact keeps its stored value, and no name is lost. */
export async function storeTeams(
  transaction: WriteTransaction,
  sport: Sport,
  teams: TeamFacts[],
): Promise<void> {
  const storedTeams = await transaction.database
    .selectFrom("teams")
    .selectAll()
    .where("sport", "=", sport)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  const rowsBySlug = new Map<string, TeamRow>();
  for (const facts of teams) {
    const { slug, name, aliases = [] } = facts;
    const stored =
      storedTeams.find((team) => team.slug === slug) ?? buildUnlistedTeam(sport, slug, name);
    const formerNames = stored.name === name ? [] : [stored.name];
    rowsBySlug.set(slug, {
      ...stored,
      ...omitBy(facts, isNil),
      aliases: union(stored.aliases, [...aliases, ...formerNames]),
      divisionOne: true,
    });
  }
  await upsertRows(transaction.database, "teams", ["id"], [...rowsBySlug.values()]);
  transaction.publish(`directory:${sport}`);
}
