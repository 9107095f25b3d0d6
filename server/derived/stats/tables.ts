import type { LeaderStat } from "@chalkline/core/leaders/leaderStats";
import type { TeamCoverage } from "@chalkline/core/schemas/coverage";
import type { SeasonLines, SeasonStats } from "@chalkline/core/schemas/players";

import type { SportSeason } from "../../catalog/seasons/seasons";

type TeamStat = SportSeason & { teamId: string; stat: LeaderStat };

declare module "../../platform/database/schema" {
  interface Schema {
    seasonStats: SeasonStats;
    teamStats: SportSeason & SeasonLines & { teamId: string; coverage: TeamCoverage };
    /** An ordered index of the ranked figures in `seasonStats`. Values are from `getSortValue`. */
    leaderValues: TeamStat & { playerId: string; sortValue: number };
    /** A team's sort values in ascending order, in which a rank takes one binary search. */
    statDistributions: TeamStat & { rankedValues: number[]; qualifiedValues: number[] };
  }
}
