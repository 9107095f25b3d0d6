import type { PitchingStats } from "../../schemas/stats";
import { OUTS_PER_HALF_INNING, type HalfInning } from "../halfInnings";
import { isHit, type MoveCause } from "../playDetails";
import type { Player, PlayEvent } from "../types";

type Totals = Required<PitchingStats>;

function createTotals(): Totals {
  return { outs: 0, H: 0, R: 0, ER: 0, BB: 0, SO: 0, HR: 0, HBP: 0, WP: 0, BK: 0, BF: 0, NP: 0 };
}

function hasCause({ moves }: PlayEvent, cause: MoveCause): boolean {
  return moves.some(({ steps }) => steps.some((step) => step.cause === cause));
}

function addEvent(totals: Totals, event: PlayEvent): void {
  const { result, plateAppearance } = event;
  totals.outs += event.outsRecorded;
  totals.NP += plateAppearance?.pitchCount ?? 0;
  if (result) totals.BF += 1;
  if (isHit(result)) totals.H += 1;
  if (result === "home_run") totals.HR += 1;
  if (result === "walk") totals.BB += 1;
  if (result === "hit_by_pitch") totals.HBP += 1;
  if (result === "strikeout") totals.SO += 1;
  if (hasCause(event, "wild_pitch")) totals.WP += 1;
  if (hasCause(event, "balk")) totals.BK += 1;
}

/** No text has the pitches to a batter whose turn a runner's third out cut short. */
function hasUnrecordedPitches({ plateAppearance, outsAfter }: PlayEvent): boolean {
  return plateAppearance ? plateAppearance.pitchCount === null : outsAfter === OUTS_PER_HALF_INNING;
}

/** Counts each pitcher's line, in order of appearance, without the figures that the plays lack. */
export function countPitching(halfInnings: HalfInning<PlayEvent>[]): Map<Player, PitchingStats> {
  const totalsByPitcher = new Map<Player, Totals>();
  const unknownPitchCounts = new Set<Player>();
  const unknownRuns = new Set<Player | null>();
  for (const { items } of halfInnings) {
    let hasUnchargedRun = false;
    for (const event of items) {
      if (event.pitcher && event.moves.length > 0) {
        const totals = totalsByPitcher.get(event.pitcher) ?? createTotals();
        totalsByPitcher.set(event.pitcher, totals);
        addEvent(totals, event);
        if (hasUnrecordedPitches(event)) unknownPitchCounts.add(event.pitcher);
      }
      for (const { run } of event.moves) {
        const totals = run?.pitcher && totalsByPitcher.get(run.pitcher);
        if (totals) {
          totals.R += 1;
          if (run.isEarned) totals.ER += 1;
        } else if (run) {
          hasUnchargedRun = true;
        }
      }
    }
    if (hasUnchargedRun) for (const { pitcher } of items) unknownRuns.add(pitcher);
  }

  const lines = new Map<Player, PitchingStats>(totalsByPitcher);
  for (const [pitcher, stats] of lines) {
    if (unknownPitchCounts.has(pitcher)) delete stats.NP;
    if (!unknownRuns.has(pitcher)) continue;
    delete stats.R;
    delete stats.ER;
  }
  return lines;
}
