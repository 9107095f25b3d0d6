import { isEqual, union } from "es-toolkit";

import type { Game } from "@chalkline/core/schemas/games";

import { hasChangedField, type GameChange } from "../../ingest/games/gameChange";
import type { EventHandler } from "../../platform/database/events";
import type { WriteTransaction } from "../../platform/database/transaction";
import { isOnSchedule, listPrecedingGameIds } from "./nextGames";
import { BULK_RECAP_QUEUE, LIVE_RECAP_QUEUE, queueRecapRewrites } from "./queues";

const SCHEDULE_FIELDS = ["date", "gameNumber", "homeId", "awayId", "neutral"] as const;
/** About what one final changes: its own recap, its series and both teams' previous games. */
const MAX_LIVE_GAME_COUNT = 10;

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

/** A recalculation follows one final or a whole import, which only the number of games tells apart. */
function queueRecalculatedRecaps(transaction: WriteTransaction, gameIds: string[]): Promise<void> {
  const queue = gameIds.length <= MAX_LIVE_GAME_COUNT ? LIVE_RECAP_QUEUE : BULK_RECAP_QUEUE;
  return queueRecapRewrites(transaction, gameIds, queue);
}

/** A recap names its game's stage and stakes, and the host and tournament of the next games. */
export const queueRelabeledRecaps: EventHandler<"gamesRelabeled"> = async (transaction, games) => {
  await queueRecalculatedRecaps(
    transaction,
    await listPrecedingGameIds(transaction.database, games),
  );
};

/** What a recap reads of the state before its game. The model uses whole percents of the forecast. */
function selectPregameFacts({ series, pregame }: Pick<Game, "series" | "pregame">) {
  return {
    series,
    ...pregame,
    homeWinProbability: pregame && Math.round(pregame.homeWinProbability * 100),
  };
}

export const queueRestructuredRecaps: EventHandler<"finalsRestructured"> = (
  transaction,
  changes,
) => {
  const gameIds = changes
    .filter(
      ({ previous, current }) =>
        !isEqual(selectPregameFacts(previous), selectPregameFacts(current)),
    )
    .map(({ id }) => id);
  return queueRecalculatedRecaps(transaction, gameIds);
};
