import assert from "node:assert";

import type { UpdateResult } from "@chalkline/core/schemas/feed";
import type { PressBoxReport, PressBoxSummary } from "@chalkline/core/schemas/feedKeys";

import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { applyParsedUpdates } from "../games/applyGameUpdates";
import type { GameSource } from "../games/gameChange";
import { GAME_COLUMNS } from "../games/gameColumns";
import type { ParsedUpdate } from "../games/parseUpdate";

class PreviewRollback extends Error {
  constructor(readonly report: PressBoxReport) {
    super("A preview is always rolled back.");
  }
}

async function loadSummary(database: Database, gameId: string): Promise<PressBoxSummary> {
  const { plays, ...game } = await database
    .selectFrom("games")
    .leftJoin("gamePlays", "gameId", "games.id")
    .select([...GAME_COLUMNS, "lineScore", "plays"])
    .where("id", "=", gameId)
    .executeTakeFirstOrThrow();
  const players = await database
    .selectFrom("boxLines")
    .select("playerId")
    .distinct()
    .where("gameId", "=", gameId)
    .where("type", "<>", "field")
    .execute();
  return {
    game,
    playerCount: players.length,
    playCount: plays?.length ?? 0,
    lastPlayText: plays?.at(-1)?.text ?? null,
  };
}

async function buildReport(database: Database, [result]: UpdateResult[]): Promise<PressBoxReport> {
  assert(result, "The previewed update has no result.");
  const { gameId, outcome, reason } = result;
  return { outcome, reason, summary: gameId ? await loadSummary(database, gameId) : null };
}

/** Applies `parsed` as a post would, reads its game, and rolls the transaction back. */
export async function previewUpdate(
  context: DataContext,
  source: GameSource,
  parsed: ParsedUpdate,
): Promise<PressBoxReport> {
  try {
    // This resolves only if the update is rejected without reaching a commit.
    const rejections = await applyParsedUpdates(
      context,
      [{ source, parsed }],
      async ({ database }, results) => {
        throw new PreviewRollback(await buildReport(database, results));
      },
    );
    return await buildReport(context.database, rejections);
  } catch (error) {
    if (error instanceof PreviewRollback) return error.report;
    throw error;
  }
}
