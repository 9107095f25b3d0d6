import { formatLongDate } from "@chalkline/core/format/dates";
import type { AdminRecapSummary } from "@chalkline/core/schemas/recaps";
import { SPORT_LABELS } from "@chalkline/core/games/sports";

export function formatRecapScore({
  awayName,
  awayRuns,
  homeName,
  homeRuns,
}: AdminRecapSummary): string {
  return `${awayName} ${awayRuns}, ${homeName} ${homeRuns}`;
}

export function formatRecapDate({ sport, date }: AdminRecapSummary): string {
  return `${SPORT_LABELS[sport]} · ${formatLongDate(date)}`;
}
