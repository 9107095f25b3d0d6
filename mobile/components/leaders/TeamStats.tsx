import { getTeamSport } from "@chalkline/core/games/sports";
import type { StatCategory } from "@chalkline/core/stats/playerRole";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { TeamStatsTable } from "@/components/leaders/TeamStatsTable";
import { CATEGORY_OPTIONS } from "@/components/stats/categories";
import { QueryContent } from "@/components/ui/QueryContent";
import { Segments } from "@/components/ui/Segments";
import { SPACING } from "@/constants/layout";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useGetTeamStatsQuery } from "@/slices/leaders";

/** A team's sortable batting, pitching and fielding tables, with totals. */
export function TeamStats({ teamId, season }: { teamId: string; season: number }) {
  const query = useGetTeamStatsQuery({ teamId, season });
  const [category, setCategory] = useState<StatCategory>("batting");
  useDerivedPolling(query);
  return (
    <View style={styles.column}>
      <Segments
        label="Statistics"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={setCategory}
      />
      <QueryContent query={query}>
        {(stats) => (
          <TeamStatsTable
            key={category}
            stats={stats}
            sport={getTeamSport(teamId)}
            category={category}
          />
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.medium } });
