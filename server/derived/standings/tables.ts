import type { HeadToHead } from "@chalkline/core/schemas/standings";
import type { StandingFigures } from "@chalkline/core/rankings/standings";

import type { SportSeason } from "../../catalog/seasons/seasons";

declare module "../../platform/database/schema" {
  interface Schema {
    standings: SportSeason & StandingFigures;
    headToHead: SportSeason & HeadToHead;
  }
}
