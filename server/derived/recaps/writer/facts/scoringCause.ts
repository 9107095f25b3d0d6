import { uniq } from "es-toolkit";

import type { MoveCause, PlateAppearance, PlayResult } from "@chalkline/core/plays/playDetails";
import type { PlayEvent } from "@chalkline/core/plays/types";
import { buildPlayerKey } from "@chalkline/core/stats/boxScore";

import type { RecapLine } from "../standouts";

export type ScoringAction =
  | "single"
  | "double"
  | "triple"
  | "homer"
  | "sacrifice fly"
  | "sacrifice bunt"
  | "groundout"
  | "fielder's choice"
  | "walk"
  | "hit-by-pitch"
  | "wild pitch"
  | "passed ball"
  | "balk"
  | "error";

const HITS: ScoringAction[] = ["single", "double", "triple", "homer"];

const BATTER_ACTIONS: Partial<Record<PlayResult, ScoringAction>> = {
  single: "single",
  double: "double",
  triple: "triple",
  home_run: "homer",
  sacrifice_fly: "sacrifice fly",
  sacrifice_bunt: "sacrifice bunt",
  fielders_choice: "fielder's choice",
  walk: "walk",
  hit_by_pitch: "hit-by-pitch",
};

const MISPLAYS: Partial<Record<MoveCause, ScoringAction>> = {
  wild_pitch: "wild pitch",
  passed_ball: "passed ball",
  balk: "balk",
  error: "error",
};

export interface ScoringCause {
  action: ScoringAction;
  /** Absent for a misplay, and where the play's name fits no batter or several. */
  batter?: RecapLine;
}

export function isHit(action: ScoringAction): boolean {
  return HITS.includes(action);
}

function findBatterAction({ result, battedBall }: PlateAppearance): ScoringAction | undefined {
  return result === "out" && battedBall === "ground" ? "groundout" : BATTER_ACTIONS[result];
}

/** The distinct causes of the play's runs. Null stands for the batter's result. */
function listRunCauses({ moves, result }: PlayEvent): (MoveCause | null)[] {
  const defaultCause = result === "error" ? "error" : null;
  return uniq(
    moves.filter((move) => move.run).map((move) => move.steps.at(-1)?.cause ?? defaultCause),
  );
}

/** Returns what brought in all `runs` of `play`, or `null` if they have no single cause. */
export function findScoringCause(
  play: PlayEvent,
  runs: number,
  batters: RecapLine[],
): ScoringCause | null {
  const { plateAppearance, batter } = play;
  const rbi = plateAppearance?.rbi ?? 0;
  const action = plateAppearance && findBatterAction(plateAppearance);

  if (rbi === 0) {
    const [cause, ...otherCauses] = listRunCauses(play);
    if (otherCauses.length > 0) return null;
    const misplay = cause && MISPLAYS[cause];
    if (misplay) return { action: misplay };
    // Some sources omit RBI, and only a clean hit is sure to have earned them.
    if (cause || play.errors.length > 0 || !action || !isHit(action)) return null;
  } else if (rbi !== runs || !action) {
    return null;
  }
  const batterKey = batter && buildPlayerKey(batter);
  return { action, batter: batters.find((line) => buildPlayerKey(line) === batterKey) };
}
