import { maxBy, sortBy } from "es-toolkit";

import type { Sport } from "../games/sports";
import { getHostId } from "../games/stages";
import type { Site, StatedField, StatedSite } from "../schemas/tournament";
import { hasTeam } from "../seasons/gameGroups";
import type { BracketGame } from "./bracketGames";
import type { Format } from "./formats";
import type { Entrant, SlotState } from "./playBracket";

export interface TournamentInput {
  sport: Sport;
  season: number;
  games: BracketGame[];
  field: StatedField;
  /** What a site is named after when this team hosts it: its campus's city, or else the team. */
  getLocationName: (teamId: string) => string | undefined;
}

/** A regional, a super regional or the World Series. */
export interface ResolvedSite extends Omit<Site, "nodes" | "eliminatedIds"> {
  format: Format;
  slots: SlotState[];
  /** Says what will decide each of the format's entrants. */
  entrantLabels: string[];
  /** False while nothing shows which openers' teams meet in the second round. */
  areOpenersLinked: boolean;
  /** The stated date of each opener. */
  openerDates: string[];
}

/** The city in "Foley Field (Athens, GA)", "Foley Field, Athens, Ga." or "Athens, Ga.". */
const VENUE_CITY_PATTERN =
  /(?:^|[(,]\s*)([^(),]+),\s*(?:[A-Z]{2}|(?:[A-Z][a-z]{0,4}\. ?){1,2})\)?$/;

export function createEntrant(teamId: string | null): Entrant | null {
  return teamId === null ? null : { teamId, fromDate: "" };
}

/** The one of `teamIds` that plays the most of `laterGames`. */
export function findAdvancedTeamId(teamIds: string[], laterGames: BracketGame[]): string | null {
  const countGames = (teamId: string) => laterGames.filter((game) => hasTeam(game, teamId)).length;
  return (
    maxBy(
      teamIds.filter((teamId) => countGames(teamId) > 0),
      countGames,
    ) ?? null
  );
}

/** The team that the season's structure puts at home in all its games of a site. */
export function findSettledHostId(teamIds: string[], games: BracketGame[]): string | null {
  const hostIds = teamIds.filter((teamId) => {
    const teamGames = games.filter((game) => hasTeam(game, teamId));
    return teamGames.length > 0 && teamGames.every((game) => getHostId(game) === teamId);
  });
  return hostIds.length === 1 ? (hostIds[0] ?? null) : null;
}

/** Names a site after its stated city, else its venue's, else its host's. */
export function buildSiteName(
  roundName: string,
  site: { stated: StatedSite | undefined; games: BracketGame[]; hostId: string | null },
  { getLocationName }: TournamentInput,
): string {
  const venueCity = site.games
    .map(({ venue }) => VENUE_CITY_PATTERN.exec(venue ?? "")?.[1])
    .find(Boolean);
  const location = site.stated?.city ?? venueCity ?? (site.hostId && getLocationName(site.hostId));
  return location ? `${location} ${roundName}` : roundName;
}

export function sortSites(sites: ResolvedSite[]): ResolvedSite[] {
  return sortBy(sites, [({ nationalSeed }) => nationalSeed ?? Infinity, "name", "id"]);
}
