import { compareText } from "../format/compareText";
import type { Game } from "../schemas/games";

/** The fields that a query must select for `comparePlayingOrder`. */
export const PLAYING_ORDER_FIELDS = [
  "date",
  "startTime",
  "gameNumber",
  "homeId",
  "awayId",
] as const;

export type PlayingOrderFields = Pick<Game, (typeof PLAYING_ORDER_FIELDS)[number]>;

/** Orders by date, start time and game number. Team ids break ties, so arrival order never does. */
export function comparePlayingOrder(first: PlayingOrderFields, second: PlayingOrderFields): number {
  return (
    compareText(first.date, second.date) ||
    compareText(first.startTime, second.startTime) ||
    first.gameNumber - second.gameNumber ||
    compareText(first.homeId, second.homeId) ||
    compareText(first.awayId, second.awayId)
  );
}
