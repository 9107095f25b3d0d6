import { groupBy } from "es-toolkit";
import { sql } from "kysely";

import { comparePlayingOrder, PLAYING_ORDER_FIELDS } from "@chalkline/core/games/playingOrder";
import type { GameLogEntry } from "@chalkline/core/schemas/players";

import type { Database } from "../../platform/database/schema";

/** The player's live and final games, newest first, without exhibitions. */
export async function loadGameLog(database: Database, playerId: string): Promise<GameLogEntry[]> {
  const lines = await database
    .selectFrom("settledLines")
    .select(["gameId", "type", "side", "decision", "stats"])
    .where("playerId", "=", playerId)
    .execute();
  const linesByGameId = groupBy(lines, (line) => line.gameId);
  const games = await database
    .selectFrom("games")
    .select(PLAYING_ORDER_FIELDS)
    .select(["id as gameId", "season", "status", "homeRuns", "awayRuns"])
    .select(["neutral", "hostBatsFirst"])
    .select(sql<boolean>`id in (select game_id from partial_boxes)`.as("isBoxPartial"))
    .where("id", "=", sql<string>`any(${Object.keys(linesByGameId)})`)
    .where("status", "in", ["live", "final"])
    .where("stage", "!=", "exhibition")
    .execute();

  return games
    .sort((first, second) => comparePlayingOrder(second, first))
    .map(({ gameId, season, date, gameNumber, status, neutral, hostBatsFirst, ...game }) => {
      const gameLines = linesByGameId[gameId] ?? [];
      const findLine = (type: string) => gameLines.find((line) => line.type === type);
      const [side, opposingSide] =
        gameLines[0]?.side === "home" ? (["home", "away"] as const) : (["away", "home"] as const);
      return {
        gameId,
        season,
        date,
        gameNumber,
        status,
        side,
        neutral,
        hostBatsFirst,
        teamId: game[`${side}Id`],
        opponentId: game[`${opposingSide}Id`],
        teamRuns: game[`${side}Runs`],
        opponentRuns: game[`${opposingSide}Runs`],
        batting: findLine("bat")?.stats ?? null,
        pitching: findLine("pitch")?.stats ?? null,
        fielding: findLine("field")?.stats ?? null,
        decision: findLine("pitch")?.decision ?? null,
        ...(game.isBoxPartial && { isBoxPartial: true }),
      };
    });
}
