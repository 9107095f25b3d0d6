import type { ColumnType, Generated, JSONColumnType } from "kysely";

import type { Sport } from "@chalkline/core/games/sports";
import type { CorrectionRecord } from "@chalkline/core/schemas/adminGames";
import type { GameCorrection } from "@chalkline/core/schemas/feed";

import type { TeamMapping } from "../../catalog/teams/events";
import type { TeamMappingSnapshot } from "./teamMappingSnapshot";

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
    teamMappings: TeamMapping & {
      sport: Sport;
      name: string;
      movedGameCount: number;
      snapshot: JSONColumnType<TeamMappingSnapshot>;
      mappedAt: string;
    };
    /** The unknown team names that an admin has confirmed to be outside Division I. */
    confirmedOpponents: { teamId: string };
  }
}
