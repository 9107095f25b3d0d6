import { compareText } from "@chalkline/core/format/compareText";
import type { Team, TeamDirectory } from "@chalkline/core/schemas/teams";
import { buildSearchKey } from "@chalkline/core/search/searchKey";

/** A section's heading if `team` is null. */
export interface TeamPickerItem {
  section: string;
  team: Team | null;
}

function matchesSearch(team: Team, conferenceName: string, searchKey: string): boolean {
  const names = [team.name, team.short, team.abbreviation, team.nickname, conferenceName];
  const teamKey = ` ${buildSearchKey(names.join(" "))}`;
  return searchKey.split(" ").every((word) => teamKey.includes(` ${word}`));
}

function buildSection(section: string, teams: Team[]): TeamPickerItem[] {
  return teams.length === 0 ? [] : [null, ...teams].map((team) => ({ section, team }));
}

/** Lists the Division I teams that match `searchText` by conference, after the Top 25 if it is blank. */
export function buildTeamPickerItems(
  directory: Pick<TeamDirectory, "teams" | "conferences">,
  searchText: string,
): TeamPickerItem[] {
  const searchKey = buildSearchKey(searchText);
  const teams = directory.teams
    .filter((team) => team.divisionOne)
    .sort((first, second) => compareText(first.short.toLowerCase(), second.short.toLowerCase()));
  const rankedTeams = teams
    .filter((team) => searchKey === "" && team.pollRank !== null)
    .sort((first, second) => Number(first.pollRank) - Number(second.pollRank));

  const conferences = [...directory.conferences, { id: null, name: "Independent" }];
  const conferenceItems = conferences.flatMap(({ id, name }) => {
    const members = teams.filter((team) => team.conferenceId === id);
    return buildSection(
      name,
      members.filter((team) => matchesSearch(team, name, searchKey)),
    );
  });
  return [...buildSection("Top 25", rankedTeams), ...conferenceItems];
}
