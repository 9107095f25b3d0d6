import { sortBy } from "es-toolkit";
import { sql } from "kysely";

import { matchGame } from "@chalkline/core/games/updates/matchGame";
import { hasCommonSource } from "@chalkline/core/games/updates/sourceLinks";
import type { ResolvedUpdate } from "@chalkline/core/games/updates/trackedGame";

import type { TeamMapping } from "../../catalog/teams/events";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { flushGameBatch, openGameBatch } from "../games/applyGameUpdates";
import type { GameSource } from "../games/gameChange";
import { loadStoredGames, type GameDraft } from "../games/loadGameDrafts";
import { HttpError } from "../../platform/http/errors";
import { mergeGames } from "./mergeGames";
import type { ArchivedMerge } from "./teamMappingSnapshot";

const MAPPING_SOURCE: GameSource = { name: "team-mapping", kind: "correction" };

export async function listTeamGames(database: Database, teamId: string): Promise<GameDraft[]> {
  const games = await loadStoredGames(database, sql`${teamId} in (home_id, away_id)`);
  return sortBy(games, [(game) => game.fields.gameNumber]);
}

export function replaceTeam(game: GameDraft, { fromId, toId }: TeamMapping): GameDraft {
  const column = game.fields.homeId === fromId ? "homeId" : "awayId";
  return { ...game, fields: { ...game.fields, [column]: toId } };
}

function buildMatchupKey({ fields }: GameDraft): string {
  return [fields.date, fields.homeId, fields.awayId].sort().join();
}

/** Finds the game among `candidates` that a feed would have matched `game` to. */
function findDuplicate(game: GameDraft, candidates: GameDraft[], now: Date): GameDraft | undefined {
  const sameMatchups = candidates.filter(
    (candidate) =>
      buildMatchupKey(candidate) === buildMatchupKey(game) && !hasCommonSource(candidate, game),
  );
  return matchGame(sameMatchups, {
    ...game.fields,
    source: MAPPING_SOURCE,
    gameNumber: game.state.reportedGameNumber,
    localStartTime: game.state.localStartTime,
    updatedAt: now.toISOString(),
  });
}

export async function applyMappingUpdates(
  transaction: WriteTransaction,
  updates: ResolvedUpdate[],
): Promise<void> {
  const batch = await openGameBatch(transaction, updates);
  for (const update of updates) {
    const { rejection } = batch.applyUpdate(update);
    if (rejection) throw new HttpError(409, "mapping_refused", rejection.reason);
  }
  await flushGameBatch(transaction, batch, MAPPING_SOURCE.kind);
}

interface MovedGames {
  /** The ids that the games had under `fromId`, and those that they have under `toId`. */
  formerIds: string[];
  currentIds: string[];
  merges: ArchivedMerge[];
}

/** Gives the games of `fromId` to `toId`. A game that both have becomes one. */
export async function moveTeamGames(
  transaction: WriteTransaction,
  mapping: TeamMapping,
): Promise<MovedGames> {
  const { database, now } = transaction;
  const movedGames = (await listTeamGames(database, mapping.fromId)).map((game) =>
    replaceTeam(game, mapping),
  );
  if (movedGames.some(({ fields }) => fields.homeId === fields.awayId)) {
    throw new HttpError(
      409,
      "mapping_refused",
      "These two have a game against each other, so they are two teams.",
    );
  }

  let candidates = await listTeamGames(database, mapping.toId);
  const merges: ArchivedMerge[] = [];
  const updates: (ResolvedUpdate & { gameId: string })[] = [];
  for (const movedGame of movedGames) {
    const duplicate = findDuplicate(movedGame, candidates, now);
    candidates = candidates.filter((candidate) => candidate !== duplicate);
    const merge = duplicate && (await mergeGames(transaction, duplicate, movedGame));
    if (merge) merges.push(merge.archives);
    const { id, fields } = merge ?? movedGame;
    // Without a game number, the writer numbers the games of each date anew.
    updates.push({
      ...fields,
      source: MAPPING_SOURCE,
      gameId: id,
      gameNumber: undefined,
      updatedAt: now.toISOString(),
    });
    // A merge can change a box score and no field, which the writer would not report.
    await transaction.emit("seasonChanged", {
      sport: fields.sport,
      season: fields.season,
      teamIds: [fields.homeId, fields.awayId],
    });
  }

  await applyMappingUpdates(transaction, updates);
  return {
    formerIds: movedGames.map((game) => game.id),
    currentIds: updates.map((update) => update.gameId),
    merges,
  };
}
