import { getWinningSide } from "@chalkline/core/games/gameStatus";
import { standoutSchema, type Recap } from "@chalkline/core/schemas/recaps";
import type { SettledGame } from "@chalkline/core/stats/settleGame";

import type { Database } from "../../platform/database/schema";
import { selectStandouts } from "./writer/standouts";

/** Standouts come from the current box score, so they follow corrections and player merges. */
export async function findRecap(
  database: Database,
  { game, lines, isBoxPartial }: SettledGame,
): Promise<Recap | null> {
  const recap = await database
    .selectFrom("recaps")
    .select(["gameId", "title", "body", "publishedAt", "editedAt"])
    .where("gameId", "=", game.id)
    .executeTakeFirst();
  if (!recap) return null;

  const standoutLines = selectStandouts(isBoxPartial ? [] : lines, getWinningSide(game));
  const standouts = standoutSchema.shape.role.options.flatMap((role) => {
    const playerId = standoutLines[role]?.playerId;
    return playerId ? [{ role, playerId }] : [];
  });
  return { ...recap, standouts };
}
