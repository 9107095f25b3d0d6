import { STALE_GAME_AGE_MS } from "./polling";
import type { Game } from "../schemas/games";
import type { ActivityAppearance } from "../schemas/liveActivities";
import type { Scorebug } from "./scorebug";

/** Selects the layout in the widget extension, so the app and the server's pushes must agree. */
export const LIVE_ACTIVITY_NAME = "GameActivity";

const DISMISSAL_DELAY_MS = 15 * 60_000;

export type ActivityProps = ActivityAppearance & { scorebug: Scorebug };

/** When a pin stops presenting `game` as live, unless a newer update arrives. */
export function getStaleDate(game: Pick<Game, "updatedAt">): Date {
  return new Date(Date.parse(game.updatedAt) + STALE_GAME_AGE_MS);
}

/** When the pin of a game that ended at `endedAt` disappears. */
export function getDismissalDate(endedAt: string): Date {
  return new Date(Date.parse(endedAt) + DISMISSAL_DELAY_MS);
}
