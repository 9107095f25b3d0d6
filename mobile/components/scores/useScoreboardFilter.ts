import type { ScoreboardFilter } from "@chalkline/core/games/scoreboard";
import type { Sport } from "@chalkline/core/games/sports";
import { useCallback, useState } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { scoreboardFilterSelected, selectScoreboardFilter } from "@/slices/preferences";

const CLOSE_FILTER: ScoreboardFilter = { type: "close" };

/** The filter and its setter. Close is not stored, and ends when `sport` or `date` changes. */
export function useScoreboardFilter(
  sport: Sport,
  date: string,
): [ScoreboardFilter, (filter: ScoreboardFilter) => void] {
  const dispatch = useAppDispatch();
  const storedFilter = useAppSelector(selectScoreboardFilter);
  const scope = `${sport} ${date}`;
  const [closeScope, setCloseScope] = useState<string | null>(null);
  if (closeScope !== null && closeScope !== scope) setCloseScope(null);

  const selectFilter = useCallback(
    (filter: ScoreboardFilter) => {
      setCloseScope(filter.type === "close" ? scope : null);
      if (filter.type !== "close") dispatch(scoreboardFilterSelected(filter));
    },
    [dispatch, scope],
  );
  return [closeScope === scope ? CLOSE_FILTER : storedFilter, selectFilter];
}
