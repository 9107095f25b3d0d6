import { FIRST_FINAL_NUMBER, WIRING } from "@chalkline/core/tournaments/formats";
import { formatMonthDay } from "@chalkline/core/format/dates";
import { formatGameStatus } from "@chalkline/core/games/gameStatus";
import type { BracketNode } from "@chalkline/core/schemas/bracket";
import type { Sport } from "@chalkline/core/games/sports";

import type { AccentName } from "@/constants/theme";

export const SERIES_NAMES: Record<Sport, string> = {
  baseball: "Men’s College World Series",
  softball: "Women’s College World Series",
};

export const ROUNDS: { number: number; label: string; accent: AccentName }[] = [
  { number: 1, label: "Openers", accent: "blue" },
  { number: 2, label: "Second round", accent: "teal" },
  { number: 3, label: "Elimination", accent: "violet" },
  { number: 4, label: "Semifinals", accent: "red" },
  { number: 5, label: "Finals · Best of 3", accent: "amber" },
];

export function getRoundAccent(round: number): AccentName {
  return ROUNDS[round - 1]?.accent ?? "slate";
}

export function formatNodeTitle({ slot, path }: BracketNode): string {
  return path === "final" ? `Finals Game ${slot - FIRST_FINAL_NUMBER + 1}` : `Game ${slot}`;
}

/** Names an undecided team by where it comes from, as in "Winner of Game 5". */
export function describeTeamSource(sport: Sport, node: BracketNode, teamIndex: number): string {
  const source = WIRING[sport][node.slot - 1]?.sources[teamIndex];
  if (!source || node.path === "final") return `Winner of Pool ${teamIndex + 1}`;
  return `${source.outcome === "winner" ? "Winner" : "Loser"} of Game ${source.matchupNumber}`;
}

/** "Not needed", "Final", "Top 5th", or the local start, as in "Jun 14 · 6:00 PM". */
export function formatNodeStatus({ necessity, game, openerDate }: BracketNode): string {
  if (necessity === "not_needed") return "Not needed";
  if (!game) return openerDate ? `${formatMonthDay(openerDate)} · TBA` : "TBA";
  if (game.status !== "scheduled") return formatGameStatus(game);
  return `${formatMonthDay(game.startTime ?? game.date)} · ${formatGameStatus(game)}`;
}
