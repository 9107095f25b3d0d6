import type { Side } from "../../schemas/games";
import { getBattingSide, SIDES } from "../halfInnings";
import { LINEUP_SIZE } from "../state/battingOrder";
import type { BoxLine, Player, PlayEvent } from "../types";

/** What a game's plays are known to hold. */
export interface Coverage {
  hasEveryOut: boolean;
  hasEveryRun: boolean;
  /** Whether the source omits substitutions and the plays on which runners only advance. */
  isAbridged: boolean;
}

/** The figures of the plays that an abridged list omits. */
const BETWEEN_PITCH_KEYS = ["SB", "WP", "BK", "E"];
const RUN_KEYS = ["R", "ER"];

/** Lists the figures that plays with `coverage` cannot give. */
export function listUncountableKeys({ hasEveryRun, isAbridged }: Coverage): string[] {
  return [...(isAbridged ? BETWEEN_PITCH_KEYS : []), ...(hasEveryRun ? [] : RUN_KEYS)];
}

function countSubstitutes(box: readonly BoxLine[], side: Side): number {
  const countLines = (type: BoxLine["type"]) =>
    box.filter((line) => line.side === side && line.type === type).length;
  // A tenth batting line can be that of a pitcher who does not bat.
  return Math.max(countLines("pitch") - 1, countLines("bat") - LINEUP_SIZE - 1, 0);
}

export function isAbridged(box: readonly BoxLine[], events: PlayEvent[]): boolean {
  if (events.some(({ kind, outsRecorded }) => kind === "baserunning" && !outsRecorded))
    return false;
  const substitutionCount = events.filter(({ substitution }) => substitution).length;
  return substitutionCount < (countSubstitutes(box, "away") + countSubstitutes(box, "home")) / 2;
}

function hasSkippedBatter(events: PlayEvent[]): boolean {
  const batters: (Player | null)[] = [];
  const gapIndexes = new Set<number>();
  for (const { kind, batter } of events) {
    if (kind === "plate_appearance") batters.push(batter);
    else if (kind === "unreadable") gapIndexes.add(batters.length);
  }
  // The same two batters have another between them in an adjacent turn through the order.
  return [...gapIndexes].some((gapIndex) => {
    const nearbyBatters = batters.slice(
      Math.max(gapIndex - LINEUP_SIZE - 1, 0),
      gapIndex + LINEUP_SIZE + 1,
    );
    return nearbyBatters
      .slice(0, -2)
      .some(
        (batter, index) =>
          batter === batters[gapIndex - 1] && nearbyBatters[index + 2] === batters[gapIndex],
      );
  });
}

/** Whether the score or the batting order shows that an unreadable play belongs in the box score. */
export function hasUncountedPlay(events: PlayEvent[]): boolean {
  const unreadableEvents = events.filter(({ kind }) => kind === "unreadable");
  if (unreadableEvents.length === 0) return false;
  return (
    unreadableEvents.some(({ runsScored }) => runsScored > 0) ||
    SIDES.some((side) =>
      hasSkippedBatter(events.filter(({ half }) => getBattingSide(half) === side)),
    )
  );
}
