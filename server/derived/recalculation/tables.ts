import type { Generated } from "kysely";

import type { SportSeason } from "../../catalog/seasons/seasons";

declare module "../../platform/database/schema" {
  interface Schema {
    /** `teamIds` are the teams whose players' season stats are out of date. */
    recalculationJobs: SportSeason & { id: Generated<number>; teamIds: string[]; dueAt: string };
  }
}
