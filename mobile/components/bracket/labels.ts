import { formatMonthDay } from "@chalkline/core/format/dates";
import { formatGameStatus } from "@chalkline/core/games/gameStatus";
import type { Sport } from "@chalkline/core/games/sports";
import type { NationalStage } from "@chalkline/core/games/stages";
import type { BracketNode } from "@chalkline/core/schemas/bracket";
import type { Site, TournamentSummary } from "@chalkline/core/schemas/tournament";
import { NECESSITY_LABELS, WORLD_SERIES_CITIES } from "@chalkline/core/tournaments/names";

import type { AccentName } from "@/constants/theme";
import type { GetTeam } from "@/hooks/useTeams";
import { formatQuantity } from "@/utils/formatQuantity";
import { joinDetails } from "@/utils/joinDetails";

export const STAGE_OPTIONS: { value: NationalStage; label: string }[] = [
  { value: "regional", label: "Regionals" },
  { value: "super_regional", label: "Supers" },
  { value: "world_series", label: "World Series" },
];

export const STAGE_NAMES: Record<NationalStage, string> = {
  regional: "Regionals",
  super_regional: "Super regionals",
  world_series: "World Series",
};

const ROUND_ACCENTS: AccentName[] = ["blue", "teal", "violet", "red"];

/** The deciding round of every site is amber. */
export function getRoundAccent({ nodes }: Site, round: number): AccentName {
  return round === nodes.at(-1)?.round ? "amber" : (ROUND_ACCENTS[round - 1] ?? "slate");
}

export function formatNodeTitle({ stage, nodes }: Site, { slot, path }: BracketNode): string {
  if (stage !== "world_series" || path !== "final") return `Game ${slot}`;
  return `Finals Game ${nodes.filter((node) => node.path === "final" && node.slot <= slot).length}`;
}

/** "Not needed", "Final", "Top 5th", or the local start, as in "Jun 14 · 6:00 PM". */
export function formatNodeStatus({ necessity, game, winnerId, openerDate }: BracketNode): string {
  if (necessity === "not_needed") return NECESSITY_LABELS.not_needed;
  if (winnerId && game?.status !== "final") return "No final score";
  if (!game) return openerDate ? `${formatMonthDay(openerDate)} · TBA` : "TBA";
  if (game.status !== "scheduled") return formatGameStatus(game);
  return `${formatMonthDay(game.startTime ?? game.date)} · ${formatGameStatus(game)}`;
}

/** What will decide a super regional's missing teams, as in "Athens Regional winner". */
export function listUndecidedEntrants({ stage, nodes }: Site): string[] {
  if (stage !== "super_regional") return [];
  return nodes[0]?.placeholders.filter((placeholder) => placeholder !== null) ?? [];
}

export function formatWinnerTitle({ stage }: Site, sport: Sport, season: number): string {
  return {
    regional: "Regional champion",
    super_regional: `Advances to ${WORLD_SERIES_CITIES[sport]}`,
    world_series: `${season} national champion`,
  }[stage];
}

/** One line on where the tournament stands, as in "Regionals · 3 games live". */
export function describeProgress(
  { stage, liveGameCount, championId }: TournamentSummary,
  getTeam: GetTeam,
): string {
  if (championId) return `${getTeam(championId).short} won the title`;
  if (!stage) return "The field isn’t set yet";
  const liveGames = `${formatQuantity(liveGameCount, "game")} live`;
  return joinDetails(STAGE_NAMES[stage], liveGameCount > 0 && liveGames);
}
