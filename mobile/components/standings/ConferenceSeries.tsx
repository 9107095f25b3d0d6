import { groupBySeries, type SeriesGroup } from "@chalkline/core/games/seriesGroups";
import type { Sport } from "@chalkline/core/games/sports";
import type { ConferenceTable } from "@chalkline/core/rankings/conferenceTables";
import { getSeriesWeekStart } from "@chalkline/core/rankings/weeks";
import { StyleSheet, View } from "react-native";

import { Section } from "@/components/stats/Section";
import { SeriesRow } from "@/components/team/SeriesRow";
import { Card } from "@/components/ui/Card";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { useLatestGames } from "@/hooks/useLatestGame";
import { usePolling } from "@/hooks/usePolling";
import type { GetTeam } from "@/hooks/useTeams";
import { useGetConferenceWeekQuery } from "@/slices/standings";

function getTitle(weekStart: string, currentWeekStart: string): string {
  if (weekStart === currentWeekStart) return "This week’s series";
  return weekStart > currentWeekStart ? "Next series" : "Latest series";
}

interface ConferenceSeriesProps {
  sport: Sport;
  season: number;
  table: ConferenceTable;
  getTeam: GetTeam;
}

/** The series of a conference's week, each from the side of its team that is higher in `table`. */
export function ConferenceSeries({ sport, season, table, getTeam }: ConferenceSeriesProps) {
  const date = getSeriesWeekStart(useToday());
  const isWideLayout = useIsWideLayout();
  const query = useGetConferenceWeekQuery({ sport, season, conferenceId: table.id, date });
  const games = useLatestGames(query.currentData?.games ?? []);
  usePolling(query, games);
  if (!query.currentData || games.length === 0) return null;

  const findTableIndex = ([{ homeId, awayId }]: SeriesGroup) =>
    table.standings.findIndex(({ teamId }) => teamId === homeId || teamId === awayId);
  const groups = groupBySeries(games).sort(
    (first, second) =>
      Number(!first[0].series) - Number(!second[0].series) ||
      findTableIndex(first) - findTableIndex(second),
  );

  return (
    <Section title={getTitle(query.currentData.weekStart, date)}>
      <View style={styles.grid}>
        {groups.map((group) => (
          <View key={group[0].id} style={[styles.cell, isWideLayout && styles.halfCell]}>
            <Card isFlush>
              <SeriesRow
                games={group}
                teamId={table.standings[findTableIndex(group)]?.teamId ?? group[0].homeId}
                getTeam={getTeam}
                namesBothTeams
              />
            </Card>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.tight },
  cell: { width: "100%", padding: SPACING.tight },
  halfCell: { width: "50%" },
});
