import dayjs from "dayjs";
import { z } from "zod";

import { getWinningSide } from "@chalkline/core/games/gameStatus";
import { gameSchema, sideSchema, type Side } from "@chalkline/core/schemas/games";

import { alignSides, type GameChange } from "../../ingest/games/gameChange";

const MAX_EVENT_AGE_MINUTES = 15;
/** Counted from midnight UTC on a game's date: a night game in Honolulu has ended by then. */
const GAME_DATE_SPAN_HOURS = 36;

/** `game` is the state at the event, which may be behind the stored game when the job runs. */
export const gameEventSchema = z.object({
  type: z.enum(["started", "scored", "runOverturned", "finished", "winnerChanged", "boxCompleted"]),
  game: gameSchema,
  scoringSides: z.array(sideSchema),
});
export type GameEvent = z.infer<typeof gameEventSchema>;

export function isRecentTimestamp(timestamp: string, now: Date): boolean {
  return dayjs(now).diff(timestamp, "minute") < MAX_EVENT_AGE_MINUTES;
}

function listScoringSides({ previous, current }: GameChange): Side[] {
  // The runs of a game that skips to its final are not news by themselves.
  if (!previous || (current.status === "final" && previous.status !== "live")) return [];
  return sideSchema.options.filter(
    (side) => (current[`${side}Runs`] ?? 0) > (previous[`${side}Runs`] ?? 0),
  );
}

/** A replayed feed also lowers the score, but it returns to an earlier inning. */
function isRunOverturned({ previous, current }: GameChange): boolean {
  if (!previous || (current.inning ?? 0) < (previous.inning ?? 0)) return false;
  return sideSchema.options.some(
    (side) => (current[`${side}Runs`] ?? 0) < (previous[`${side}Runs`] ?? 0),
  );
}

function listLiveEventTypes(change: GameChange): GameEvent["type"][] {
  const { previous, current } = change;
  const types: GameEvent["type"][] = [];
  if (previous?.status !== "live" && (current.inning ?? 1) === 1) types.push("started");
  if (isRunOverturned(change)) types.push("runOverturned");
  if (listScoringSides(change).length > 0) types.push("scored");
  return types;
}

/** A backfill or a late correction has a current `updatedAt` but reports an old result. */
function isRecentResult({ previous, current }: GameChange, now: Date): boolean {
  const wasJustLive = previous?.status === "live" && isRecentTimestamp(previous.updatedAt, now);
  return wasJustLive || dayjs(now).diff(`${current.date}T00:00:00Z`, "hour") < GAME_DATE_SPAN_HOURS;
}

function listFinalEventTypes(change: GameChange, now: Date): GameEvent["type"][] {
  const { previous, current, boxChanged, playsChanged } = change;
  const isRecent = isRecentResult(change, now);
  if (previous?.status !== "final") return isRecent ? ["finished", "boxCompleted"] : [];

  const types: GameEvent["type"][] = [];
  if (getWinningSide(previous) !== getWinningSide(current)) types.push("winnerChanged");
  if (isRecent && (boxChanged || playsChanged)) types.push("boxCompleted");
  return types;
}

function listEventTypes(change: GameChange, now: Date): GameEvent["type"][] {
  const { current, sourceKind } = change;
  if (sourceKind === "import" || !isRecentTimestamp(current.updatedAt, now)) return [];
  if (current.status === "live") return listLiveEventTypes(change);
  return current.status === "final" ? listFinalEventTypes(change, now) : [];
}

/** Lists what `change` means to followers. Imported history and stale updates yield nothing. */
export function listGameEvents(change: GameChange, now: Date): GameEvent[] {
  const alignedChange = alignSides(change);
  return listEventTypes(alignedChange, now).map((type) => ({
    type,
    game: gameSchema.parse(change.current),
    scoringSides: listScoringSides(alignedChange),
  }));
}
