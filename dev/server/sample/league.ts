import { SPORTS, type Sport } from "@chalkline/core/games/sports";

import type { Database } from "../../../server/platform/database/schema";
import type { Calendar } from "./calendar";
import { loadSampleTeams, type SampleTeam } from "./teams";

export interface SampleOptions {
  /** The zone whose date is "today". Defaults to the system's. */
  timeZone?: string;
  /** Limits the sample to the five strongest conferences and two weekends, for a faster seed. */
  small?: boolean;
}

export type WeekendKind = "nonConference" | "conference";

const CURRENT_SEASON_WEEKENDS: WeekendKind[] = [
  "nonConference",
  "nonConference",
  "conference",
  "conference",
  "conference",
];
const PREVIOUS_SEASON_WEEKENDS: WeekendKind[] = ["nonConference", "conference", "conference"];
const SMALL_WEEKENDS: WeekendKind[] = ["nonConference", "conference"];

/** One sport and season of the sample data, at one moment. */
export interface League extends Calendar {
  sport: Sport;
  /** Best first. */
  teams: SampleTeam[];
  /** The weekends of the regular season, in order. */
  weekends: WeekendKind[];
}

export function loadLeagues(
  database: Database,
  calendar: Calendar,
  { small = false }: SampleOptions = {},
): Promise<League[]> {
  const weekends = calendar.isCurrentSeason ? CURRENT_SEASON_WEEKENDS : PREVIOUS_SEASON_WEEKENDS;
  const leagues = SPORTS.map(async (sport) => {
    const teams = await loadSampleTeams(database, { sport, season: calendar.season });
    return {
      ...calendar,
      sport,
      teams: small ? teams.filter((team) => team.isInMajorConference) : teams,
      weekends: small ? SMALL_WEEKENDS : weekends,
    };
  });
  return Promise.all(leagues);
}
