import type { Game } from "@chalkline/core/schemas/games";
import { useMemo, useState } from "react";

/**
 * For a filter whose matches change with the score. While `isEnabled`, a game of `allGames` that was
 * once in `matchingGames` keeps its position, and a new match follows the other live games.
 */
export function useRetainedGames(
  matchingGames: Game[],
  allGames: readonly Game[],
  isEnabled: boolean,
): Game[] {
  const [retainedIds, setRetainedIds] = useState<string[]>([]);
  const nextIds = isEnabled
    ? [...new Set([...retainedIds, ...matchingGames.map(({ id }) => id)])]
    : [];
  if (nextIds.length !== retainedIds.length) setRetainedIds(nextIds);

  const retainedGames = useMemo(
    () =>
      retainedIds
        .flatMap((retainedId) => allGames.find(({ id }) => id === retainedId) ?? [])
        .sort(
          (first, second) => Number(second.status === "live") - Number(first.status === "live"),
        ),
    [allGames, retainedIds],
  );
  return isEnabled ? retainedGames : matchingGames;
}
