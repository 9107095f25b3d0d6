import type { Sport } from "@chalkline/core/games/sports";
import type { RankingSystem } from "@chalkline/core/schemas/rankings";
import { View } from "react-native";
import { TabBar, TabView } from "react-native-tab-view";

import type { TabScreenProps } from "@/app/routes";
import { RankingScene } from "@/components/rankings/RankingScene";
import { SeasonPicker } from "@/components/stats/SeasonPicker";
import { Screen } from "@/components/ui/Screen";
import { SportToggle } from "@/components/ui/SportToggle";
import { SPACING } from "@/constants/layout";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { useGetRankingsQuery } from "@/slices/rankings";

const ROUTES: { key: RankingSystem; title: string }[] = [
  { key: "poll", title: "Poll" },
  { key: "power", title: "Power Index" },
];

/** Selecting the default season reuses its response, which is the one that is cached for offline use. */
function useRankingList(sport: Sport, system: RankingSystem, selectedSeason: number | undefined) {
  const defaultSeason = useGetRankingsQuery({ sport, system }).currentData?.season;
  const season = selectedSeason === defaultSeason ? undefined : selectedSeason;
  return { query: useGetRankingsQuery({ sport, system, season }), defaultSeason };
}

export function RankingsScreen({ navigation, route }: TabScreenProps<"Rankings">) {
  const styles = useStyles();
  const { colors } = useTheme();
  const prefersReducedMotion = useReducedMotion();
  const [sport, setSport] = useSport();
  const system = route.params?.system === "power" ? "power" : "poll";
  const selectedSeason = route.params?.season;
  const lists = {
    poll: useRankingList(sport, "poll", selectedSeason),
    power: useRankingList(sport, "power", selectedSeason),
  };
  const { query, defaultSeason } = lists[system];
  const { seasons } = useTeams(sport);

  return (
    <Screen
      title="Rankings"
      isTab
      isScrollable={false}
      query={query}
      headerRight={<SportToggle value={sport} onChange={setSport} />}
    >
      <TabView
        navigationState={{ routes: ROUTES, index: ROUTES.findIndex(({ key }) => key === system) }}
        onIndexChange={(index) => navigation.setParams({ system: ROUTES[index]?.key })}
        animationEnabled={!prefersReducedMotion}
        commonOptions={{ labelStyle: styles.tabLabel }}
        renderTabBar={(props) => (
          <View style={styles.tabRow}>
            <TabBar
              {...props}
              activeColor={colors.text}
              inactiveColor={colors.secondary}
              pressColor={colors.border}
              pressOpacity={0.6}
              indicatorStyle={styles.indicator}
              tabStyle={styles.tab}
              style={styles.tabBar}
            />
            {defaultSeason !== undefined && (
              <SeasonPicker
                seasons={[defaultSeason, ...seasons]}
                value={selectedSeason ?? defaultSeason}
                onSelect={(season) => navigation.setParams({ season })}
              />
            )}
          </View>
        )}
        renderScene={({ route: { key } }) => (
          <RankingScene
            sport={sport}
            system={key}
            query={lists[key].query}
            isSelected={key === system}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    marginHorizontal: SPACING.gutter,
  },
  tab: { paddingHorizontal: 0 },
  tabBar: {
    flex: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
    // The library sets a shadow in each platform's own way.
    elevation: 0,
    shadowOpacity: 0,
    boxShadow: "none",
  },
  tabLabel: { fontSize: 15, fontWeight: "800" },
  indicator: { height: 3, borderRadius: 2, backgroundColor: colors.primary },
}));
