import type { GameDetail } from "../schemas/gameDetail";

/** The figures that the Box tab shows, by their keys in `countedKeys`. */
const FIGURE_LABELS = {
  bat: {
    AB: "AB",
    R: "R",
    H: "H",
    RBI: "RBI",
    BB: "BB",
    SO: "SO",
    "2B": "2B",
    "3B": "3B",
    HR: "HR",
    SB: "SB",
  },
  pitch: { outs: "IP", H: "H", R: "R", ER: "ER", BB: "BB", SO: "SO", decision: "decisions" },
};

/** Tells fans which figures of `box` were counted from the plays. Null if none was. */
export function describeCountedFigures(box: GameDetail["box"]): string | null {
  const isFullyCounted = box.every(({ stats, countedKeys }) =>
    Object.keys(stats).every((key) => key === "IP" || countedKeys?.includes(key)),
  );
  const listLabels = (type: keyof typeof FIGURE_LABELS) =>
    Object.entries(FIGURE_LABELS[type])
      .filter(([key]) => box.some((line) => line.type === type && line.countedKeys?.includes(key)))
      .map(([, label]) => label)
      .join(", ");
  const batting = listLabels("bat");
  const pitching = listLabels("pitch");
  if (!batting && !pitching) return null;
  if (isFullyCounted) return "This box score was counted from the plays.";
  const parts = [batting && `batters’ ${batting}`, pitching && `pitchers’ ${pitching}`];
  return `Counted from the plays where not reported: ${parts.filter(Boolean).join("; ")}.`;
}
