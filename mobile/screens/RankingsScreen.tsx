import type { RankingSystem } from "@chalkline/core/schemas/rankings";
import { TabBar, TabView } from "react-native-tab-view";

import type { TabScreenProps } from "@/app/routes";
import { RankingScene } from "@/components/rankings/RankingScene";
import { Screen } from "@/components/ui/Screen";
import { SportToggle } from "@/components/ui/SportToggle";
import { SPACING } from "@/constants/layout";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useSport } from "@/hooks/useSport";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { useGetRankingsQuery } from "@/slices/rankings";

const ROUTES: { key: RankingSystem; title: string }[] = [
  { key: "poll", title: "Poll" },
  { key: "power", title: "Power Index" },
];

export function RankingsScreen({ navigation, route }: TabScreenProps<"Rankings">) {
  const styles = useStyles();
  const { colors } = useTheme();
  const prefersReducedMotion = useReducedMotion();
  const [sport, setSport] = useSport();
  const system = route.params?.system === "power" ? "power" : "poll";
  const queries = {
    poll: useGetRankingsQuery({ sport, system: "poll" }),
    power: useGetRankingsQuery({ sport, system: "power" }),
  };

  return (
    <Screen
      title="Rankings"
      isTab
      isScrollable={false}
      query={queries[system]}
      headerRight={<SportToggle value={sport} onChange={setSport} />}
    >
      <TabView
        navigationState={{ routes: ROUTES, index: ROUTES.findIndex(({ key }) => key === system) }}
        onIndexChange={(index) => navigation.setParams({ system: ROUTES[index]?.key })}
        animationEnabled={!prefersReducedMotion}
        commonOptions={{ labelStyle: styles.tabLabel }}
        renderTabBar={(props) => (
          <TabBar
            {...props}
            activeColor={colors.text}
            inactiveColor={colors.secondary}
            pressColor={colors.border}
            pressOpacity={0.6}
            indicatorStyle={styles.indicator}
            style={styles.tabBar}
          />
        )}
        renderScene={({ route: { key } }) => (
          <RankingScene
            sport={sport}
            system={key}
            query={queries[key]}
            isSelected={key === system}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabBar: {
    marginHorizontal: SPACING.gutter,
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
