import { sumBy } from "es-toolkit";

import { MIN_OFFICIAL_INNINGS } from "../games/sports";
import { SIDES } from "../plays/halfInnings";
import type { Game, GameStatus, LineScore, Side } from "../schemas/games";
import type { BattingStats, Decision, PitchingStats } from "../schemas/stats";
import { sumStatistic } from "./boxScore";

type GameLength = Pick<Game, "status" | "inning" | "scheduledInnings">;
type GameScore = Pick<Game, "homeRuns" | "awayRuns">;

interface Line {
  type: "bat" | "pitch" | "field";
  side: Side;
  decision: Decision | null;
  stats: BattingStats & PitchingStats;
}

interface ReportedBox {
  lines: Line[];
  /** The game's status when `lines` were reported. */
  reportStatus: GameStatus | null;
  /** Whether the plays add up to the game's score and outs. */
  arePlaysComplete: boolean;
}

/** A report from before the final is no evidence that the game was shortened. */
function getRequiredInnings(game: GameLength, reportStatus: GameStatus | null): number {
  const defaultCount = reportStatus === "live" ? game.scheduledInnings : 0;
  return Math.max(game.inning ?? defaultCount, MIN_OFFICIAL_INNINGS);
}

function listStats(lines: Line[], isSelected: (line: Line) => boolean): Line["stats"][] {
  return lines.filter(isSelected).map((line) => line.stats);
}

function isMissingRuns(game: GameScore, lines: Line[]): boolean {
  return SIDES.some((side) => {
    const totals = [
      listStats(lines, (line) => line.type === "bat" && line.side === side),
      listStats(lines, (line) => line.type === "pitch" && line.side !== side),
    ].flatMap((stats) => sumStatistic(stats, "R") ?? []);
    return totals.length > 0 && Math.max(...totals) < (game[`${side}Runs`] ?? 0);
  });
}

/** The outs of the side that recorded more, or null unless both sides' are known. */
function countPitchedOuts(lines: Line[]): number | null {
  const staffs = SIDES.map((side) =>
    listStats(lines, (line) => line.type === "pitch" && line.side === side),
  );
  const areKnown = staffs.every(
    (staff) => staff.length > 0 && staff.every(({ outs }) => outs !== undefined),
  );
  return areKnown ? Math.max(...staffs.map((staff) => sumStatistic(staff, "outs") ?? 0)) : null;
}

/** Whether the box score of a final stops before the game did. */
export function isPartialBox(
  game: GameLength & GameScore & { lineScore: LineScore | null },
  { lines, reportStatus, arePlaysComplete }: ReportedBox,
): boolean {
  if (game.status !== "final" || lines.length === 0) return false;
  const outCount = countPitchedOuts(lines);
  const requiredInnings = getRequiredInnings(game, reportStatus);

  if (reportStatus === "live") {
    const hasAllOuts = outCount === null ? arePlaysComplete : outCount >= requiredInnings * 3;
    return !hasAllOuts || isMissingRuns(game, lines);
  }
  // Scorers assign decisions after the last out.
  if (lines.some((line) => line.decision)) return false;
  const pitchedInnings = outCount === null ? undefined : Math.ceil(outCount / 3);
  if (!isMissingRuns(game, lines)) {
    return (pitchedInnings ?? Infinity) < (game.inning ?? MIN_OFFICIAL_INNINGS);
  }
  return (pitchedInnings ?? (game.lineScore?.away.innings.length || Infinity)) < requiredInnings;
}

/** Whether the line score of a final stops before the game did. */
export function isPartialLineScore(
  game: GameLength,
  lineScore: LineScore,
  reportStatus: GameStatus | null,
): boolean {
  return (
    game.status === "final" &&
    lineScore.away.innings.length < getRequiredInnings(game, reportStatus)
  );
}

/** An update or a correction can change the score and leave an older line score behind. */
export function contradictsScore(game: GameScore, lineScore: LineScore): boolean {
  return SIDES.some((side) => {
    const { innings } = lineScore[side];
    const runs = game[`${side}Runs`];
    return runs !== null && innings.length > 0 && sumBy(innings, (value) => value ?? 0) !== runs;
  });
}
