import { isNil, omitBy } from "es-toolkit";

import { parseInningsPitched } from "../../format/innings";
import { comparePlays } from "../../plays/halfInnings";
import type { BoxLineUpdate } from "../../schemas/feed";
import type { PlayUpdate } from "../../schemas/plays";
import type { GameStatus, Side } from "../../schemas/games";
import type { BattingStats, Decision, FieldingStats, PitchingStats } from "../../schemas/stats";
import type { FeedState, SourceKind } from "./trackedGame";

type Stats = BattingStats & PitchingStats & FieldingStats;
export type StoredPlay = PlayUpdate & { homeRuns: number | null; awayRuns: number | null };

interface Line {
  type: BoxLineUpdate["type"];
  side: Side;
  decision?: Decision | null;
  stats: Stats;
}

/** Who sent new details, and the game's status when its details were last pushed or imported. */
export interface DetailPrecedence {
  kind: SourceKind;
  detailStatus: GameStatus | undefined;
  /** Whether the stored box score outranks the sender's, so that a poorer one cannot replace it. */
  isBoxProtected: boolean;
}

export function getDetailPrecedence(
  { detailStatus, hasPushedBox = false }: FeedState,
  kind: SourceKind,
): DetailPrecedence {
  const isBoxProtected = kind === "pulled" ? detailStatus !== undefined : hasPushedBox;
  return { kind, detailStatus, isBoxProtected };
}

/** Converts a pitcher's innings to outs, and leaves out the statistics that are unknown. */
export function normalizeBoxLine(line: BoxLineUpdate): BoxLineUpdate {
  const stats: Record<string, number> = {};
  for (const [name, value] of Object.entries(line.stats)) {
    if (typeof value === "number") stats[name] = value;
  }
  if (line.type === "pitch" && line.stats.IP) stats.outs = parseInningsPitched(line.stats.IP);
  return { ...line, stats };
}

/** Adds up two stints of one player in one game, such as a pitcher who re-enters. */
export function addStats(first: Stats, second: Stats): Stats {
  const totals: Record<string, number> = { ...first };
  for (const [name, value] of Object.entries(second)) totals[name] = (totals[name] ?? 0) + value;
  return totals;
}

/** How much of the game the lines cover, in at-bats, outs pitched or putouts. */
function measureCoverage(lines: Line[]): number {
  return lines.reduce((sum, { stats }) => sum + (stats.AB ?? stats.outs ?? stats.PO ?? 0), 0);
}

/** The number of known figures and decisions, by which one box score is fuller than another. */
export function countBoxValues(lines: Line[]): number {
  return lines.reduce(
    (sum, line) => sum + Object.keys(line.stats).length + (line.decision ? 1 : 0),
    0,
  );
}

function isPoorer(incoming: Line[], stored: Line[], storedStatus?: GameStatus): boolean {
  const coverageGain = measureCoverage(incoming) - measureCoverage(stored);
  // Fewer columns for the whole game beat more columns from a sender that stopped halfway.
  if (coverageGain > 0 && storedStatus !== "final") return false;
  return coverageGain < 0 || countBoxValues(incoming) < countBoxValues(stored);
}

/**
 * Returns a predicate for the lines that come from `incoming`; the rest stay as in `stored`.
 * A pushed box score replaces everything. Imports and the pulled feed deliver line types
 * separately, so they replace only the types they hold, and never richer, protected lines.
 */
export function selectReplacedLines(
  stored: Line[],
  incoming: Line[],
  { kind, detailStatus, isBoxProtected }: DetailPrecedence,
): (line: Line) => boolean {
  if (kind === "pushed") return () => true;
  if (kind !== "pulled" && !isBoxProtected) {
    const types = new Set(incoming.map((line) => line.type));
    return (line) => types.has(line.type);
  }
  const getSection = (line: Line) => `${line.side} ${line.type}`;
  const sections = [...new Set(incoming.map(getSection))].filter((section) => {
    const isInSection = (line: Line) => getSection(line) === section;
    return (
      !isBoxProtected ||
      !isPoorer(incoming.filter(isInSection), stored.filter(isInSection), detailStatus)
    );
  });
  return (line) => sections.includes(getSection(line));
}

/** Returns the game's plays in playing order. Pulled plays replace pushed ones only by going further. */
export function mergePlays(
  stored: StoredPlay[],
  incoming: PlayUpdate[],
  { kind, detailStatus }: DetailPrecedence,
): StoredPlay[] {
  if (kind === "pulled" && incoming.length === 0) return stored;
  if (kind === "pulled" && detailStatus && stored.length > 0) {
    if (detailStatus === "final" || incoming.length < stored.length) return stored;
  }
  return incoming
    .map(({ seq, inning, half, text, homeRuns = null, awayRuns = null, ...state }) => ({
      seq,
      inning,
      half,
      text,
      homeRuns,
      awayRuns,
      ...omitBy(state, isNil),
    }))
    .sort(comparePlays);
}
