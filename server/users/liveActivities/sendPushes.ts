import { chunk } from "es-toolkit";

import type { Game } from "@chalkline/core/schemas/games";

import type { DataContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import type { GameRow } from "../../ingest/games/tables";
import { buildActivityPush, countRuns } from "./activityPush";
import type { PushSender } from "./pushSender";
import { deleteActivities } from "./registrations";
import type { LiveActivityRow } from "./tables";

const MAX_CONCURRENT_PUSHES = 200;

/** Sends `game` to `activities` and records each outcome. Resolves to the errors of failed pushes. */
async function sendBatch(
  context: DataContext,
  sender: PushSender,
  game: GameRow & Game,
  activities: LiveActivityRow[],
): Promise<unknown[]> {
  const updatedTokens: string[] = [];
  const obsoleteTokens: string[] = [];
  const errors: unknown[] = [];
  await Promise.all(
    activities.map(async (activity) => {
      try {
        const push = buildActivityPush(activity, game, context.clock.now());
        const outcome = await sender.sendActivityPush(push);
        const isActive = outcome === "accepted" && push.payload.aps.event === "update";
        (isActive ? updatedTokens : obsoleteTokens).push(activity.token);
      } catch (error) {
        errors.push(error);
      }
    }),
  );

  await runTransaction(context, async (transaction) => {
    if (obsoleteTokens.length > 0) await deleteActivities(transaction, obsoleteTokens);
    if (updatedTokens.length === 0) return;
    await transaction.database
      .updateTable("liveActivities")
      .set({ sentUpdatedAt: game.updatedAt, sentRunCount: countRuns(game) })
      .where("token", "in", updatedTokens)
      .execute();
  });
  return errors;
}

/** Updates every activity that is behind one of `gameIds`. Rejects afterwards if any push failed. */
export async function sendPushes(
  context: DataContext,
  sender: PushSender,
  gameIds: string[],
): Promise<void> {
  const { database } = context;
  const games = await database.selectFrom("games").selectAll().where("id", "in", gameIds).execute();
  const errors: unknown[] = [];
  for (const game of games) {
    const activities = await database
      .selectFrom("liveActivities")
      .selectAll()
      .where("gameId", "=", game.id)
      .where("sentUpdatedAt", "is distinct from", game.updatedAt)
      .execute();
    for (const batch of chunk(activities, MAX_CONCURRENT_PUSHES)) {
      errors.push(...(await sendBatch(context, sender, game, batch)));
    }
  }
  if (errors.length > 0) {
    throw new Error(`${errors.length} live activity pushes failed. First: ${String(errors[0])}`);
  }
}
