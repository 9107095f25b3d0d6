import type {
  Base,
  FieldPosition,
  MoveCause,
  PlateAppearance,
  PlayResult,
  RunnerStep,
} from "../playDetails";

export interface ErrorMention {
  position: FieldPosition | null;
  fielderName: string | null;
}

/** What a play's text says about one batter or runner. */
export interface Clause extends Omit<
  PlateAppearance,
  "result" | "batterOutcome" | "rbi" | "pitchCount"
> {
  name: string;
  result: PlayResult | null;
  /** The base that `result` gives the batter, or null if it is an out. */
  resultBase: Base | null;
  rbi: number | null;
  /** 2 for a double play, 3 for a triple play, else 0. */
  statedOutCount: number;
  steps: RunnerStep[];
  /** A cause that precedes its step, as in "picked off, out at first". */
  pendingCause: MoveCause | null;
  errors: ErrorMention[];
  isUnearned: boolean;
  /** The words that belong to no phrase, each after a space. */
  unknownWords: string;
}

export function createClause(): Clause {
  return {
    name: "",
    result: null,
    resultBase: null,
    battedBall: null,
    direction: null,
    fielders: [],
    strikeoutKind: null,
    sacrifice: null,
    isBunt: false,
    isIntentionalWalk: false,
    isGroundRuleDouble: false,
    isInsideThePark: false,
    rbi: null,
    count: null,
    pitchSequence: null,
    statedOutCount: 0,
    steps: [],
    pendingCause: null,
    errors: [],
    isUnearned: false,
    unknownWords: "",
  };
}

export interface Phrase {
  /** The words that `pattern` can start with. */
  firstWords: string[];
  pattern: RegExp;
  apply: (clause: Clause, match: RegExpExecArray) => void;
}

/** `firstWords` is separated by spaces. Without `apply`, the phrase is accepted and ignored. */
export function definePhrase(
  firstWords: string,
  pattern: string,
  apply: Phrase["apply"] = () => {},
): Phrase {
  return {
    firstWords: firstWords.split(" "),
    pattern: new RegExp(`(?:${pattern})(?!\\w)`, "y"),
    apply,
  };
}
