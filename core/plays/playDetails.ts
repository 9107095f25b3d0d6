export const PLAY_RESULTS = [
  "single",
  "double",
  "triple",
  "home_run",
  "walk",
  "hit_by_pitch",
  "strikeout",
  "sacrifice_fly",
  "sacrifice_bunt",
  "error",
  "fielders_choice",
  "interference",
  "out",
] as const;
/** How a plate appearance ended. */
export type PlayResult = (typeof PLAY_RESULTS)[number];

export function isHit(result: PlayResult | null): boolean {
  return result === "single" || result === "double" || result === "triple" || result === "home_run";
}

/** In scorer's order: the index plus 1 is the position's number, as in "E6". */
export const FIELD_POSITIONS = ["p", "c", "1b", "2b", "3b", "ss", "lf", "cf", "rf"] as const;
export type FieldPosition = (typeof FIELD_POSITIONS)[number];

export type LineupPosition = FieldPosition | "dh" | "dp" | "flex" | "ph" | "pr";

/** 0 is the batter's box and 4 is home plate. */
export type Base = 0 | 1 | 2 | 3 | 4;

export const HOME_PLATE = 4;

export type BattedBall = "ground" | "fly" | "line" | "pop" | "foul" | "infield_fly";

export type MoveCause =
  | "stolen_base"
  | "caught_stealing"
  | "pickoff"
  | "wild_pitch"
  | "passed_ball"
  | "balk"
  | "illegal_pitch"
  | "error"
  | "throw"
  | "fielders_choice"
  | "indifference"
  | "interference"
  | "obstruction"
  | "left_early"
  | "appeal";

/** One leg of a runner's move. */
export interface RunnerStep {
  /** The base reached, or where the runner was put out. Null for "out on the play". */
  base: Base | null;
  isOut: boolean;
  /** Null where the batter's result is the cause, or the text names none. */
  cause: MoveCause | null;
  /** The fielders who made the out, in order, or the one who made the error. */
  fielders: FieldPosition[];
}

export interface PlateAppearance {
  result: PlayResult;
  /** Equals `result`, except on a sacrifice, where it is an out, an error or a fielder's choice. */
  batterOutcome: PlayResult;
  battedBall: BattedBall | null;
  /** A phrase without abbreviations: "to left center", "down the left field line", "up the middle". */
  direction: string | null;
  /** The fielders who handled the ball, in order. For the result `error`, the one who made it. */
  fielders: FieldPosition[];
  strikeoutKind: "swinging" | "looking" | null;
  /** Also set where the result is an error or a double play. */
  sacrifice: "fly" | "bunt" | null;
  isBunt: boolean;
  isIntentionalWalk: boolean;
  isGroundRuleDouble: boolean;
  isInsideThePark: boolean;
  rbi: number;
  /** The count before the last pitch. */
  count: { balls: number; strikes: number } | null;
  /** B is a ball, K a called strike, S a swinging strike and F a foul. It omits a ball in play. */
  pitchSequence: string | null;
  /** Includes the last pitch. Null where the text has no pitch sequence. */
  pitchCount: number | null;
}

export const PLAY_KINDS = [
  "plate_appearance",
  // Runners move or are put out during a plate appearance.
  "baserunning",
  "substitution",
  // The tiebreaker runner.
  "placed_runner",
  "dropped_foul",
  "mound_visit",
  // Free text that changes no state, such as a review or the weather.
  "note",
  // Text that may have changed the state. Outs and runners are unknown until the half inning ends.
  "unreadable",
] as const;
export type PlayKind = (typeof PLAY_KINDS)[number];
