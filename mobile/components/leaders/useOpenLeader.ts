import { type LeaderStat, parseLeaderStat } from "@chalkline/core/leaders/leaderStats";
import type { Leader } from "@chalkline/core/schemas/leaders";
import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens a leader's page on the stats of `season`. */
export function useOpenLeader(season: number) {
  const navigation = useNavigation();
  return ({ playerId, teamId }: Leader, stat: LeaderStat) => {
    if (playerId === null) navigation.navigate("Team", { teamId, season, tab: "stats" });
    else navigation.navigate("Player", { playerId, season, tab: parseLeaderStat(stat).category });
  };
}
