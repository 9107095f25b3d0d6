import type { Play } from "../schemas/plays";
import { groupByHalfInning, type HalfInning } from "./halfInnings";

/** Groups `plays` by half inning. Both the groups and the plays in them are newest first. */
export function groupPlays(plays: readonly Play[]): HalfInning<Play>[] {
  const halfInnings = groupByHalfInning(plays.filter(({ description }) => description.length > 0));
  for (const { items } of halfInnings) items.reverse();
  return halfInnings.reverse();
}

/** Whether `play` is neither a batter's nor a runner's, such as a substitution or a mound visit. */
export function isAside({ kind, runsScored }: Play): boolean {
  const isAction = kind === "plate_appearance" || kind === "baserunning" || kind === "unreadable";
  return !isAction && runsScored === 0;
}

export function findLastPlay(plays: readonly Play[]): Play | undefined {
  return plays.filter((play) => !isAside(play)).at(-1);
}

/** The plate appearances in which `playerId` batted or pitched, in playing order. */
export function listPlateAppearances(
  plays: readonly Play[],
  playerId: string | null,
  role: "bat" | "pitch",
): Play[] {
  if (playerId === null) return [];
  const idField = role === "bat" ? "batterId" : "pitcherId";
  return plays.filter((play) => play.result !== null && play[idField] === playerId);
}
