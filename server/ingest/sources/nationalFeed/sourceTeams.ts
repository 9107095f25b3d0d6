import { keyBy, sortBy, uniqBy } from "es-toolkit";

import type { Sport } from "@chalkline/core/games/sports";

import type { SportSeason } from "../../../catalog/seasons/seasons";
import { loadConferenceFinder } from "../../../catalog/teams/conferences";
import { setConferenceMemberships, type Membership } from "../../../catalog/teams/memberships";
import { selectSeasonTeams } from "../../../catalog/teams/seasonTeams";
import { loadCachedTeamIndex, type TeamIndex } from "../../../catalog/teams/teamIndex";
import type { DataContext } from "../../../platform/context";
import { insertMissingRows } from "../../../platform/database/bulkWrites";
import { acquireLocks } from "../../../platform/database/locks";
import type { Database } from "../../../platform/database/schema";
import { runTransaction } from "../../../platform/database/transaction";
import type { SourceTeam } from "./readers/scoreboard";

const SOURCE_SLUG = /^[a-z\d-]{1,80}$/;

/** `id` is set for a team that is in Division I in any season. */
export type IdentifiedTeam = SourceTeam & { id: string | undefined };

/** The source renames slugs, so the name is tried too. */
export function findDivisionOneTeamId(
  teamIndex: TeamIndex,
  sport: Sport,
  { slug, name }: Pick<SourceTeam, "slug" | "name">,
): string | undefined {
  return [slug, name]
    .map((reference) => teamIndex.findTeams(sport, reference))
    .find((teams) => teams.length === 1 && teams[0]?.divisionOne)?.[0]?.id;
}

export async function storeLogoSlugs(database: Database, teams: IdentifiedTeam[]): Promise<void> {
  const rows = teams.flatMap(({ id, slug }) =>
    id && SOURCE_SLUG.test(slug) ? { teamId: id, sourceSlug: slug } : [],
  );
  // Concurrent inserts that share rows would deadlock in different orders.
  await insertMissingRows(database, "pulledTeams", sortBy(rows, ["teamId", "sourceSlug"]));
}

/**
 * An unknown slug changes nothing: it may be a list such as "top-25", or a conference of another
 * division. A team outside Division I joins it if the source puts it in a known conference.
 */
async function listConferenceChanges(
  { database, changes }: DataContext,
  scope: SportSeason,
  teams: IdentifiedTeam[],
): Promise<Membership[]> {
  const teamIndex = await loadCachedTeamIndex(database, changes);
  const findConferenceId = await loadConferenceFinder(database, scope.sport);
  const storedTeams = keyBy(await selectSeasonTeams(database, scope).execute(), ({ id }) => id);

  return uniqBy(teams, (team) => team.name).flatMap((team) => {
    const slug = team.conferenceSlugs.find((name) => findConferenceId(name) !== undefined);
    const teamId =
      team.id ??
      teamIndex.findTeams(scope.sport, team.name).find((match) => !match.divisionOne)?.id;
    if (!slug || !teamId || findConferenceId(slug) === storedTeams[teamId]?.conferenceId) return [];
    return { teamId, conferenceName: slug };
  });
}

/** Moves each of `teams` to the conference in which the source lists it, from `scope`'s season on. */
export async function storeConferenceChanges(
  context: DataContext,
  scope: SportSeason,
  teams: IdentifiedTeam[],
): Promise<void> {
  const memberships = await listConferenceChanges(context, scope, teams);
  if (memberships.length === 0) return;
  const teamIds = memberships.map((membership) => membership.teamId);
  await runTransaction(context, async (transaction) => {
    await acquireLocks(transaction.database, [`memberships:${scope.sport}`]);
    await transaction.database
      .updateTable("teams")
      .set({ divisionOne: true })
      .where("id", "in", teamIds)
      .execute();
    await setConferenceMemberships(transaction, { ...scope, memberships });
    await transaction.emit("seasonChanged", scope);
  });
}
