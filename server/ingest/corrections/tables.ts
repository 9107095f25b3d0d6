import type { ColumnType, Generated } from "kysely";

import type { CorrectionRecord } from "@chalkline/core/schemas/adminGames";
import type { GameCorrection } from "@chalkline/core/schemas/feed";

declare module "../../platform/database/schema" {
  interface Schema {
    correctionHistory: {
      id: Generated<number>;
      gameId: string;
      action: CorrectionRecord["action"];
      fields: ColumnType<GameCorrection | null, string | null, never>;
      userId: string | null;
      createdAt: string;
    };
    /** The unknown team names that an admin has confirmed to be outside Division I. */
    confirmedOpponents: { teamId: string };
  }
}
