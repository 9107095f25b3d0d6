import { CONFERENCES_A_TO_L } from "./conferencesAToL";
import { CONFERENCES_M_TO_Z } from "./conferencesMToZ";
import type { School } from "./school";

function buildConferenceId(sport: string, name: string): string | null {
  if (name.includes("Independent")) return null;
  return `${sport}-${name.toLowerCase().replaceAll(" ", "-")}`;
}

function listSchoolTeams(school: School, baseballConference: string) {
  const [slug, name, nickname, abbreviation, eduDomain, colors, exceptions = {}] = school;
  const { short = name, only, softballConference = baseballConference, aliases = [] } = exceptions;
  return (only ? [only] : ["baseball", "softball"]).map((sport) => {
    const conferenceName = sport === "softball" ? softballConference : baseballConference;
    return {
      id: `${sport}-${slug}`,
      sport,
      slug,
      name,
      short,
      abbreviation,
      nickname,
      primary_color: colors[0] ?? null,
      secondary_color: colors[1] ?? null,
      edu_domain: eduDomain,
      aliases: short === name ? aliases : [short, ...aliases],
      division_one: true,
      conference_id: buildConferenceId(sport, conferenceName),
      conference_name: conferenceName,
    };
  });
}

/** A row of `teams` for every Division I team of 2025, with its conference in that season. */
export function listTeams() {
  return Object.entries({ ...CONFERENCES_A_TO_L, ...CONFERENCES_M_TO_Z }).flatMap(
    ([conferenceName, schools]) =>
      schools.flatMap((school) => listSchoolTeams(school, conferenceName)),
  );
}
