import type { ResolvedUpdate } from "@chalkline/core/games/updates/trackedGame";
import type { GameUpdate, UpdateResult } from "@chalkline/core/schemas/feed";

import type { DataContext } from "../../platform/context";
import { runTransaction, type WriteTransaction } from "../../platform/database/transaction";
import { loadCachedTeamIndex } from "../../catalog/teams/teamIndex";
import { TeamResolver } from "../../catalog/teams/teamResolver";
import { deleteDuplicateGame } from "./deleteDuplicateGame";
import { GameBatch } from "./gameBatch";
import type { GameSource, SourceKind } from "./gameChange";
import { lockForGameDeletion } from "./gameDeletionLock";
import { checkGameLimits } from "./keyLimits/checkGameLimits";
import { KeyLimitError } from "./keyLimits/keyLimitError";
import { recordNewOpponents } from "./keyLimits/recordNewOpponents";
import { loadGameDrafts, type GameDraft } from "./loadGameDrafts";
import { loadVoidedGames } from "./loadVoidedGames";
import { parseUpdate, type ParsedUpdate } from "./parseUpdate";
import { announceGameChanges, publishGame } from "./publishGameChanges";
import { sortByStartTime } from "./sortByStartTime";
import { storeGameBatch } from "./storeGameBatch";
import { lockTeams } from "../../catalog/teams/teamLocks";

interface ReportedUpdate {
  source: GameSource;
  parsed: ParsedUpdate;
}

interface IndexedUpdate {
  index: number;
  update: ResolvedUpdate;
}

function listTeamIds(updates: ResolvedUpdate[]): string[] {
  return updates.flatMap((update) => [update.homeId, update.awayId]);
}

function getKeptId(game: GameDraft): string {
  return game.replacement ? getKeptId(game.replacement) : game.id;
}

/** Locks the teams of `updates`, and loads the games that they may change. */
export async function openGameBatch(
  transaction: WriteTransaction,
  updates: ResolvedUpdate[],
): Promise<GameBatch> {
  await lockTeams(transaction, listTeamIds(updates));
  const games = await loadGameDrafts(transaction.database, updates);
  const voidedGames = await loadVoidedGames(transaction.database, updates);
  return new GameBatch(games, voidedGames, transaction.now);
}

async function deleteReplacedGames(transaction: WriteTransaction, batch: GameBatch): Promise<void> {
  for (const { id, fields, replacement } of batch.games) {
    if (!replacement) continue;
    await deleteDuplicateGame(transaction, { keptId: getKeptId(replacement), removedId: id });
    publishGame(transaction, { id, ...fields });
    transaction.publish(`schedule:${fields.sport}`);
  }
}

/** Stores `batch`, publishes its changes and runs the other features' handlers on them. */
export async function flushGameBatch(
  transaction: WriteTransaction,
  batch: GameBatch,
  sourceKind: SourceKind,
): Promise<void> {
  if (batch.games.some((game) => game.replacement)) await lockForGameDeletion(transaction.database);
  await announceGameChanges(transaction, await storeGameBatch(transaction, batch, sourceKind));
  await deleteReplacedGames(transaction, batch);
}

function resolveUpdate(
  { source, parsed }: ReportedUpdate,
  teams: TeamResolver,
): ResolvedUpdate | { error: string } {
  if ("error" in parsed) return parsed;
  const { home: homeName, away: awayName, ...update } = parsed.update;
  const home = teams.resolveName(update.sport, homeName);
  if ("error" in home) return home;
  const away = teams.resolveName(update.sport, awayName);
  if ("error" in away) return away;
  if (home.teamId === away.teamId) return { error: `home and away are both ${home.teamId}.` };
  return {
    ...update,
    source,
    homeId: home.teamId,
    awayId: away.teamId,
    teamNames: [homeName, awayName],
    digests: parsed.digests,
  };
}

function identifyGame({ update: { source, sport, sourceId, startTime } }: IndexedUpdate) {
  return { gameKey: [source.name, sport, sourceId].join(), startTime };
}

/** Applies `updates`, whose sources are of one kind, and writes each one's result to its index of `results`. */
async function storeUpdates(
  transaction: WriteTransaction,
  updates: IndexedUpdate[],
  teams: TeamResolver,
  results: UpdateResult[],
): Promise<void> {
  const sourceKind = updates[0]?.update.source.kind;
  if (!sourceKind) return;
  const batch = await openGameBatch(
    transaction,
    updates.map(({ update }) => update),
  );
  const batchResults = sortByStartTime(updates, identifyGame).map(({ index, update }) => ({
    index,
    ...batch.applyUpdate(update),
  }));
  const { acceptedUpdates } = batch;
  await checkGameLimits(transaction.database, acceptedUpdates);
  await teams.storeNewTeams(transaction, listTeamIds(acceptedUpdates.map(({ update }) => update)));
  await recordNewOpponents(transaction, acceptedUpdates, teams.listNewTeamIds());
  await flushGameBatch(transaction, batch, sourceKind);
  for (const { index, game, rejection } of batchResults) {
    results[index] = {
      gameId: game ? getKeptId(game) : null,
      outcome: "applied",
      reason: null,
      ...rejection,
    };
  }
}

/**
 * `applyGameUpdates` for updates that are already parsed. Their sources must be of one kind.
 * `beforeCommit` runs last in the transaction, if any update is valid, and rolls it back by throwing.
 */
export async function applyParsedUpdates(
  context: DataContext,
  updates: ReportedUpdate[],
  beforeCommit?: (transaction: WriteTransaction, results: UpdateResult[]) => Promise<void>,
): Promise<UpdateResult[]> {
  const teams = new TeamResolver(await loadCachedTeamIndex(context.database, context.changes));
  const results: UpdateResult[] = [];
  const rejectUpdate = (index: number, reason: string) => {
    results[index] = { gameId: null, outcome: "rejected", reason };
  };
  let pendingUpdates: IndexedUpdate[] = [];
  updates.forEach((reported, index) => {
    const update = resolveUpdate(reported, teams);
    if ("error" in update) rejectUpdate(index, update.error);
    else pendingUpdates.push({ index, update });
  });

  while (pendingUpdates.length > 0) {
    try {
      await runTransaction(context, async (transaction) => {
        await storeUpdates(transaction, pendingUpdates, teams, results);
        await beforeCommit?.(transaction, results);
      });
      break;
    } catch (error) {
      if (!(error instanceof KeyLimitError)) throw error;
      for (const { index, update } of pendingUpdates) {
        const reason = error.reasons.get(update);
        if (reason) rejectUpdate(index, reason);
      }
      pendingUpdates = pendingUpdates.filter(({ update }) => !error.reasons.has(update));
    }
  }
  return results;
}

/**
 * Validates `updates` and stores the acceptable ones in one transaction. Returns one result for
 * each update, in order. An update that changes nothing is "applied", and notifies nobody.
 */
export function applyGameUpdates(
  context: DataContext,
  updates: GameUpdate[],
  source: GameSource,
): Promise<UpdateResult[]> {
  return applyParsedUpdates(
    context,
    updates.map((update) => ({ source, parsed: parseUpdate(update) })),
  );
}
