import type { ColumnType, Generated } from "kysely";

import type { PlayerMerge } from "@chalkline/core/schemas/corrections";
import type { GameCorrection } from "@chalkline/core/schemas/feed";

export interface CorrectionsTables {
  correctionHistory: {
    id: Generated<number>;
    gameId: string;
    /** `null` for a release. */
    fields: ColumnType<GameCorrection | null, string | null, never>;
    userId: string | null;
    createdAt: string;
  };
  /** The player that each id deleted by a merge now leads to. */
  mergedPlayers: PlayerMerge;
  /** The unknown team names that an admin has confirmed to be outside Division I. */
  confirmedOpponents: { teamId: string };
}
