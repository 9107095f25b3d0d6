import type { BracketOpener } from "@chalkline/core/schemas/bracket";
import type { StatedSite } from "@chalkline/core/schemas/tournament";

import type { SportSeason } from "../../catalog/seasons/seasons";

declare module "../../platform/database/schema" {
  interface Schema {
    bracketOpeners: SportSeason & BracketOpener & { slot: number };
    tournamentSites: SportSeason & StatedSite;
  }
}
