import { hasOppositeSides, swapTeams } from "@chalkline/core/games/updates/swapSides";
import type { GameSource, SourceKind } from "@chalkline/core/games/updates/trackedGame";

import type { GameRow } from "./tables";

export type { GameSource, SourceKind };

export interface GameChange {
  /** `null` when the update created the game. */
  previous: GameRow | null;
  current: GameRow;
  sourceKind: SourceKind;
  boxChanged: boolean;
  playsChanged: boolean;
}

export function hasChangedField(
  { previous, current }: GameChange,
  fields: readonly (keyof GameRow)[],
): boolean {
  return fields.some((field) => previous?.[field] !== current[field]);
}

/** Returns `change` with each team on the same side in `previous` as in `current`. */
export function alignSides(change: GameChange): GameChange {
  const { previous, current } = change;
  return previous && hasOppositeSides(previous, current)
    ? { ...change, previous: swapTeams(previous) }
    : change;
}
