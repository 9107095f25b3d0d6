import { compareText } from "@chalkline/core/format/compareText";
import type { Team, TeamDirectory } from "@chalkline/core/schemas/teams";
import { searchConferences } from "@chalkline/core/search/conferenceSearch";
import { listTextSplits } from "@chalkline/core/search/nameSearch";
import { searchTeams } from "@chalkline/core/search/teamSearch";

/** A section's heading if `team` is null. */
export interface TeamPickerItem {
  section: string;
  team: Team | null;
}

interface TeamGroup {
  name: string;
  members: Team[];
}

/** `searchText` names a team, a conference, or both as in "SEC Tigers". */
function findMatchingTeams(groups: TeamGroup[], searchText: string): Set<Team> {
  function findTeams([conferenceText, teamText]: [string, string]): Team[] {
    const members = searchConferences(groups, conferenceText).flatMap((group) => group.members);
    return searchTeams(members, teamText);
  }
  const teams = [...findTeams(["", searchText]), ...findTeams([searchText, ""])];
  return new Set(teams.length > 0 ? teams : listTextSplits(searchText).flatMap(findTeams));
}

function buildSection(section: string, teams: Team[]): TeamPickerItem[] {
  return teams.length === 0 ? [] : [null, ...teams].map((team) => ({ section, team }));
}

/** Lists the Division I teams that match `searchText` by conference, after the Top 25 if it is blank. */
export function buildTeamPickerItems(
  directory: Pick<TeamDirectory, "teams" | "conferences">,
  searchText: string,
): TeamPickerItem[] {
  const teams = directory.teams
    .filter((team) => team.divisionOne)
    .sort((first, second) => compareText(first.short.toLowerCase(), second.short.toLowerCase()));
  const rankedTeams = teams
    .filter((team) => searchText.trim() === "" && team.pollRank !== null)
    .sort((first, second) => Number(first.pollRank) - Number(second.pollRank));

  const groups = [...directory.conferences, { id: null, name: "Independent" }].map(
    ({ id, name }) => ({ name, members: teams.filter((team) => team.conferenceId === id) }),
  );
  const matchingTeams = findMatchingTeams(groups, searchText);
  const conferenceItems = groups.flatMap(({ name, members }) =>
    buildSection(
      name,
      members.filter((team) => matchingTeams.has(team)),
    ),
  );
  return [...buildSection("Top 25", rankedTeams), ...conferenceItems];
}
