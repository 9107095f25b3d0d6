import type { Sport } from "@chalkline/core/games/sports";

import type { Schema } from "../../platform/database/schema";

declare module "../../platform/database/schema" {
  interface Schema {
    rankings: {
      sport: Sport;
      system: "poll" | "power";
      season: number;
      week: number;
      date: string;
      teamId: string;
      rank: number;
      prevRank: number | null;
      rating: number | null;
      pollName: string | null;
    };
  }
}

export type RankingRow = Schema["rankings"];
