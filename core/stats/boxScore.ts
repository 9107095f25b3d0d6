import type { BattingLine, GameDetail } from "../schemas/gameDetail";
import type { Game, LineScore, Side } from "../schemas/games";
import type { BattingStats, PitchingStats } from "../schemas/stats";

export type BoxStats = BattingStats & PitchingStats;

/** The total of `key` over the `lines` that report it, or undefined if none does. */
export function sumStatistic<Key extends string>(
  lines: readonly Partial<Record<NoInfer<Key>, number>>[],
  key: Key,
): number | undefined {
  const values = lines.map((line) => line[key]).filter((value) => value !== undefined);
  return values.length === 0 ? undefined : values.reduce<number>((sum, value) => sum + value, 0);
}

/** A team's totals. A total is unknown if any of `lines` lacks its statistic. */
export function sumTeamStats(lines: readonly BoxStats[]): BoxStats {
  const keys = Object.keys(lines[0] ?? {}) as (keyof BoxStats)[];
  const knownKeys = keys.filter((key) => lines.every((line) => typeof line[key] === "number"));
  return Object.fromEntries(knownKeys.map((key) => [key, sumStatistic(lines, key)]));
}

/** Identifies a player within one game, also one whom only the plays name. */
export function buildPlayerKey(line: Pick<BattingLine, "playerId" | "side" | "name">): string {
  return line.playerId ?? `${line.side} ${line.name}`;
}

const NOTED_STATISTICS = ["2B", "3B", "HR", "SB"] as const;

/** The notes under a batting table: who hit doubles, triples and home runs, and who stole bases. */
export function listBattingNotes(lines: readonly BattingLine[]) {
  return NOTED_STATISTICS.map((statistic) => ({
    statistic,
    batters: lines
      .map(({ playerId, name, stats }) => ({ playerId, name, count: stats[statistic] ?? 0 }))
      .filter(({ count }) => count > 0),
  })).filter(({ batters }) => batters.length > 0);
}

/** The innings that a line score shows: those played, and until the final, those scheduled. */
export function countLineScoreInnings(
  game: Pick<Game, "status" | "inning" | "scheduledInnings">,
  { home, away }: LineScore,
): number {
  const playedCount = Math.max(home.innings.length, away.innings.length, game.inning ?? 0);
  return game.status === "final" ? playedCount : Math.max(playedCount, game.scheduledInnings);
}

/** The runs of `side` in `inning`: "X" if the home side never needed to bat, "" if unreported. */
export function formatInningRuns(
  game: Pick<Game, "status">,
  lineScore: LineScore,
  side: Side,
  inning: number,
): string {
  const runs = lineScore[side].innings[inning - 1];
  if (runs != null) return String(runs);
  const isLastHomeHalf = side === "home" && inning === lineScore.away.innings.length;
  return game.status === "final" && isLastHomeHalf ? "X" : "";
}

type BoxLine = GameDetail["box"][number];

/** The line of `type` that belongs to `player`, who is known by name if not by id. */
export function findBoxLine(
  box: readonly BoxLine[],
  type: BoxLine["type"],
  { playerId, name }: Pick<BoxLine, "playerId" | "name">,
): BoxLine | undefined {
  return box.find(
    (line) =>
      line.type === type && line.playerId === playerId && (playerId !== null || line.name === name),
  );
}
