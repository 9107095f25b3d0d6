import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { CONFERENCES_VIEW, RpiFilters } from "@/components/rpi/RpiFilters";
import { RpiHelpButton } from "@/components/rpi/RpiHelpButton";
import { RpiTable } from "@/components/rpi/RpiTable";
import { SeasonPicker } from "@/components/stats/SeasonPicker";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { SportToggle } from "@/components/ui/SportToggle";
import { SPACING } from "@/constants/layout";
import { usePolling } from "@/hooks/usePolling";
import { useSeasonArgument } from "@/hooks/useSeasonArgument";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { useGetRpiQuery } from "@/slices/rpi";

export function RpiScreen({ navigation, route }: ScreenProps<"Rpi">) {
  const [preferredSport] = useSport();
  const { sport = preferredSport, season, view } = route.params ?? {};
  const defaultSeason = useTeams(sport).query.currentData?.season;
  const { conferences, seasons } = useTeams(sport, season);
  const query = useGetRpiQuery({ sport, season: useSeasonArgument(sport, season) });
  usePolling(query);

  const shownSeason = season ?? defaultSeason;
  const filter = {
    conference: conferences.find(({ id }) => id === view),
    isByConference: view === CONFERENCES_VIEW,
  };
  const selectView = (selected: string | undefined) =>
    navigation.setParams({ sport, view: selected });

  return (
    <Screen
      title="RPI"
      isScrollable={false}
      query={query}
      headerRight={<RpiHelpButton sport={sport} />}
    >
      <View style={styles.toolbar}>
        <View style={styles.scope}>
          <SportToggle
            value={sport}
            onChange={(selected) => navigation.setParams({ sport: selected })}
            style={styles.sportToggle}
          />
          {shownSeason !== undefined && (
            <SeasonPicker
              seasons={seasons}
              value={shownSeason}
              onSelect={(selected) => navigation.setParams({ sport, season: selected })}
            />
          )}
        </View>
        <RpiFilters {...filter} conferences={conferences} onSelectView={selectView} />
      </View>
      <QueryContent
        query={query}
        skeleton={
          <View style={styles.skeleton}>
            <SkeletonRows rowCount={7} />
          </View>
        }
      >
        {(list) => (
          <RpiTable
            key={`${sport} ${list.season} ${view}`}
            {...filter}
            sport={sport}
            list={list}
            onSelectConference={selectView}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: SPACING.tight,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.medium,
    paddingBottom: SPACING.tight,
  },
  scope: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  sportToggle: { flex: 1 },
  skeleton: { paddingHorizontal: SPACING.gutter },
});
