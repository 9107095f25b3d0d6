import { formatShortDate } from "@chalkline/core/format/dates";
import { formatStartTime } from "@chalkline/core/games/gameStatus";
import { LABEL_NAMES, type LabelName } from "@chalkline/core/games/updates/trackedGame";
import type { GameCorrection } from "@chalkline/core/schemas/feed";
import type { GameStatus, Side } from "@chalkline/core/schemas/games";

import { findLabelOption, GAME_LABELS, type LabelValue } from "@/components/corrections/gameLabels";
import { formatQuantity } from "@/utils/formatQuantity";

export const SIDE_LABELS: Record<Side, string> = { away: "Visitor", home: "Home" };

export const STATUS_LABELS: Record<GameStatus, string> = {
  scheduled: "Scheduled",
  live: "Live",
  final: "Final",
  postponed: "Postponed",
  cancelled: "Cancelled",
};

function describeScore({ awayRuns, homeRuns }: GameCorrection): string | undefined {
  if (awayRuns !== undefined && homeRuns !== undefined) return `Score ${awayRuns}–${homeRuns}`;
  if (awayRuns !== undefined) return `Visitor score ${awayRuns}`;
  return homeRuns === undefined ? undefined : `Home score ${homeRuns}`;
}

function describeLabel(name: LabelName, value: LabelValue | undefined): string | undefined {
  return value === null
    ? `${GAME_LABELS[name].title}: automatic`
    : findLabelOption(name, value)?.label;
}

/** One short phrase for each thing that `correction` sets. */
export function describeCorrection(correction: GameCorrection): string[] {
  const { status, statusNote, inning, date, startTime } = correction;
  const phrases = [
    status && STATUS_LABELS[status],
    statusNote,
    describeScore(correction),
    inning !== undefined &&
      (inning === null ? "Innings unknown" : formatQuantity(inning, "inning")),
    date && formatShortDate(date),
    startTime !== undefined && `Start ${formatStartTime(startTime)}`,
    ...LABEL_NAMES.map((name) => describeLabel(name, correction[name])),
  ];
  return phrases.filter((phrase) => typeof phrase === "string");
}
