import { capitalize, uniqBy } from "es-toolkit";

import type { Sport } from "@chalkline/core/games/sports";

import type { DataContext } from "../../../platform/context";
import { insertMissingRows } from "../../../platform/database/bulkWrites";
import { runTransaction } from "../../../platform/database/transaction";
import { loadConferenceFinder } from "../../../catalog/teams/conferences";
import { setConferenceMemberships } from "../../../catalog/teams/memberships";
import { loadCachedTeamIndex, type TeamIndex } from "../../../catalog/teams/teamIndex";
import type { SportSeason } from "../../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../../catalog/teams/seasonTeams";
import { CONFERENCE_NAMES_BY_SLUG } from "./assumptions";
import type { SourceTeam } from "./readers/scoreboard";

const SOURCE_SLUG = /^[a-z\d-]{1,80}$/;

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

/** A known conference keeps its name, so this one shows only for a new one: "pac-12" is "Pac-12". */
function getConferenceName(slug: string): string {
  const words = slug.split(/-(?!\d)/);
  return CONFERENCE_NAMES_BY_SLUG.get(slug) ?? words.map(capitalize).join(" ");
}

/** A team outside Division I counts only if the source puts it in a known conference. */
async function listConferenceChanges(
  { database }: DataContext,
  teamIndex: TeamIndex,
  scope: SportSeason,
  teams: SourceTeam[],
): Promise<{ teamId: string; conferenceName: string }[]> {
  const storedTeams = await selectSeasonTeams(database, scope).execute();
  const conferenceIdsByTeamId = new Map(storedTeams.map((team) => [team.id, team.conferenceId]));
  const findConferenceId = await loadConferenceFinder(database, scope.sport);
  const knownConferenceIds = new Set(conferenceIdsByTeamId.values());

  return teams.flatMap((team) => {
    if (!SOURCE_SLUG.test(team.conferenceSlug)) return [];
    const conferenceName = getConferenceName(team.conferenceSlug);
    const conferenceId = findConferenceId(conferenceName);
    if (conferenceId === undefined) return [];
    let teamId = findDivisionOneTeamId(teamIndex, scope.sport, team);
    if (!teamId && conferenceId && knownConferenceIds.has(conferenceId)) {
      teamId = teamIndex.findTeams(scope.sport, team.name).find((match) => !match.divisionOne)?.id;
    }
    if (!teamId || conferenceId === conferenceIdsByTeamId.get(teamId)) return [];
    return { teamId, conferenceName };
  });
}

/** Stores the conference of each of `sourceTeams`, and the slug of its logo. */
export async function storeSourceTeams(
  context: DataContext,
  scope: SportSeason,
  sourceTeams: SourceTeam[],
): Promise<void> {
  const teamIndex = await loadCachedTeamIndex(context.database, context.changes);
  const teams = uniqBy(sourceTeams, (team) => team.name);
  const slugRows = teams.flatMap((team) => {
    const teamId = findDivisionOneTeamId(teamIndex, scope.sport, team);
    return teamId && SOURCE_SLUG.test(team.slug) ? { teamId, sourceSlug: team.slug } : [];
  });
  await insertMissingRows(context.database, "pulledTeams", slugRows);

  const memberships = await listConferenceChanges(context, teamIndex, scope, teams);
  if (memberships.length === 0) return;
  const teamIds = memberships.map((membership) => membership.teamId);
  await runTransaction(context, async (transaction) => {
    await transaction.database
      .updateTable("teams")
      .set({ divisionOne: true })
      .where("id", "in", teamIds)
      .execute();
    await setConferenceMemberships(transaction, { ...scope, memberships });
    await transaction.emit("seasonChanged", scope);
  });
}
