import type { GameSource, SourceKind } from "@chalkline/core/games/updates/trackedGame";

import type { WriteTransaction } from "../../platform/database/transaction";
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

/** Runs inside the transaction that stores `changes`, so that its writes commit with them. */
export type GameChangeHandler = (
  transaction: WriteTransaction,
  changes: GameChange[],
) => Promise<void>;

export function hasChangedField(
  { previous, current }: GameChange,
  fields: readonly (keyof GameRow)[],
): boolean {
  return fields.some((field) => previous?.[field] !== current[field]);
}
