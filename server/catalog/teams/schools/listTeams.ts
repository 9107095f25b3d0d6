import { buildTeamId, SPORTS } from "@chalkline/core/games/sports";

import type { TeamRow } from "../tables";
import { CONFERENCES_A_TO_L } from "../../../migrations/001-schools/conferencesAToL";
import { CONFERENCES_M_TO_Z } from "../../../migrations/001-schools/conferencesMToZ";
import type { School } from "../../../migrations/001-schools/school";

interface DirectoryTeam {
  team: TeamRow;
  conferenceName: string;
}

function listSchoolTeams(school: School, conferenceName: string): DirectoryTeam[] {
  const [slug, name, nickname, abbreviation, eduDomain, colors, exceptions = {}] = school;
  const { short = name, only, softballConference = conferenceName, aliases = [] } = exceptions;
  return (only ? [only] : SPORTS).map((sport) => ({
    conferenceName: sport === "softball" ? softballConference : conferenceName,
    team: {
      id: buildTeamId(sport, slug),
      sport,
      slug,
      name,
      short,
      abbreviation,
      nickname,
      primaryColor: colors[0] ?? null,
      secondaryColor: colors[1] ?? null,
      eduDomain,
      logoUrl: null,
      aliases: short === name ? aliases : [short, ...aliases],
      divisionOne: true,
    },
  }));
}

/** Every Division I team of 2025, with its conference in that season. */
export function listDirectoryTeams(): DirectoryTeam[] {
  return Object.entries({ ...CONFERENCES_A_TO_L, ...CONFERENCES_M_TO_Z }).flatMap(
    ([conferenceName, schools]) =>
      schools.flatMap((school) => listSchoolTeams(school, conferenceName)),
  );
}
