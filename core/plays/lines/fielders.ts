import type { Side } from "../../schemas/games";
import type { FieldingStats } from "../../schemas/stats";
import { getFieldingSide } from "../halfInnings";
import type { TeamPlayers } from "../names/teamPlayers";
import type { FieldPosition, LineupPosition } from "../playDetails";
import { listPositions } from "../positions";
import type { Player, PlayEvent } from "../types";

/** Whether the first substitution that names `player` brings them off the bench or to `position`. */
function isLateArrival(player: Player, position: FieldPosition, events: PlayEvent[]): boolean {
  const first = events.find(
    ({ substitution }) => substitution?.incoming === player || substitution?.outgoing === player,
  )?.substitution;
  return first?.incoming === player && [position, "ph", "pr"].includes(first.position ?? "");
}

/** Finds the one player whom the box puts at `position` from the start of the game. */
function findStartingFielder(team: TeamPlayers, position: FieldPosition, events: PlayEvent[]) {
  const lines = team.lines.filter(({ line }) => listPositions(line).includes(position));
  let fielders = [...new Set(lines.map(({ player }) => player))];
  if (fielders.length > 1) {
    fielders = fielders.filter((player) => !isLateArrival(player, position, events));
  }
  return (fielders.length === 1 && fielders[0]) || null;
}

/** Sets the fielder of each error by `side` whose text gives only a position. */
export function assignFielders(events: PlayEvent[], side: Side, team: TeamPlayers): void {
  const fielders = new Map<LineupPosition | null, Player | null>();
  for (const { half, substitution, errors, pitcher } of events) {
    if (substitution?.side === side) fielders.set(substitution.position, substitution.incoming);
    if (getFieldingSide(half) !== side) continue;
    for (const error of errors) {
      const { position } = error;
      if (position && position !== "p" && !fielders.has(position)) {
        fielders.set(position, findStartingFielder(team, position, events));
      }
      error.fielder ??= position === "p" ? pitcher : (position && fielders.get(position)) || null;
    }
  }
}

/** Counts the errors of each fielder who made any. */
export function countFielding(events: PlayEvent[]): Map<Player, FieldingStats> {
  const lines = new Map<Player, FieldingStats>();
  for (const { errors } of events) {
    for (const { fielder } of errors) {
      if (fielder) lines.set(fielder, { E: (lines.get(fielder)?.E ?? 0) + 1 });
    }
  }
  return lines;
}
