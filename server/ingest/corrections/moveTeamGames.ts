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

const MAPPING_SOURCE: GameSource = { name: "team-mapping", kind: "correction" };

async function listTeamGames(database: Database, teamId: string): Promise<GameDraft[]> {
  const games = await loadStoredGames(database, sql`${teamId} in (home_id, away_id)`);
  return sortBy(games, [(game) => game.fields.gameNumber]);
}

function replaceTeam(game: GameDraft, { fromId, toId }: TeamMapping): GameDraft {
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

/** Gives the games of `fromId` to `toId`. A game that both have becomes one. */
export async function moveTeamGames(
  transaction: WriteTransaction,
  mapping: TeamMapping,
): Promise<{ gameIds: string[]; mergedGameCount: number }> {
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
  let mergedGameCount = 0;
  const updates: (ResolvedUpdate & { gameId: string })[] = [];
  for (const movedGame of movedGames) {
    const duplicate = findDuplicate(movedGame, candidates, now);
    candidates = candidates.filter((candidate) => candidate !== duplicate);
    if (duplicate) mergedGameCount++;
    const { id, fields } = duplicate
      ? await mergeGames(transaction, duplicate, movedGame)
      : movedGame;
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

  const batch = await openGameBatch(transaction, updates);
  for (const update of updates) {
    const { rejection } = batch.applyUpdate(update);
    if (rejection) throw new HttpError(409, "mapping_refused", rejection.reason);
  }
  await flushGameBatch(transaction, batch, MAPPING_SOURCE.kind);
  return { gameIds: updates.map((update) => update.gameId), mergedGameCount };
}
