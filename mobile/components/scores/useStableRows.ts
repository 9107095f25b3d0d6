import type { Game } from "@chalkline/core/schemas/games";
import { useMemo, useState } from "react";

import { buildRows, hasAdjacentRows } from "@/components/scores/gameListRows";

interface RowOptions {
  contentKey: string;
  columnCount: number;
  hasTeamPrompt: boolean;
}

/**
 * The rows of `games`. A new order or a new game that would rearrange the rows with `anchorKeys` is
 * deferred until they are scrolled away; meanwhile each card shows its current game in its previous
 * position.
 */
export function useStableRows(
  games: readonly Game[],
  { contentKey, columnCount, hasTeamPrompt }: RowOptions,
) {
  const [anchorKeys, setAnchorKeys] = useState<string[]>([]);
  const [arrangement, setArrangement] = useState({ games, contentKey });
  const gamesById = useMemo(() => new Map(games.map((game) => [game.id, game])), [games]);

  if (contentKey !== arrangement.contentKey) {
    setAnchorKeys([]);
    setArrangement({ games, contentKey });
  } else if (games !== arrangement.games) {
    const hasRemovedGame = arrangement.games.some(({ id }) => !gamesById.has(id));
    const nextRows = buildRows(games, columnCount, hasTeamPrompt);
    if (hasRemovedGame || hasAdjacentRows(nextRows, anchorKeys))
      setArrangement({ games, contentKey });
  }

  const rows = useMemo(
    () =>
      buildRows(arrangement.games, columnCount, hasTeamPrompt).map((row) =>
        row.type === "games"
          ? { ...row, games: row.games.map((game) => gamesById.get(game.id) ?? game) }
          : row,
      ),
    [arrangement, columnCount, hasTeamPrompt, gamesById],
  );
  return { rows, setAnchorKeys };
}
