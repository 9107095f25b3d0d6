import { capitalize, uniqBy } from "es-toolkit";

import type { Sport } from "@chalkline/core/sports";

import type { DataContext } from "../context";
import { runTransaction } from "../database/transaction";
import { buildConference, setConferenceMemberships } from "../directory/memberships";
import type { TeamIndex } from "../directory/teamIndex";
import { insertMissingRows } from "../games/bulkWrites";
import { scheduleRecalculation } from "../standings/recalculationJobs";
import type { SportSeason } from "../teams/seasons";
import { selectSeasonTeams } from "../teams/seasonTeams";
import { CONFERENCE_NAMES_BY_SLUG } from "./assumptions";
import type { SourceTeam } from "./readers/scoreboard";

type IdentifiedTeam = SourceTeam & { teamId: string };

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
  return (
    CONFERENCE_NAMES_BY_SLUG.get(slug) ??
    slug
      .split(/-(?!\d)/)
      .map(capitalize)
      .join(" ")
  );
}

async function storeConferenceChanges(
  context: DataContext,
  scope: SportSeason,
  teams: IdentifiedTeam[],
): Promise<void> {
  const storedTeams = await selectSeasonTeams(context.database, scope).execute();
  const conferenceIdsByTeamId = new Map(storedTeams.map((team) => [team.id, team.conferenceId]));
  const memberships = teams
    .filter((team) => SOURCE_SLUG.test(team.conferenceSlug))
    .map(({ teamId, conferenceSlug }) => ({
      teamId,
      conferenceName: getConferenceName(conferenceSlug),
    }))
    .filter(({ teamId, conferenceName }) => {
      const conferenceId = buildConference(scope.sport, conferenceName)?.id ?? null;
      return conferenceId !== conferenceIdsByTeamId.get(teamId);
    });
  if (memberships.length === 0) return;
  await runTransaction(context, async (transaction) => {
    await setConferenceMemberships(transaction, { ...scope, memberships });
    await scheduleRecalculation(transaction, scope);
  });
}

/** Stores the conference of each Division I team in `sourceTeams`, and the slug of its logo. */
export async function storeSourceTeams(
  context: DataContext,
  teamIndex: TeamIndex,
  scope: SportSeason,
  sourceTeams: SourceTeam[],
): Promise<void> {
  const teams = uniqBy(sourceTeams, (team) => team.name).flatMap((team) => {
    const teamId = findDivisionOneTeamId(teamIndex, scope.sport, team);
    return teamId ? { ...team, teamId } : [];
  });
  await storeConferenceChanges(context, scope, teams);
  const slugRows = teams
    .filter((team) => SOURCE_SLUG.test(team.slug))
    .map(({ teamId, slug }) => ({ teamId, sourceSlug: slug }));
  await insertMissingRows(context.database, "pulledTeams", slugRows);
}
