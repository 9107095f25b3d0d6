import type { SeasonStats } from "@chalkline/core/schemas/players";

declare module "../../platform/database/schema" {
  interface Schema {
    seasonStats: SeasonStats;
  }
}
