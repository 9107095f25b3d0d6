import dayjs from "dayjs";
import { z } from "zod";

import { gameSchema, sideSchema, type Side } from "@chalkline/core/schemas/games";

import type { GameChange } from "../../ingest/games/gameChange";

const MAX_EVENT_AGE_MINUTES = 15;
/** Counted from midnight UTC on a game's date: a night game in Honolulu has ended by then. */
const GAME_DATE_SPAN_HOURS = 36;

/** `game` is the state at the event, which may be behind the stored game when the job runs. */
export const gameEventSchema = z.object({
  type: z.enum(["started", "scored", "finished", "boxCompleted"]),
  game: gameSchema,
  scoringSides: z.array(sideSchema),
});
export type GameEvent = z.infer<typeof gameEventSchema>;

export function isRecentTimestamp(timestamp: string, now: Date): boolean {
  return dayjs(now).diff(timestamp, "minute") < MAX_EVENT_AGE_MINUTES;
}

function listScoringSides({ previous, current }: GameChange): Side[] {
  if (!previous) return [];
  return sideSchema.options.filter(
    (side) => (current[`${side}Runs`] ?? 0) > (previous[`${side}Runs`] ?? 0),
  );
}

function listLiveEventTypes(change: GameChange): GameEvent["type"][] {
  const { previous, current } = change;
  const types: GameEvent["type"][] = [];
  if (previous?.status !== "live" && (current.inning ?? 1) === 1) types.push("started");
  if (listScoringSides(change).length > 0) types.push("scored");
  return types;
}

function listFinalEventTypes(change: GameChange, now: Date): GameEvent["type"][] {
  const { previous, current, boxChanged } = change;
  const wasJustLive = previous?.status === "live" && isRecentTimestamp(previous.updatedAt, now);
  const isGameDate = dayjs(now).diff(`${current.date}T00:00:00Z`, "hour") < GAME_DATE_SPAN_HOURS;
  // A backfill or a late correction has a current `updatedAt` but reports an old result.
  if (!wasJustLive && !isGameDate) return [];
  if (previous?.status !== "final") return ["finished", "boxCompleted"];
  return boxChanged ? ["boxCompleted"] : [];
}

function listEventTypes(change: GameChange, now: Date): GameEvent["type"][] {
  const { current, sourceKind } = change;
  if (sourceKind === "import" || !isRecentTimestamp(current.updatedAt, now)) return [];
  if (current.status === "live") return listLiveEventTypes(change);
  return current.status === "final" ? listFinalEventTypes(change, now) : [];
}

/** Lists what `change` means to followers. Imported history and stale updates yield nothing. */
export function listGameEvents(change: GameChange, now: Date): GameEvent[] {
  return listEventTypes(change, now).map((type) => ({
    type,
    game: gameSchema.parse(change.current),
    scoringSides: listScoringSides(change),
  }));
}
