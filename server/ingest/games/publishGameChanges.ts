import { sql } from "kysely";

import type { GameFields } from "@chalkline/core/games/updates/trackedGame";

import type { WriteTransaction } from "../../platform/database/transaction";
import { hasChangedField, type GameChange } from "./gameChange";

const SCHEDULE_FIELDS = ["season", "date", "homeId", "awayId"] as const;
/** What a player's game log shows of a game, or is ordered by. */
const GAME_LOG_FIELDS = [
  ...SCHEDULE_FIELDS,
  "status",
  "startTime",
  "gameNumber",
  "stage",
  "neutral",
  "homeRuns",
  "awayRuns",
] as const;

/** Publishes the topics of the game, and of the scoreboards and schedules that list it. */
export function publishGame(
  transaction: WriteTransaction,
  game: GameFields & { id: string },
): void {
  const { id, sport, date, homeId, awayId } = game;
  transaction.publish(
    `game:${id}`,
    `scoreboard:${sport}:${date}`,
    `team:${homeId}`,
    `team:${awayId}`,
  );
}

/** Publishes the topics of the players whose game logs list one of `gameIds`. */
export async function publishGameLogs(
  transaction: WriteTransaction,
  gameIds: string[],
): Promise<void> {
  if (gameIds.length === 0) return;
  const lines = await transaction.database
    .selectFrom("boxLines")
    .select("playerId")
    .distinct()
    .where("gameId", "=", sql<string>`any(${gameIds})`)
    .execute();
  for (const { playerId } of lines) transaction.publish(`player:${playerId}`);
  await transaction.emit("gameLogsChanged", { gameIds });
}

/** A first pitch changes only the responses that list the game, which `publishGame` covers. */
function hasChangedSchedule(change: GameChange): boolean {
  const isFirstPitch = change.previous?.status === "scheduled" && change.current.status === "live";
  return (
    hasChangedField(change, SCHEDULE_FIELDS) ||
    (hasChangedField(change, ["status"]) && !isFirstPitch)
  );
}

/** Publishes the topic of every response that shows one of the changed games. */
async function publishGameChanges(
  transaction: WriteTransaction,
  changes: GameChange[],
): Promise<void> {
  for (const change of changes) {
    if (change.previous) publishGame(transaction, change.previous);
    publishGame(transaction, change.current);
    if (hasChangedSchedule(change)) transaction.publish(`schedule:${change.current.sport}`);
  }

  const gameIds = changes
    .filter((change) => change.previous && hasChangedField(change, GAME_LOG_FIELDS))
    .map((change) => change.current.id);
  await publishGameLogs(transaction, gameIds);
}

/** Publishes `changes` and runs the other features' handlers on them. */
export async function announceGameChanges(
  transaction: WriteTransaction,
  changes: GameChange[],
): Promise<void> {
  if (changes.length === 0) return;
  await publishGameChanges(transaction, changes);
  await transaction.emit("gamesChanged", changes);
}
