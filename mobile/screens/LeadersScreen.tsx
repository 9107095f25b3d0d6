import type { Sport } from "@chalkline/core/games/sports";
import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { buildLink } from "@/app/screenLink";
import { LeaderFrame } from "@/components/leaders/LeaderFrame";
import { LeaderGrid } from "@/components/leaders/LeaderGrid";
import { useLeaderScope } from "@/components/leaders/useLeaderScope";
import { CATEGORY_OPTIONS } from "@/components/stats/categories";
import { QueryContent } from "@/components/ui/QueryContent";
import { Segments } from "@/components/ui/Segments";
import { SportToggle } from "@/components/ui/SportToggle";
import { CONTENT_WIDTHS, SPACING } from "@/constants/layout";
import { useSport } from "@/hooks/useSport";
import { useGetLeaderSummaryQuery } from "@/slices/leaders";

const LEADER_CATEGORY_OPTIONS = CATEGORY_OPTIONS.filter(({ value }) => value !== "fielding");

export function LeadersScreen({ navigation, route: { params } }: ScreenProps<"Leaders">) {
  const [, setPreferredSport] = useSport();
  const scope = useLeaderScope(params);
  const query = useGetLeaderSummaryQuery(scope);
  const category = params?.tab === "pitching" ? "pitching" : "batting";

  function selectSport(sport: Sport) {
    setPreferredSport(sport);
    navigation.setParams({ sport, conferenceId: undefined });
  }

  const controls = (
    <View style={styles.controls}>
      <SportToggle value={scope.sport} onChange={selectSport} style={styles.control} />
      <Segments
        label="Statistics"
        options={LEADER_CATEGORY_OPTIONS}
        value={category}
        onChange={(tab) => navigation.setParams({ tab })}
        style={styles.control}
      />
    </View>
  );
  return (
    <LeaderFrame
      title="Leaders"
      width="wide"
      scope={scope}
      query={query}
      controls={controls}
      onChange={(filters) => navigation.setParams(filters)}
    >
      <QueryContent query={query}>
        {(summary) => (
          <LeaderGrid
            summary={summary}
            scope={scope}
            category={category}
            getTableLink={(stat) => buildLink("LeaderTable", { ...scope, stat })}
          />
        )}
      </QueryContent>
    </LeaderFrame>
  );
}

const styles = StyleSheet.create({
  controls: {
    maxWidth: CONTENT_WIDTHS.narrow,
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.gap,
  },
  control: { flexGrow: 1 },
});
