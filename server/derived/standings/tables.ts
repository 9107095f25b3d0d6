import type { Generated } from "kysely";

import type { SeasonStats } from "@chalkline/core/schemas/players";
import type { HeadToHead } from "@chalkline/core/schemas/standings";
import type { StandingFigures } from "@chalkline/core/rankings/standings";

import type { SportSeason } from "../../catalog/seasons/seasons";

export interface StandingsTables {
  standings: SportSeason & StandingFigures;
  headToHead: SportSeason & HeadToHead;
  seasonStats: SeasonStats;
  /** `teamIds` are the teams whose players' season stats are out of date. */
  recalculationJobs: SportSeason & { id: Generated<number>; teamIds: string[]; dueAt: string };
}
