import type { Game } from "@chalkline/core/schemas/games";
import { useMemo, useState } from "react";

import { buildRows, hasAdjacentRows } from "@/components/scores/gameListRows";

/**
 * The rows of `games`. A new order that would rearrange the rows with `anchorKeys` is deferred until
 * they are scrolled away; meanwhile each card shows its current game in its previous position.
 */
export function useStableRows(games: readonly Game[], columnCount: number) {
  const [anchorKeys, setAnchorKeys] = useState<string[]>([]);
  const [arrangedGames, setArrangedGames] = useState(games);
  const gamesById = useMemo(() => new Map(games.map((game) => [game.id, game])), [games]);

  if (games !== arrangedGames) {
    const hasSameIds =
      games.length === arrangedGames.length && arrangedGames.every(({ id }) => gamesById.has(id));
    if (!hasSameIds || hasAdjacentRows(buildRows(games, columnCount), anchorKeys)) {
      setArrangedGames(games);
    }
  }

  const rows = useMemo(
    () =>
      buildRows(arrangedGames, columnCount).map((row) =>
        row.type === "games"
          ? { ...row, games: row.games.map((game) => gamesById.get(game.id) ?? game) }
          : row,
      ),
    [arrangedGames, columnCount, gamesById],
  );
  return { rows, setAnchorKeys };
}
