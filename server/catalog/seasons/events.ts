import type { Sport } from "@chalkline/core/games/sports";

export interface SeasonChange {
  sport: Sport;
  /** Defaults to every season with games. */
  season?: number;
  /** The teams whose players' box lines changed. */
  teamIds?: string[];
}

declare module "../../platform/database/events" {
  interface Events {
    /** An input of a season's derived data changed, other than through `gamesChanged`. */
    seasonChanged: SeasonChange;
  }
}
