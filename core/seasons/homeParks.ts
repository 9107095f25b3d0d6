import { memoize } from "es-toolkit";

import { groupGames, hasTeam } from "./gameGroups";
import { getPeriod, type ScheduleGame } from "./scheduleGame";

const MIN_HOMESTAND_COUNT = 2;
/** Below a half, because two teams can share a park and a host's guests play each other. */
const MIN_SHARE_OF_VENUE_GAMES = 1 / 3;

const GENERIC_WORDS =
  /^(.{1,3}|ballpark|baseball|center|city|complex|diamond|family|field|memorial|park|softball|sports|stadium|state|university)$/;

function listDistinctiveWords(venue: string): string[] {
  return (venue.toLowerCase().match(/\p{L}+/gu) ?? []).filter((word) => !GENERIC_WORDS.test(word));
}

/** The venues at which each team is listed at home again and again. */
export class HomeParks {
  private readonly venuesByTeam = new Map<string, string[]>();
  private readonly listWords = memoize(listDistinctiveWords);

  constructor(regularGames: ScheduleGame[]) {
    for (const venueGames of groupGames(regularGames, (game) => game.venue)) {
      const { venue } = venueGames[0];
      if (venue === null) continue;
      for (const homeGames of groupGames(venueGames, (game) => game.homeId)) {
        const { homeId } = homeGames[0];
        if (new Set(homeGames.map(getPeriod)).size < MIN_HOMESTAND_COUNT) continue;
        const gameCount = venueGames.filter((game) => hasTeam(game, homeId)).length;
        if (gameCount < MIN_SHARE_OF_VENUE_GAMES * venueGames.length) continue;
        this.venuesByTeam.set(homeId, [...(this.venuesByTeam.get(homeId) ?? []), venue]);
      }
    }
  }

  isHomePark(teamId: string, venue: string | null): boolean {
    return venue !== null && this.venuesByTeam.get(teamId)?.includes(venue) === true;
  }

  /** Whether the team has a known park, and `venue` is not even another spelling of it. */
  isElsewhere(teamId: string, venue: string | null): boolean {
    const parks = this.venuesByTeam.get(teamId);
    if (venue === null || !parks || parks.includes(venue)) return false;
    const parkWords = parks.flatMap((park) => this.listWords(park));
    return !this.listWords(venue).some((word) => parkWords.includes(word));
  }
}
