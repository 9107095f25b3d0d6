import { formatMonthDay } from "@chalkline/core/format/dates";
import { formatResult } from "@chalkline/core/games/teamScore";
import type { GameLogEntry } from "@chalkline/core/schemas/players";

import type { GetTeam } from "@/hooks/useTeams";
import { joinDetails } from "@/utils/joinDetails";

/** "vs Texas" or "at Texas". */
export function describeOpponent(entry: GameLogEntry, getTeam: GetTeam): string {
  const isHost = entry.side === (entry.hostBatsFirst ? "away" : "home");
  return `${isHost || entry.neutral ? "vs" : "at"} ${getTeam(entry.opponentId).short}`;
}

/** "Mar 1 · W 5–2" */
export function describeEntry(entry: GameLogEntry): string {
  const date = formatMonthDay(entry.date);
  return joinDetails(
    entry.gameNumber > 1 ? `${date} (${entry.gameNumber})` : date,
    formatResult(entry) ?? (entry.status === "live" ? "Live" : "Unfinished"),
  );
}
