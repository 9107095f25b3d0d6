import type { SeasonQuery } from "@chalkline/core/schemas/common";
import { listBracketGames } from "@chalkline/core/tournaments/progress";
import { useMemo } from "react";

import { useLatestGames } from "@/hooks/useLatestGame";
import { usePolling } from "@/hooks/usePolling";
import { useGetBracketQuery } from "@/slices/bracket";

/** Loads and polls a bracket. Each node of `currentData` has the newest copy of its game. */
export function useBracket(seasonQuery: SeasonQuery) {
  const query = useGetBracketQuery(seasonQuery);
  const bracket = query.currentData;
  const listedGames = listBracketGames(bracket);
  const games = useLatestGames(listedGames);
  // A winner advances only in the bracket's own response, so its copies count too.
  usePolling(query, [...listedGames, ...games]);

  const currentData = useMemo(() => {
    if (!bracket) return undefined;
    const nodes = bracket.nodes.map((node) => ({
      ...node,
      game: games.find(({ id }) => id === node.game?.id) ?? null,
    }));
    return { ...bracket, nodes };
  }, [bracket, games]);
  return { ...query, currentData };
}
