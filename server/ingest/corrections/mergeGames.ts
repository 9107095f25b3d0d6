import { omit, union } from "es-toolkit";

import { countBoxValues } from "@chalkline/core/games/updates/mergeDetails";
import {
  hasOppositeSides,
  swapRuns,
  swapSide,
  swapTeams,
} from "@chalkline/core/games/updates/swapSides";
import type { FeedState, GameFields } from "@chalkline/core/games/updates/trackedGame";

import { insertMissingRows, upsertRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { deleteDuplicateGame } from "../games/deleteDuplicateGame";
import type { GameMerge } from "../games/events";
import { archiveGame } from "../games/gameArchives";
import type { GameDraft } from "../games/loadGameDrafts";
import type { ArchivedMerge } from "./teamMappingSnapshot";

interface OrientedMerge extends GameMerge {
  swapsSides: boolean;
}

/** A final outranks a corrected game, which outranks a live one. */
function calculatePrecedence({ fields, overrides }: GameDraft): number {
  return (
    (fields.status === "final" ? 4 : 0) + (overrides ? 2 : 0) + (fields.status === "live" ? 1 : 0)
  );
}

const SCHEDULE_FIELDS = [
  "startTime",
  "venue",
  "network",
  "stage",
  "neutral",
  "conferenceGame",
  "postseason",
] as const;
/** The fields that a merge takes from the removed record where the kept one does not know them. */
export const FILLED_FIELDS = [...SCHEDULE_FIELDS, "inning", "lineScore"] as const;

function fillUnknownFields(kept: GameFields, removed: GameFields): GameFields {
  const names = kept.status === removed.status ? FILLED_FIELDS : SCHEDULE_FIELDS;
  return {
    ...kept,
    ...Object.fromEntries(names.map((name) => [name, kept[name] ?? removed[name]])),
  };
}

async function keepFullerBoxScore(
  database: Database,
  { keptId, removedId, swapsSides }: OrientedMerge,
) {
  const listLines = (gameId: string) =>
    database.selectFrom("boxLines").selectAll().where("gameId", "=", gameId).execute();
  const keptLines = await listLines(keptId);
  const removedLines = await listLines(removedId);
  if (countBoxValues(removedLines) <= countBoxValues(keptLines)) return;

  await database.deleteFrom("boxLines").where("gameId", "=", keptId).execute();
  const lines = removedLines.map((line) => ({ ...line, gameId: keptId }));
  await insertMissingRows(database, "boxLines", swapsSides ? lines.map(swapSide) : lines);
}

async function keepLongerPlayList(
  database: Database,
  { keptId, removedId, swapsSides }: OrientedMerge,
) {
  const rows = await database
    .selectFrom("gamePlays")
    .selectAll()
    .where("gameId", "in", [keptId, removedId])
    .execute();
  const getPlays = (gameId: string) => rows.find((row) => row.gameId === gameId)?.plays ?? [];
  if (getPlays(removedId).length <= getPlays(keptId).length) return;

  const plays = swapsSides ? getPlays(removedId).map(swapRuns) : getPlays(removedId);
  await upsertRows(database, "gamePlays", ["gameId"], [{ gameId: keptId, plays }]);
}

function mergeFeedStates(kept: FeedState, removed: FeedState): FeedState {
  const state = {
    ...omit(removed, ["teamNames", "sourceLabels"]),
    ...kept,
    keyIds: union(kept.keyIds ?? [], removed.keyIds ?? []),
    hasOnlyKeys: kept.hasOnlyKeys && removed.hasOnlyKeys,
  };
  // The digests and the last key's baseline describe lists that the other record's may have replaced.
  return omit(state, ["lineupDigest", "boxDigest", "playsDigest", "lastKeyId"]);
}

/**
 * Merges two records of one game, and deletes the one of lower precedence, or `second` in a tie.
 * Resolves to the remaining game's id and fields, which the caller stores.
 */
export async function mergeGames(
  transaction: WriteTransaction,
  first: GameDraft,
  second: GameDraft,
): Promise<Pick<GameDraft, "id" | "fields"> & { archives: ArchivedMerge }> {
  const { database } = transaction;
  const keepsFirst = calculatePrecedence(first) >= calculatePrecedence(second);
  const [kept, removed] = keepsFirst ? [first, second] : [second, first];
  const swapsSides = hasOppositeSides(kept.fields, removed.fields);
  const merge = { keptId: kept.id, removedId: removed.id, swapsSides };
  const archives = {
    kept: await archiveGame(transaction, kept.id),
    removed: await archiveGame(transaction, removed.id),
  };

  await keepFullerBoxScore(database, merge);
  await keepLongerPlayList(database, merge);
  const state = mergeFeedStates(kept.state, removed.state);
  await upsertRows(database, "gameFeedStates", ["gameId"], [{ gameId: kept.id, state }]);
  await deleteDuplicateGame(transaction, merge);

  const removedFields = swapsSides ? swapTeams(removed.fields) : removed.fields;
  return { id: kept.id, fields: fillUnknownFields(kept.fields, removedFields), archives };
}
