import { formatShortDate } from "@chalkline/core/format/dates";
import { formatStartTime } from "@chalkline/core/games/gameStatus";
import type { GameCorrection } from "@chalkline/core/schemas/feed";
import type { GameStatus } from "@chalkline/core/schemas/games";
import type { Player } from "@chalkline/core/schemas/players";

import { joinDetails } from "@/utils/joinDetails";

export const STATUS_LABELS: Record<GameStatus, string> = {
  scheduled: "Scheduled",
  live: "Live",
  final: "Final",
  postponed: "Postponed",
  cancelled: "Cancelled",
};

/** "1 game", "3 games" */
export function formatQuantity(count: number, noun: string): string {
  return `${count.toLocaleString("en-US")} ${noun}${count === 1 ? "" : "s"}`;
}

function describeConferenceGame(conferenceGame: boolean | null): string {
  if (conferenceGame === null) return "Conference game: automatic";
  return conferenceGame ? "Conference game" : "Non-conference";
}

/** One short phrase for each thing that `correction` sets. */
export function describeCorrection(correction: GameCorrection): string[] {
  const { status, statusNote, awayRuns, homeRuns, date, startTime, neutral, conferenceGame } =
    correction;
  const phrases = [
    status && STATUS_LABELS[status],
    statusNote,
    (awayRuns ?? homeRuns) !== undefined && `Score ${awayRuns ?? "?"}–${homeRuns ?? "?"}`,
    date && formatShortDate(date),
    startTime !== undefined && `Start ${formatStartTime(startTime)}`,
    neutral !== undefined && (neutral ? "Neutral site" : "Home field"),
    conferenceGame !== undefined && describeConferenceGame(conferenceGame),
  ];
  return phrases.filter((phrase) => typeof phrase === "string");
}

/** "Texas · #4 · SS" */
export function describeRosterEntry({ number, position }: Player, teamName: string): string {
  return joinDetails(teamName, number && `#${number}`, position);
}
