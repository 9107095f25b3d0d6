import type { JSONColumnType } from "kysely";

import type { RpiSeason } from "@chalkline/core/rankings/rpiSeason";

import type { SportSeason } from "../../catalog/seasons/seasons";

declare module "../../platform/database/schema" {
  interface Schema {
    rpiSeasons: SportSeason & { results: JSONColumnType<RpiSeason> };
  }
}
