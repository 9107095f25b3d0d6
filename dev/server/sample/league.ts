import { SPORTS, type Sport } from "@chalkline/core/games/sports";

import type { DataContext } from "../../../server/platform/context";
import { createCalendar, type Calendar } from "./calendar";
import { loadSampleTeams, type SampleTeam } from "./teams";

export interface SampleOptions {
  /** The zone whose date is "today". Defaults to the system's. */
  timeZone?: string;
  /** Limits the games to these conferences, as in ["SEC", "ACC"], for a faster seed. */
  conferenceNames?: string[];
}

/** One sport of the sample data, at one moment. */
export interface League extends Calendar {
  sport: Sport;
  /** Strongest first. */
  teams: SampleTeam[];
}

export function loadLeagues(context: DataContext, options: SampleOptions): Promise<League[]> {
  const calendar = createCalendar(context.clock.now(), options.timeZone);
  const leagues = SPORTS.map(async (sport) => {
    const sportSeason = { sport, season: calendar.season };
    const teams = await loadSampleTeams(context.database, sportSeason, options.conferenceNames);
    return { ...calendar, sport, teams };
  });
  return Promise.all(leagues);
}
