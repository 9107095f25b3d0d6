import { omit, pick } from "es-toolkit";

import { createBlankGame } from "@chalkline/core/games/updates/mergeGame";
import { hasOppositeSides, swapTeams } from "@chalkline/core/games/updates/swapSides";
import type { FeedState } from "@chalkline/core/games/updates/trackedGame";

import { upsertRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";
import { buildAdminUpdate } from "../games/adminUpdates";
import { insertArchivedRows } from "../games/gameArchives";
import type { GameChange } from "../games/gameChange";
import type { GameDraft } from "../games/loadGameDrafts";
import { announceGameChanges, publishGameLogs } from "../games/publishGameChanges";
import { buildChangedRow } from "../games/storeGameBatch";
import type { GameBaseline } from "../games/tables";
import { renumberGames } from "../games/voidGames";
import { requestGameRefresh } from "../sources/nationalFeed/pulledGames";

/** The state by which pushed updates outrank other sources' updates. */
const PRECEDENCE_FIELDS = [
  "pushedUpdatedAt",
  "pushReceivedAt",
  "pushedStatus",
  "pushDigests",
  "detailStatus",
  "hasPushedBox",
  "lastKeyId",
] as const;

interface Reversion {
  game: GameDraft;
  baseline: GameBaseline;
}

/** The game as a schedule lists it before it is played. */
function buildUnplayedBaseline({ fields }: GameDraft, now: Date): GameBaseline {
  const blankFields = createBlankGame(buildAdminUpdate(fields, now)).fields;
  const schedule = pick(fields, ["season", "stage", "postseason", "startTime", "gameNumber"]);
  return { fields: { ...blankFields, ...schedule }, state: {}, boxLines: [], plays: [] };
}

/** Returns what `game` reverts to without key `keyId`, or `null` if it stays as it is. */
function chooseBaseline(
  game: GameDraft,
  keyId: number,
  storedBaseline: GameBaseline | undefined,
  now: Date,
): GameBaseline | null {
  const { lastKeyId, keyIds = [] } = game.state;
  // An admin or another source has written the game since.
  if (game.overrides || lastKeyId !== keyId) return null;
  // The key created the game. The national feed reports it again, but another key may not.
  if (!storedBaseline) return keyIds.length > 1 ? null : buildUnplayedBaseline(game, now);
  const previousKeyId = storedBaseline.state.lastKeyId;
  const isPreviousKeyVoided = previousKeyId !== undefined && !keyIds.includes(previousKeyId);
  return isPreviousKeyVoided ? null : storedBaseline;
}

function buildState({ state }: GameDraft, keyId: number, baseline: GameBaseline | null): FeedState {
  const keyIds = state.keyIds?.filter((id) => id !== keyId) ?? [];
  const isLastPusher = keyIds.length === 0 || state.lastKeyId === keyId;
  const keptState = isLastPusher ? omit(state, PRECEDENCE_FIELDS) : state;
  return { ...(baseline?.state ?? keptState), keyIds, hasOnlyKeys: state.hasOnlyKeys };
}

function buildChange({ game, baseline }: Reversion, now: Date): GameChange {
  // A team of the baseline may have been mapped to another since.
  const { homeId, awayId } = hasOppositeSides(game.fields, baseline.fields)
    ? swapTeams(game.fields)
    : game.fields;
  return {
    previous: game.stored?.row ?? null,
    current: buildChangedRow({ ...game, fields: { ...baseline.fields, homeId, awayId } }, now),
    sourceKind: "correction",
    boxChanged: true,
    playsChanged: true,
  };
}

async function revertGames(transaction: WriteTransaction, reversions: Reversion[]): Promise<void> {
  if (reversions.length === 0) return;
  const { database, now } = transaction;
  const gameIds = reversions.map(({ game }) => game.id);
  const changes = reversions.map((reversion) => buildChange(reversion, now));
  const gameRows = changes.map((change) => change.current);
  const playRows = reversions.map(({ game, baseline: { plays } }) => ({ gameId: game.id, plays }));
  const boxLines = reversions.flatMap(({ baseline }) => baseline.boxLines);

  await publishGameLogs(transaction, gameIds);
  await database.deleteFrom("boxLines").where("gameId", "in", gameIds).execute();
  await insertArchivedRows(database, [{ table: "boxLines", values: boxLines }]);
  await upsertRows(database, "gamePlays", ["gameId"], playRows);
  await upsertRows(database, "games", ["id"], gameRows);
  await announceGameChanges(transaction, changes);
  await renumberGames(transaction, [
    ...changes.flatMap((change) => change.previous ?? []),
    ...gameRows,
  ]);
}

/**
 * Takes what key `keyId` sent out of `games`, which other sources have reported too. The caller
 * holds every team's lock.
 */
export async function withdrawReports(
  transaction: WriteTransaction,
  games: GameDraft[],
  keyId: number,
): Promise<void> {
  if (games.length === 0) return;
  const { database, now } = transaction;
  const gameIds = games.map((game) => game.id);
  const baselineRows = await database
    .deleteFrom("gameBaselines")
    .where("keyId", "=", keyId)
    .where("gameId", "in", gameIds)
    .returningAll()
    .execute();

  const reversions: Reversion[] = [];
  const stateRows: { gameId: string; state: FeedState }[] = [];
  for (const game of games) {
    const storedBaseline = baselineRows.find((row) => row.gameId === game.id)?.baseline;
    const baseline = chooseBaseline(game, keyId, storedBaseline, now);
    if (baseline) reversions.push({ game, baseline });
    stateRows.push({ gameId: game.id, state: buildState(game, keyId, baseline) });
  }
  await upsertRows(database, "gameFeedStates", ["gameId"], stateRows);
  await revertGames(transaction, reversions);
  for (const gameId of gameIds) await requestGameRefresh(transaction, gameId);
}
