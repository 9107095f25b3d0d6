import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { CONFERENCES_VIEW, RpiFilters } from "@/components/rpi/RpiFilters";
import { RpiHelpButton } from "@/components/rpi/RpiHelpButton";
import { RpiTable } from "@/components/rpi/RpiTable";
import { SportSeasonPicker } from "@/components/stats/SportSeasonPicker";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { SPACING } from "@/constants/layout";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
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
  useDerivedPolling(query);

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
        <SportSeasonPicker
          sport={sport}
          season={season ?? defaultSeason}
          seasons={seasons}
          onSportChange={(selected) => navigation.setParams({ sport: selected })}
          onSeasonChange={(selected) => navigation.setParams({ sport, season: selected })}
        />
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
  skeleton: { paddingHorizontal: SPACING.gutter },
});
