/** The changes to Division I since the 2025 directory. Conferences are named by the slug in their id. */

const SPORTS = ["baseball", "softball"] as const;

/** `slugs` are the other names under which NCAA.com or an import lists the conference. */
// prettier-ignore
export const CONFERENCES = [
  { slug: "the-american", slugs: ["american", "aac"], new_name: "American", from_season: 2026 },
  { slug: "maac", slugs: ["metro"], new_name: "Metro", from_season: 2027 },
  { slug: "wac", slugs: ["uac"], new_name: "UAC", from_season: 2027 },
  { slug: "cusa", slugs: ["c-usa"] },
  { slug: "mountain-west", slugs: ["mwc"] },
];

// prettier-ignore
const NEW_SCHOOLS = [
  ["la-salle", "La Salle", "Explorers", "LAS", "lasalle.edu", "#FFCC00", "#003366", ["baseball"]],
  ["new-haven", "New Haven", "Chargers", "NHVN", "newhaven.edu", "#004B8D", "#FFC423", SPORTS],
  ["west-florida", "West Florida", "Argonauts", "UWF", "uwf.edu", "#087DC2", "#03B186", SPORTS],
] as const;

export const NEW_TEAMS = NEW_SCHOOLS.flatMap(
  ([slug, name, nickname, abbreviation, eduDomain, primaryColor, secondaryColor, sports]) =>
    sports.map((sport) => ({
      id: `${sport}-${slug}`,
      sport,
      slug,
      name,
      short: name,
      abbreviation,
      nickname,
      primary_color: primaryColor,
      secondary_color: secondaryColor,
      edu_domain: eduDomain,
      aliases: [],
      division_one: true,
    })),
);

type Move = [
  season: number,
  /** `null` for teams that leave Division I or drop the sport. */
  conferenceSlug: string | null,
  teamSlugs: { both?: string[]; baseball?: string[]; softball?: string[] },
];

// prettier-ignore
const MOVES: Move[] = [
  [2026, "atlantic-10", { baseball: ["la-salle"] }],
  [2026, "cusa", { both: ["delaware", "missouri-st"] }],
  [2026, "mac", { both: ["massachusetts"] }],
  [2026, "mountain-west", { both: ["grand-canyon"] }],
  [2026, "nec", { both: ["new-haven"] }],
  [2026, "southland", { softball: ["stephen-f-austin"] }],
  [2026, "wcc", { both: ["seattle"] }],
  [2026, null, { both: ["ipfw"], softball: ["cleveland-st"] }],

  [2027, "asun", { both: ["west-florida"] }],
  [2027, "big-sky", { softball: ["southern-utah", "utah-tech"] }],
  [2027, "big-west", { both: ["california-baptist", "sacramento-st", "utah-valley"] }],
  [2027, "horizon", { both: ["northern-ill"] }],
  [2027, "mountain-west", { both: ["hawaii", "uc-davis"], baseball: ["utah-tech"], softball: ["utep"] }],
  [2027, "pac-12", {
    both: ["fresno-st", "oregon-st", "san-diego-st", "texas-st"],
    baseball: ["dallas-baptist", "gonzaga", "washington-st"],
    softball: ["boise-st", "colorado-st", "utah-st"],
  }],
  [2027, "socon", { both: ["tennessee-tech"] }],
  [2027, "sun-belt", { both: ["louisiana-tech"] }],
  [2027, "wac", { both: ["austin-peay", "central-ark", "eastern-ky", "north-ala", "west-ga"], baseball: ["ualr"] }],
  [2027, null, { softball: ["st-francis-pa"] }],
];

export const MEMBERSHIPS = MOVES.flatMap(([season, conferenceSlug, teamSlugs]) =>
  SPORTS.flatMap((sport) =>
    [...(teamSlugs.both ?? []), ...(teamSlugs[sport] ?? [])].map((teamSlug) => ({
      team_id: `${sport}-${teamSlug}`,
      from_season: season,
      conference_id: conferenceSlug && `${sport}-${conferenceSlug}`,
      in_division_one: conferenceSlug !== null,
    })),
  ),
);
