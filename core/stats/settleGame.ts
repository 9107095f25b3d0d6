import { getWinningSide } from "../games/gameStatus";
import { buildScorebook } from "../plays/buildScorebook";
import type {
  LiveState,
  Player,
  PlayEvent,
  ReportedPlay,
  RosterEntry,
  Scorebook,
} from "../plays/types";
import type { GameDetail } from "../schemas/gameDetail";
import type { GameStatus, LineScore, Side } from "../schemas/games";
import type { BattingStats, Decision, FieldingStats, PitchingStats } from "../schemas/stats";
import { contradictsScore, isPartialBox, isPartialLineScore } from "./gameCoverage";

type DetailedGame = GameDetail["game"];

export interface GamePlayer extends RosterEntry {
  verified: boolean;
}

export interface ReportedLine extends GamePlayer {
  type: "bat" | "pitch" | "field";
  number: string | null;
  position: string | null;
  starter: boolean | null;
  decision: Decision | null;
  stats: BattingStats & PitchingStats & FieldingStats;
}

/** Everything that sources have reported about one game. */
export interface GameReport {
  game: DetailedGame;
  /** The pitches to the current batter. */
  pitchSequence: string | null;
  lines: ReportedLine[];
  /** In playing order. */
  plays: ReportedPlay[];
  roster: GamePlayer[];
  /** The game's status when its box score, and its line score, were last reported. */
  boxStatus: GameStatus | null;
  lineScoreStatus: GameStatus | null;
}

export interface SettledLine extends ReportedLine {
  /** The keys of `stats`, and "decision", that were counted from the plays. */
  countedKeys: string[];
}

export type SettledEvent = PlayEvent & { text: string };

/** A report without what its score contradicts, and with its gaps filled from the plays. */
export interface SettledGame extends Pick<Scorebook, "isReconciled" | "liveState" | "matchup"> {
  report: GameReport;
  game: DetailedGame;
  lines: SettledLine[];
  events: SettledEvent[];
  /** Whether the game is final and `lines` stop before it did. */
  isBoxPartial: boolean;
}

function dropContradictedDecisions({ game, lines }: GameReport): ReportedLine[] {
  if (game.status !== "final") return lines;
  const winner = getWinningSide(game);
  return lines.map((line) => {
    const fitsResult = winner !== null && (line.decision === "L") === (line.side !== winner);
    return line.decision === null || fitsResult ? line : { ...line, decision: null };
  });
}

function listFilledLines({ lines, roster }: GameReport, scorebook: Scorebook): SettledLine[] {
  const verifiedIds = [...lines, ...roster]
    .filter((player) => player.verified)
    .map((player) => player.playerId);
  return scorebook.lines.map((line) => ({
    playerId: line.playerId,
    side: line.side,
    name: line.name,
    verified: verifiedIds.includes(line.playerId),
    type: line.type,
    number: line.boxIndex === null ? null : (lines[line.boxIndex]?.number ?? null),
    position: line.position ?? null,
    starter: line.starter ?? null,
    decision: line.type === "pitch" ? (line.decision ?? null) : null,
    stats: line.stats,
    countedKeys: line.countedKeys,
  }));
}

function findReportedLineScore(
  { game, lineScoreStatus }: GameReport,
  isBoxPartial: boolean,
): LineScore | null {
  const { lineScore } = game;
  if (!lineScore || contradictsScore(game, lineScore)) return null;
  const predatesFinal = lineScoreStatus === "live" || isBoxPartial;
  return predatesFinal && isPartialLineScore(game, lineScore, "live") ? null : lineScore;
}

function findCountedLineScore(game: DetailedGame, scorebook: Scorebook): LineScore | null {
  const { lineScore, isReconciled } = scorebook;
  return lineScore && (isReconciled || !isPartialLineScore(game, lineScore, "live"))
    ? lineScore
    : null;
}

function fillLineScore(reported: LineScore | null, counted: LineScore | null): LineScore | null {
  if (!reported || !counted) return reported ?? counted;
  const fillRow = (side: Side) => ({
    ...reported[side],
    innings: reported[side].innings.length > 0 ? reported[side].innings : counted[side].innings,
    hits: reported[side].hits ?? counted[side].hits,
    errors: reported[side].errors ?? counted[side].errors,
  });
  return { home: fillRow("home"), away: fillRow("away") };
}

function fillSituation(game: DetailedGame, state: LiveState | null): DetailedGame {
  if (!state) return game;
  const isSameHalfInning =
    (game.inning ?? state.inning) === state.inning && (game.half ?? state.half) === state.half;
  if (!isSameHalfInning) return game;
  return {
    ...game,
    outs: game.outs ?? state.outs,
    bases: game.bases ?? state.bases,
    batter: game.batter ?? state.batter?.name ?? null,
    pitcher: game.pitcher ?? state.pitcher?.name ?? null,
  };
}

export function settleGame(report: GameReport): SettledGame {
  const { game, plays, roster } = report;
  const box = dropContradictedDecisions(report);
  const scorebook = buildScorebook({ ...game, plays, box, roster });
  const { isReconciled, liveState, matchup } = scorebook;
  const isBoxPartial = isPartialBox(game, {
    lines: report.lines,
    reportStatus: report.boxStatus,
    arePlaysComplete: isReconciled,
  });
  const lineScore = fillLineScore(
    findReportedLineScore(report, isBoxPartial),
    isBoxPartial ? null : findCountedLineScore(game, scorebook),
  );
  return {
    report,
    game: { ...fillSituation(game, liveState), lineScore },
    // Figures for the whole game would contradict the reported ones beside them.
    lines: isBoxPartial
      ? box.map((line) => ({ ...line, countedKeys: [] }))
      : listFilledLines(report, scorebook),
    events: scorebook.events.map((event, index) =>
      Object.assign(event, { text: plays[index]?.text ?? "" }),
    ),
    isBoxPartial,
    isReconciled,
    liveState,
    matchup,
  };
}

/** Whether the plays name someone who is tied to no player. */
export function hasUnmatchedName({ lines, events }: SettledGame): boolean {
  const isUnmatched = (player?: Player | null) => player?.playerId === null;
  return (
    lines.some(isUnmatched) ||
    events.some(
      ({ batter, pitcher, substitution }) =>
        isUnmatched(batter) || isUnmatched(pitcher) || isUnmatched(substitution?.incoming),
    )
  );
}
