import type { Bracket } from "@chalkline/core/schemas/bracket";
import { useState } from "react";
import { View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { BracketList } from "@/components/bracket/BracketList";
import { BracketToolbar } from "@/components/bracket/BracketToolbar";
import { BracketTree } from "@/components/bracket/BracketTree";
import { SERIES_NAMES } from "@/components/bracket/labels";
import { NODE_HEIGHT, NODE_WIDTH } from "@/components/bracket/layout";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { RADII, SPACING } from "@/constants/layout";
import { useBracket } from "@/hooks/useBracket";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

export function BracketScreen({ navigation, route }: ScreenProps<"Bracket">) {
  const styles = useStyles();
  const [preferredSport] = useSport();
  const [isList, setIsList] = useState(false);
  const { sport = preferredSport, season } = route.params ?? {};
  const query = useBracket({ sport, season });
  const { getTeam } = useTeams(sport);

  const selectSeason = (selected: number) => navigation.setParams({ sport, season: selected });
  const openGame = (gameId: string) => navigation.navigate("Game", { gameId, tab: "box" });

  function renderBracket(bracket: Bracket) {
    if (bracket.nodes.length > 0) {
      const BracketView = isList ? BracketList : BracketTree;
      return (
        <BracketView
          key={`${sport}-${bracket.season}`}
          sport={sport}
          bracket={bracket}
          getTeam={getTeam}
          onOpenGame={openGame}
        />
      );
    }
    const [lastSeason] = bracket.seasons;
    return (
      <EmptyState
        icon="trophy-outline"
        accent="amber"
        title="The field isn’t set yet"
        message={`The bracket appears once eight teams reach the ${bracket.season} ${SERIES_NAMES[sport]}.`}
        action={
          lastSeason
            ? { label: `See the ${lastSeason} bracket`, onPress: () => selectSeason(lastSeason) }
            : undefined
        }
      />
    );
  }

  const skeleton = (
    <Skeleton>
      <View style={styles.skeleton}>
        {[1, 2, 3].map((key) => (
          <SkeletonBlock key={key} width={NODE_WIDTH} height={NODE_HEIGHT} radius={RADII.card} />
        ))}
      </View>
    </Skeleton>
  );

  return (
    <Screen
      title="Bracket"
      width="full"
      isScrollable={false}
      query={query}
      headerRight={
        <IconButton
          icon={isList ? "git-network-outline" : "list"}
          label={isList ? "Show as a tree" : "Show as a list"}
          onPress={() => setIsList(!isList)}
        />
      }
    >
      <View style={styles.toolbar}>
        <BracketToolbar
          sport={sport}
          season={season ?? query.currentData?.season}
          seasons={query.data?.seasons ?? []}
          onSportChange={(selected) => navigation.setParams({ sport: selected })}
          onSeasonChange={selectSeason}
        />
      </View>
      <QueryContent query={query} skeleton={skeleton}>
        {renderBracket}
      </QueryContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  skeleton: { alignItems: "center", gap: SPACING.section, padding: SPACING.section },
}));
