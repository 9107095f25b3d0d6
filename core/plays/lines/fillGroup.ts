import type { Side } from "../../schemas/games";
import type { BoxLine, FilledLine, Player } from "../types";
import { listUncountableKeys, type Coverage } from "./coverage";

type Stats = Partial<Record<string, number>>;

/** The lines of one side and one type. */
export interface LineGroup {
  side: Side;
  type: BoxLine["type"];
  counted: Map<Player, Stats>;
  /** The figures of a player who has no counted line, or null if one may be theirs. */
  defaultStats: Stats | null;
}

/** Where a line reports one of these and the plays differ, they do not describe the same turns. */
const CHECKED_KEYS = { bat: ["AB", "H"], pitch: ["outs", "H"], field: [] };
const ACTIVITY_KEYS = ["AB", "BB", "R", "outs", "E"];

/** Plays that lack a run are trusted only for a line whose own figures confirm them. */
function agreesWithPlays(line: FilledLine, counted: Stats, { hasEveryRun }: Coverage): boolean {
  const reported: Stats = line.stats;
  return CHECKED_KEYS[line.type].every((key) =>
    reported[key] === undefined ? hasEveryRun : reported[key] === counted[key],
  );
}

function fillLine(line: FilledLine, counted: Stats, uncountableKeys: string[]): void {
  const reported: Stats = line.stats;
  line.countedKeys = Object.keys(counted).filter(
    (key) => reported[key] === undefined && !uncountableKeys.includes(key),
  );
  if (line.countedKeys.length === 0) return;
  // V8 is slow to add properties to an object that a spread made.
  const stats = Object.assign({}, reported);
  for (const key of line.countedKeys) stats[key] = counted[key];
  line.stats = stats;
}

function exceedsPlays(reported: Stats, counted: Stats): boolean {
  return ACTIVITY_KEYS.some((key) => (reported[key] ?? 0) > (counted[key] ?? 0));
}

/** Whether a reported line holds more than the plays give its player. */
function hasUnexplainedLine(linesByPlayer: Map<Player, FilledLine[]>, group: LineGroup): boolean {
  return [...linesByPlayer].some(([player, lines]) => {
    const stats = group.counted.get(player) ?? group.defaultStats;
    return !stats || lines.some((line) => exceedsPlays(line.stats, stats));
  });
}

/** Fills the group's lines in `playerByLine`, and adds those that only the plays give. */
export function fillGroup(
  playerByLine: Map<FilledLine, Player>,
  group: LineGroup,
  coverage: Coverage,
): void {
  const { side, type, counted, defaultStats } = group;
  const uncountableKeys = listUncountableKeys(coverage);
  const linesByPlayer = new Map<Player, [FilledLine, ...FilledLine[]]>();
  playerByLine.forEach((player, line) => {
    if (line.side !== side || line.type !== type) return;
    linesByPlayer.set(player, [line, ...(linesByPlayer.get(player) ?? [])]);
  });

  linesByPlayer.forEach((lines, player) => {
    const stats = counted.get(player) ?? defaultStats;
    // A pitcher who re-entered can have a line for each turn, and the counted total fits neither.
    if (stats && lines.length === 1 && agreesWithPlays(lines[0], stats, coverage)) {
      fillLine(lines[0], stats, uncountableKeys);
    }
  });
  if (!coverage.hasEveryRun) return;

  counted.forEach((stats, player) => {
    if (player.side !== side || linesByPlayer.has(player)) return;
    // These figures could be an unexplained line's, under another name.
    if (hasUnexplainedLine(linesByPlayer, group)) return;
    const line: FilledLine = { ...player, type, stats: {}, boxIndex: null, countedKeys: [] };
    fillLine(line, stats, uncountableKeys);
    if (line.countedKeys.length > 0) playerByLine.set(line, player);
  });
}
