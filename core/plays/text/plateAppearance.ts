import type { PlateAppearance, PlayResult } from "../playDetails";
import type { Clause } from "./clause";

function getResult(clause: Clause, result: PlayResult): PlayResult {
  if (clause.statedOutCount > 0) return result;
  if (clause.sacrifice === "fly" && result === "out") return "sacrifice_fly";
  return clause.sacrifice === "bunt" && canBeSacrifice(result) ? "sacrifice_bunt" : result;
}

function canBeSacrifice(result: PlayResult): boolean {
  return result === "out" || result === "error" || result === "fielders_choice";
}

/** Whether `sequence` includes the pitch that ended the plate appearance. */
function includesLastPitch(sequence: string): boolean {
  let balls = 0;
  let strikes = 0;
  for (const pitch of sequence) {
    if (pitch === "H" || pitch === "X") return true;
    if (pitch === "B") balls += 1;
    else if (pitch !== "F" || strikes < 2) strikes += 1;
  }
  return balls >= 4 || strikes >= 3;
}

function countPitches(clause: Clause): number | null {
  const { count } = clause;
  const sequence = clause.pitchSequence ?? "";
  // A count alone omits the fouls with two strikes.
  if (!count || sequence.length < count.balls + count.strikes) return null;
  if (clause.isIntentionalWalk || includesLastPitch(sequence)) return sequence.length;
  if (clause.result === "walk" && count.balls < 3) return null;
  if (clause.result === "strikeout" && count.strikes < 2) return null;
  return sequence.length + 1;
}

/** Some scoring programs omit the RBI of a home run or a sacrifice fly. */
function getImpliedRbi(clause: Clause, runnerRunCount: number): number {
  if (clause.result === "home_run") return runnerRunCount + 1;
  return clause.sacrifice === "fly" ? Math.min(runnerRunCount, 1) : 0;
}

export function buildPlateAppearance(
  clause: Clause,
  runnerRunCount: number,
): PlateAppearance | null {
  if (!clause.result) return null;
  return {
    result: getResult(clause, clause.result),
    batterOutcome: clause.result,
    battedBall: clause.battedBall,
    direction: clause.direction,
    fielders: clause.fielders,
    strikeoutKind: clause.strikeoutKind,
    sacrifice: canBeSacrifice(clause.result) ? clause.sacrifice : null,
    isBunt: clause.isBunt || clause.sacrifice === "bunt",
    isIntentionalWalk: clause.isIntentionalWalk,
    isGroundRuleDouble: clause.isGroundRuleDouble,
    isInsideThePark: clause.isInsideThePark,
    rbi: clause.rbi ?? getImpliedRbi(clause, runnerRunCount),
    count: clause.count,
    pitchSequence: clause.pitchSequence,
    pitchCount: countPitches(clause),
  };
}
