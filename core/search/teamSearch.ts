import { compareText } from "../format/compareText";
import type { Team } from "../schemas/teams";
import { buildSearchKey } from "./searchKey";

type SearchableTeam = Pick<
  Team,
  "id" | "name" | "short" | "abbreviation" | "nickname" | "divisionOne"
> & { aliases: string[] };

/** How well `queryKey` matches `team`: higher is better, and 0 is no match. */
function scoreMatch(team: SearchableTeam, queryKey: string): number {
  const fullName = team.name.replace(/ St\.$/, " State");
  const names = [team.name, fullName, team.short, ...team.aliases].map(buildSearchKey);
  if (names.includes(queryKey)) return 4;
  if (buildSearchKey(team.abbreviation) === queryKey) return 3;
  if (names.some((name) => name.startsWith(queryKey))) return 2;

  const words = ` ${names.join(" ")} ${buildSearchKey(team.nickname ?? "")}`;
  return queryKey.split(" ").every((prefix) => words.includes(` ${prefix}`)) ? 1 : 0;
}

/** The teams whose name, alias, abbreviation or nickname matches `queryKey`, best match first. */
export function searchTeams<Candidate extends SearchableTeam>(
  teams: Candidate[],
  queryKey: string,
): Candidate[] {
  return teams
    .map((team) => ({ team, score: scoreMatch(team, queryKey) }))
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
