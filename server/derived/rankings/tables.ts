import type { Sport } from "@chalkline/core/games/sports";

export interface RankingsTables {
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

export type RankingRow = RankingsTables["rankings"];
