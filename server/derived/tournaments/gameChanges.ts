import { uniqBy } from "es-toolkit";

import { listFieldTeamIds } from "../../ingest/brackets/openers";
import type { WriteTransaction } from "../../platform/database/transaction";
import { hasChangedField, type GameChange } from "../../ingest/games/gameChange";
import { queueBracketLinking } from "./linkQueue";

const MATCHING_FIELDS = ["status", "season", "date", "gameNumber", "homeId", "awayId"] as const;

/** A pitch or a run in a live game cannot; a new, moved, finished or corrected game can. */
function canRewireBracket(change: GameChange): boolean {
  return change.current.status === "final" || hasChangedField(change, MATCHING_FIELDS);
}

/** Refreshes the brackets that show a changed game, and relinks those whose tree may differ. */
export async function updateBrackets(
  transaction: WriteTransaction,
  changes: GameChange[],
): Promise<void> {
  for (const { current } of changes) {
    if (current.bracketNodeId) transaction.publish(`bracket:${current.sport}`);
  }

  const games = changes.filter(canRewireBracket).map((change) => change.current);
  for (const { sport, season } of uniqBy(games, (game) => `${game.sport}:${game.season}`)) {
    const openers = await transaction.database
      .selectFrom("bracketOpeners")
      .selectAll()
      .where("sport", "=", sport)
      .where("season", "=", season)
      .execute();
    const teamIds = listFieldTeamIds(openers);
    if (games.some(({ homeId, awayId }) => teamIds.includes(homeId) && teamIds.includes(awayId))) {
      await queueBracketLinking(transaction, { sport, season });
    }
  }
}
