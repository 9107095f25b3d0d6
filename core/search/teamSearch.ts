import { compareText } from "../format/compareText";
import { SPORTS } from "../games/sports";
import type { Team } from "../schemas/teams";
import { buildSearchTerms, createScorer, type SearchTerms } from "./nameSearch";
import { buildExpandedKey } from "./schoolKeys";
import { listFanNames, listSchoolNames } from "./schoolNames";
import { buildSearchKey } from "./searchKey";

export type SearchableTeam = Pick<
  Team,
  "id" | "sport" | "name" | "short" | "abbreviation" | "nickname" | "divisionOne"
> & { aliases?: string[] };

/** How many teams Search lists, online or offline. */
export const MAX_TEAM_RESULT_COUNT = 20;

const termsByTeam = new WeakMap<SearchableTeam, SearchTerms>();

/** "Michigan State" is also "MSU", and "North Texas" is also "UNT". */
function listInitials(name: string): string[] {
  const initials = buildExpandedKey(name).replace(/(\S)\S* ?/g, "$1");
  return initials.length === 1 ? [] : [`u${initials}`, `${initials}u`];
}

function buildTeamTerms(team: SearchableTeam): SearchTerms {
  const slug = team.id.slice(`${team.sport}-`.length);
  const isAcronym = /^[A-Z]{2}/.test(team.name);
  return buildSearchTerms(
    [team.short, ...listSchoolNames({ ...team, slug })],
    [team.abbreviation, ...(team.nickname?.split(",") ?? []), ...listFanNames(slug)],
    isAcronym ? [] : listInitials(team.name),
  );
}

function getTeamTerms(team: SearchableTeam): SearchTerms {
  let terms = termsByTeam.get(team);
  if (!terms) termsByTeam.set(team, (terms = buildTeamTerms(team)));
  return terms;
}

/**
 * The teams whose name, alias, abbreviation or nickname matches `searchText`, best match first.
 * The text may also name the sport, as in "LSU softball".
 */
export function searchTeams<Candidate extends SearchableTeam>(
  teams: readonly Candidate[],
  searchText: string,
): Candidate[] {
  const words = buildSearchKey(searchText).split(" ");
  const sport = SPORTS.find((name) => words.includes(name));
  const scoreTerms = createScorer(words.filter((word) => word !== sport).join(" "));
  return teams
    .filter((team) => sport === undefined || team.sport === sport)
    .map((team) => ({ team, score: scoreTerms(getTeamTerms(team)) }))
    .filter(({ score }) => score > 0)
    .sort(
      (first, second) =>
        Number(second.team.divisionOne) - Number(first.team.divisionOne) ||
        second.score - first.score ||
        compareText(first.team.name, second.team.name) ||
        compareText(first.team.id, second.team.id),
    )
    .map(({ team }) => team);
}
