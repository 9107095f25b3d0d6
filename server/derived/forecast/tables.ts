import type { Strength } from "@chalkline/core/forecast/strength";

import type { SportSeason } from "../../catalog/seasons/seasons";

declare module "../../platform/database/schema" {
  interface Schema {
    /** Every team's strength after the latest final of each season that has games. */
    teamStrengths: SportSeason & Strength & { teamId: string };
  }
}
