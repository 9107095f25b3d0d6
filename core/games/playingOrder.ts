import { compareText } from "../format/compareText";
import type { Game } from "../schemas/games";

/** The fields that a query must select for `comparePlayingOrder`, or sort by to match it. */
export const PLAYING_ORDER_FIELDS = [
  "date",
  "dayOrder",
  "gameNumber",
  "startTime",
  "homeId",
  "awayId",
] as const;

export type PlayingOrderFields = Pick<Game, (typeof PLAYING_ORDER_FIELDS)[number]>;

/**
 * `date` and `dayOrder` order any one team's games. The other fields order unrelated games, and a
 * new game whose `dayOrder` is not calculated yet.
 */
export function comparePlayingOrder(first: PlayingOrderFields, second: PlayingOrderFields): number {
  return (
    compareText(first.date, second.date) ||
    first.dayOrder - second.dayOrder ||
    first.gameNumber - second.gameNumber ||
    compareText(first.startTime, second.startTime) ||
    compareText(first.homeId, second.homeId) ||
    compareText(first.awayId, second.awayId)
  );
}
