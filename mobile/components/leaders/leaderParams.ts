import type { Sport } from "@chalkline/core/games/sports";

/** The filters in the address of either leaders screen. */
export interface LeaderParams {
  sport?: Sport;
  season?: number;
  conferenceId?: string;
  /** "teams", or any other value for players. */
  subject?: string;
}
