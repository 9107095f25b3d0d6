import type { Tournament } from "@chalkline/core/schemas/tournament";
import { findCurrentStage, listSites } from "@chalkline/core/tournaments/progress";
import { useState } from "react";
import { View } from "react-native";

import type { ScreenProps } from "@/app/routes";
import { BracketSkeleton } from "@/components/bracket/BracketSkeleton";
import { STAGE_OPTIONS } from "@/components/bracket/labels";
import { PendingRound } from "@/components/bracket/PendingRound";
import { RoundOverview } from "@/components/bracket/RoundOverview";
import { BracketViewButton, SiteBracket } from "@/components/bracket/SiteBracket";
import { SportSeasonPicker } from "@/components/stats/SportSeasonPicker";
import { QueryContent } from "@/components/ui/QueryContent";
import { RefreshableScroll } from "@/components/ui/RefreshableScroll";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { CONTENT_WIDTHS, SPACING } from "@/constants/layout";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";
import { useTournament } from "@/hooks/useTournament";

export function BracketScreen({ navigation, route }: ScreenProps<"Bracket">) {
  const styles = useStyles();
  const [preferredSport] = useSport();
  const [isList, setIsList] = useState(false);
  const { sport = preferredSport, season, round } = route.params ?? {};
  const query = useTournament({ sport, season });
  const { getTeam } = useTeams(sport, season);

  const stage = round ?? (query.currentData && findCurrentStage(query.currentData)) ?? "regional";
  const worldSeries = stage === "world_series" ? query.currentData?.worldSeries : null;
  const selectSeason = (selected: number) =>
    navigation.setParams({ sport, season: selected, round: undefined });

  function renderRound(tournament: Tournament) {
    if (worldSeries)
      return (
        <SiteBracket sport={sport} season={tournament.season} site={worldSeries} isList={isList} />
      );

    const roundProps = { tournament, getTeam };
    const isKnown = [...listSites(tournament), ...tournament.unassignedGames].some(
      (item) => item.stage === stage,
    );
    return (
      <RefreshableScroll
        key={stage}
        onRefresh={query.refetch}
        contentContainerStyle={styles.content}
      >
        {isKnown && stage !== "world_series" ? (
          <RoundOverview {...roundProps} stage={stage} />
        ) : (
          <PendingRound {...roundProps} sport={sport} stage={stage} onSelectSeason={selectSeason} />
        )}
      </RefreshableScroll>
    );
  }

  return (
    <Screen
      title="Tournament"
      width="full"
      isScrollable={false}
      query={query}
      headerRight={worldSeries && <BracketViewButton isList={isList} onChange={setIsList} />}
    >
      <View style={styles.toolbar}>
        <View style={styles.control}>
          <SportSeasonPicker
            sport={sport}
            season={season ?? query.currentData?.season}
            seasons={query.data?.seasons ?? []}
            onSportChange={(selected) =>
              navigation.setParams({ sport: selected, round: undefined })
            }
            onSeasonChange={selectSeason}
          />
        </View>
        <Segments
          label="Round"
          options={STAGE_OPTIONS}
          value={stage}
          onChange={(selected) => navigation.setParams({ round: selected })}
          style={styles.control}
        />
      </View>
      <QueryContent query={query} skeleton={<BracketSkeleton />}>
        {renderRound}
      </QueryContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.section,
    rowGap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  control: { flexGrow: 1, flexBasis: 280, maxWidth: CONTENT_WIDTHS.narrow },
  content: {
    width: "100%",
    maxWidth: CONTENT_WIDTHS.wide,
    alignSelf: "center",
    gap: SPACING.medium,
    padding: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.section,
  },
}));
