import type { Sport } from "../games/sports";
import type { Bases, GameStatus, Half, LineScore, Side } from "../schemas/games";
import type { BattingStats, Decision, FieldingStats, PitchingStats } from "../schemas/stats";
import type {
  Base,
  FieldPosition,
  LineupPosition,
  PlateAppearance,
  PlayKind,
  PlayResult,
  RunnerStep,
} from "./playDetails";

/** A play as its source reported it. The optional fields outrank `text`. */
export interface ReportedPlay {
  seq: number;
  inning: number;
  half: Half;
  text: string;
  /** The score after the play. */
  homeRuns?: number | null;
  awayRuns?: number | null;
  outsBefore?: number | null;
  basesBefore?: Bases | null;
  /** The names of the runners on first, second and third base; null for an empty base. */
  runnersBefore?: readonly (string | null)[] | null;
  batter?: string | null;
  pitcher?: string | null;
}

export interface RosterEntry {
  /** Null for a name that is tied to no known player. */
  playerId: string | null;
  side: Side;
  name: string;
}

export type BoxLine = RosterEntry & { position?: string | null; starter?: boolean | null } & (
    | { type: "bat"; stats: BattingStats }
    | { type: "pitch"; stats: PitchingStats; decision?: Decision | null }
    | { type: "field"; stats: FieldingStats }
  );

export interface ReportedGame {
  sport: Sport;
  status: GameStatus;
  /** Defaults to the sport's regulation length. */
  scheduledInnings?: number;
  homeRuns?: number | null;
  awayRuns?: number | null;
  /** The current inning, or a final's last. */
  inning?: number | null;
  half?: Half | null;
  outs?: number | null;
  statusNote?: string | null;
  /** The names of the current batter and pitcher, which outrank the plays. */
  batter?: string | null;
  pitcher?: string | null;
  plays: readonly ReportedPlay[];
  /** Batting, pitching and fielding lines in the source's order. May be empty. */
  box: readonly BoxLine[];
  /** The teams' other players, for names that `box` lacks. A repeated id gives an alias. */
  roster?: readonly RosterEntry[];
}

/** A scorebook has one object per player, so they can be compared by identity. */
export type Player = Readonly<RosterEntry>;

/** The runners on first, second and third base. */
export type Runners = [Player | null, Player | null, Player | null];

export interface RunnerMove {
  /** Null for a runner whom the rules move and no source names. */
  runner: Player | null;
  /** Null where the runner's base is unknown. */
  from: Base | null;
  /** Null for a runner who was put out. */
  to: Base | null;
  /** For the batter, only what followed the result: "singled, out at second" has one step. */
  steps: RunnerStep[];
  /** Set for a run: the pitcher who is charged with it, and whether it is earned against them. */
  run: { pitcher: Player | null; isEarned: boolean } | null;
}

export interface Substitution {
  side: Side;
  /** Null where `outgoing` leaves the lineup without a replacement. */
  incoming: Player | null;
  /** Null for a change of position. */
  outgoing: Player | null;
  position: LineupPosition | null;
}

export interface FieldingError {
  position: FieldPosition | null;
  fielder: Player | null;
}

/** One play. Every nullable field is null where it is unknown or does not apply. */
export interface PlayEvent {
  seq: number;
  inning: number;
  half: Half;
  kind: PlayKind;
  /** Whether part of the text could not be read, so that `moves` may be incomplete. */
  isPartial: boolean;
  result: PlayResult | null;
  plateAppearance: PlateAppearance | null;
  /** The batter at the plate, also during a steal or a wild pitch. */
  batter: Player | null;
  pitcher: Player | null;
  outsBefore: number | null;
  outsAfter: number | null;
  basesBefore: Bases | null;
  basesAfter: Bases | null;
  /** An occupied base is null here if no source named its runner. */
  runnersBefore: Runners | null;
  runnersAfter: Runners | null;
  /** The batter's move first, then the runners' in the text's order. */
  moves: RunnerMove[];
  outsRecorded: number;
  runsScored: number;
  errors: FieldingError[];
  substitution: Substitution | null;
  /** The score after the play: as reported, else as counted if the plays add up to the game's score. */
  homeRuns: number | null;
  awayRuns: number | null;
}

/** The state after the last play. After a third out, it is the start of the next half inning. */
export interface LiveState {
  inning: number;
  half: Half;
  outs: number | null;
  bases: Bases | null;
  runners: Runners | null;
  batter: Player | null;
  pitcher: Player | null;
  /** The pitches that the plays record for `pitcher`. Null if a plate appearance lacks them. */
  pitchCount: number | null;
  /** The two batters after `batter`, as far as they are known. */
  dueUp: Player[];
}

/** Who faces whom in a live game, from its source and else from its plays. */
export interface Matchup {
  /** Between half innings, `batter` and `pitcher` are null and `dueUp` is the next side's. */
  isInningBreak: boolean;
  batter: Player | null;
  pitcher: Player | null;
  dueUp: Player[];
}

/** A reported line with its unknown figures filled, or a line that only the plays give. */
export type FilledLine = BoxLine & {
  /** The index of the reported line in `ReportedGame.box`, or null if there is none. */
  boxIndex: number | null;
  /** The keys of `stats`, and "decision", that were counted from the plays. */
  countedKeys: string[];
};

export interface Scorebook {
  /** One per play, in playing order. */
  events: PlayEvent[];
  /** Null unless the game is live and the plays have caught up with it. */
  liveState: LiveState | null;
  /** Null unless the game is live. */
  matchup: Matchup | null;
  /** The nine current batters of each side, in order. */
  battingOrders: Record<Side, (Player | null)[]>;
  /** Whether the plays add up to the game's score and outs. */
  isReconciled: boolean;
  /** Counted from the plays. Null unless they add up to the game's score. */
  lineScore: LineScore | null;
  /** Every line of `ReportedGame.box` in order, then the lines that only the plays give. */
  lines: FilledLine[];
}
