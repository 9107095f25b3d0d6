import { union } from "es-toolkit";

import { hasChangedField, type GameChange } from "../../ingest/games/gameChange";
import type { EventHandler } from "../../platform/database/events";
import { isOnSchedule, listPrecedingGameIds } from "./nextGames";
import { BULK_RECAP_QUEUE, LIVE_RECAP_QUEUE, queueRecapRewrites } from "./queues";

const SCHEDULE_FIELDS = ["date", "gameNumber", "homeId", "awayId", "neutral"] as const;

function changesSchedule(change: GameChange): boolean {
  const { previous, current } = change;
  return (
    !previous ||
    isOnSchedule(previous) !== isOnSchedule(current) ||
    hasChangedField(change, SCHEDULE_FIELDS)
  );
}

/** Queues the finals that changed, and the games whose "Up next" a schedule change may affect. */
export const queueAffectedRecaps: EventHandler<"gamesChanged"> = async (transaction, changes) => {
  const finalIds = changes
    .filter(({ previous, current }) => current.status === "final" || previous?.status === "final")
    .map(({ current }) => current.id);
  const rescheduledGames = changes
    .filter(changesSchedule)
    .flatMap(({ previous, current }) => (previous ? [previous, current] : [current]));
  const precedingIds = await listPrecedingGameIds(transaction.database, rescheduledGames);

  const isImport = changes.every(({ sourceKind }) => sourceKind === "import");
  const queue = isImport ? BULK_RECAP_QUEUE : LIVE_RECAP_QUEUE;
  await queueRecapRewrites(transaction, union(finalIds, precedingIds), queue);
};

/** "Up next" says who hosts, which inference can change. */
export const queuePrecedingRecaps: EventHandler<"gamesRelabeled"> = async (transaction, games) => {
  await queueRecapRewrites(transaction, await listPrecedingGameIds(transaction.database, games));
};
