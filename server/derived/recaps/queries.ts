import { standoutSchema, type Recap } from "@chalkline/core/schemas/recaps";

import type { Database } from "../../platform/database/schema";
import { getWinner, selectStandouts, type RecapLine } from "./writer/standouts";

/** The batting and pitching lines of `gameIds`, in lineup order. */
export function listRecapLines(
  database: Database,
  gameIds: string[],
): Promise<(RecapLine & { gameId: string })[]> {
  return database
    .selectFrom("boxLines")
    .innerJoin("players", "players.id", "boxLines.playerId")
    .select(["gameId", "playerId", "players.name", "side", "type", "starter", "decision", "stats"])
    .where("gameId", "in", gameIds)
    .where("type", "!=", "field")
    .$narrowType<Pick<RecapLine, "type">>()
    .orderBy("lineIndex")
    .orderBy("side")
    .orderBy("type")
    .execute();
}

/** Standouts come from the current box score, so they follow corrections and player merges. */
export async function findRecap(database: Database, gameId: string): Promise<Recap | null> {
  const row = await database
    .selectFrom("recaps")
    .innerJoin("games", "games.id", "recaps.gameId")
    .select(["gameId", "title", "body", "publishedAt", "editedAt", "homeRuns", "awayRuns"])
    .where("gameId", "=", gameId)
    .where("status", "=", "final")
    .$narrowType<{ homeRuns: number; awayRuns: number }>()
    .executeTakeFirst();
  if (!row) return null;

  const { homeRuns, awayRuns, ...recap } = row;
  const winner = getWinner({ home: homeRuns, away: awayRuns });
  const standoutLines = selectStandouts(await listRecapLines(database, [gameId]), winner);
  const standouts = standoutSchema.shape.role.options.flatMap((role) => {
    const line = standoutLines[role];
    return line ? [{ role, playerId: line.playerId }] : [];
  });
  return { ...recap, standouts };
}
