import type { Side } from "../../schemas/games";
import type { FieldingStats } from "../../schemas/stats";
import { getFieldingSide } from "../halfInnings";
import type { TeamPlayers } from "../names/teamPlayers";
import type { FieldPosition, LineupPosition } from "../playDetails";
import { listPositions } from "../positions";
import type { Player, PlayEvent } from "../types";

/** Finds the one player whom the box puts at `position` and no play moves there. */
function findStartingFielder(team: TeamPlayers, position: FieldPosition, events: PlayEvent[]) {
  const fielders = new Set<Player | null>();
  for (const { player, line } of team.lines) {
    if (listPositions(line).includes(position)) fielders.add(player);
  }
  for (const { substitution } of events) {
    if (fielders.size > 1 && substitution?.position === position) {
      fielders.delete(substitution.incoming);
    }
  }
  return fielders.size === 1 ? ([...fielders][0] ?? null) : null;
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
