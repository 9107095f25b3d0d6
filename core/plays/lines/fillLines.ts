import type { Side } from "../../schemas/games";
import type { Decision } from "../../schemas/stats";
import { getFieldingSide, SIDES, type HalfInning } from "../halfInnings";
import type { GamePlayers } from "../names/teamPlayers";
import { findDecisions } from "../pitchers/decisions";
import type { BoxLine, FilledLine, Player, PlayEvent, ReportedGame } from "../types";
import { countBatting, EMPTY_BATTING_STATS } from "./countBatting";
import { countPitching } from "./countPitching";
import { countFielding } from "./fielders";

type Stats = Partial<Record<string, number>>;

/** The lines of one side and one type. */
interface LineGroup {
  side: Side;
  type: BoxLine["type"];
  counted: Map<Player, Stats>;
  /** The figures of a player who has no counted line, or null if one may be theirs. */
  defaultStats: Stats | null;
}

/** Where a line reports one of these and the plays differ, they do not describe the same turns. */
const CHECKED_KEYS = { bat: ["AB", "H"], pitch: ["outs", "H"], field: [] };

export function copyReportedLines(box: readonly BoxLine[]): FilledLine[] {
  return box.map((line, boxIndex) => ({ boxIndex, countedKeys: [], ...line }));
}

function fillLine(line: FilledLine, counted: Stats): void {
  const reported: Stats = line.stats;
  const isDifferent = (key: string) =>
    reported[key] !== undefined && reported[key] !== counted[key];
  if (CHECKED_KEYS[line.type].some(isDifferent)) return;
  line.countedKeys = Object.keys(counted).filter((key) => reported[key] === undefined);
  if (line.countedKeys.length === 0) return;
  const stats = { ...reported };
  for (const key of line.countedKeys) stats[key] = counted[key];
  line.stats = stats;
}

function isIdle({ type, stats }: FilledLine): boolean {
  if (type === "field") return !stats.E;
  return type === "bat" ? !stats.AB && !stats.BB && !stats.R : stats.BF === 0;
}

/** Fills the group's lines in `playerByLine`, and adds those that only the plays give. */
function fillGroup(playerByLine: Map<FilledLine, Player>, group: LineGroup): void {
  const { side, type, counted, defaultStats } = group;
  const linesByPlayer = new Map<Player, FilledLine[]>();
  playerByLine.forEach((player, line) => {
    if (line.side !== side || line.type !== type) return;
    linesByPlayer.set(player, [...(linesByPlayer.get(player) ?? []), line]);
  });

  let hasUnexplainedLine = false;
  linesByPlayer.forEach((lines, player) => {
    const stats = counted.get(player) ?? defaultStats;
    // A pitcher who re-entered can have a line for each turn, and the counted total fits neither.
    if (stats && lines[0] && lines.length === 1) fillLine(lines[0], stats);
    hasUnexplainedLine ||= !counted.has(player) && !(defaultStats && lines.every(isIdle));
  });
  // A counted line could then be that player's, under another name.
  if (hasUnexplainedLine) return;

  counted.forEach((stats, player) => {
    if (player.side !== side || linesByPlayer.has(player)) return;
    const line = { ...player, type, stats, boxIndex: null, countedKeys: Object.keys(stats) };
    playerByLine.set(line, player);
  });
}

function fillDecisions(
  playerByLine: Map<FilledLine, Player>,
  game: ReportedGame,
  events: PlayEvent[],
): void {
  const homeLead = (game.homeRuns ?? 0) - (game.awayRuns ?? 0);
  if (game.status !== "final" || homeLead === 0) return;
  const decisions = findDecisions(game.sport, events, homeLead > 0 ? "home" : "away");
  const isReported = (decision: Decision) =>
    game.box.some((line) => line.type === "pitch" && line.decision === decision);
  // A source that names the winner would have named a save too.
  const openDecisions = (["W", "L", "S"] as const).filter(
    (decision) => !isReported(decision) && !(decision === "S" && isReported("W")),
  );

  const lines = [...playerByLine.keys()];
  for (const decision of openDecisions) {
    const line = lines.findLast(
      (other) => other.type === "pitch" && playerByLine.get(other) === decisions[decision],
    );
    if (line?.type !== "pitch" || line.decision) continue;
    line.decision = decision;
    line.countedKeys.push("decision");
  }
}

/** Fills the unknown figures of the box from plays that add up to the game's score and outs. */
export function fillLines(
  game: ReportedGame,
  players: GamePlayers,
  halfInnings: HalfInning<PlayEvent>[],
  events: PlayEvent[],
): FilledLine[] {
  const playerByLine = new Map<FilledLine, Player>();
  for (const line of copyReportedLines(game.box)) {
    playerByLine.set(line, players[line.side].getPlayer(line));
  }
  const batting = countBatting(events);
  const pitching = countPitching(halfInnings);
  const fielding = countFielding(events);

  for (const side of SIDES) {
    const isUnknown = (player: Player | null) =>
      !player || (player.side === side && players[side].isUnmatched(player));
    const hasUnknownBatter = [...batting.keys()].some(isUnknown);
    const hasUnknownFielder = events.some(
      ({ half, errors }) =>
        getFieldingSide(half) === side && errors.some(({ fielder }) => isUnknown(fielder)),
    );
    const groups: LineGroup[] = [
      {
        side,
        type: "bat",
        counted: batting,
        defaultStats: hasUnknownBatter ? null : EMPTY_BATTING_STATS,
      },
      { side, type: "pitch", counted: pitching, defaultStats: null },
      { side, type: "field", counted: fielding, defaultStats: hasUnknownFielder ? null : { E: 0 } },
    ];
    for (const group of groups) fillGroup(playerByLine, group);
  }
  fillDecisions(playerByLine, game, events);
  return [...playerByLine.keys()];
}
