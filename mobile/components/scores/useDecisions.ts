import { addDays } from "@chalkline/core/format/dates";
import type { DateDecisions } from "@chalkline/core/schemas/decisions";
import type { Game } from "@chalkline/core/schemas/games";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";

import { usePolling } from "@/hooks/usePolling";
import { useGetDecisionsQuery } from "@/slices/decisions";

function useDateDecisions(games: readonly Game[], date: string) {
  const finals = games.filter((game) => game.status === "final" && game.date === date);
  const revision = finals.reduce((sum, { updatedAt }) => sum + Date.parse(updatedAt), 0);
  const query = useGetDecisionsQuery(
    finals[0] ? { sport: finals[0].sport, date, revision } : skipToken,
  );
  usePolling(query);
  return query.currentData?.decisions;
}

/** The decisions of the finals among `games`, by game id. They reload whenever a final changes. */
export function useDecisions(games: readonly Game[], date: string): DateDecisions["decisions"] {
  const decisions = useDateDecisions(games, date);
  const overnightDecisions = useDateDecisions(games, addDays(date, -1));
  return useMemo(() => ({ ...overnightDecisions, ...decisions }), [decisions, overnightDecisions]);
}
