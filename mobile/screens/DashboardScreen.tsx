import { memo, useMemo } from "react";
import { View } from "react-native";

import type { TabScreenProps } from "@/app/routes";
import { BracketCard } from "@/components/bracket/BracketCard";
import { NewsSection } from "@/components/news/NewsSection";
import { DateSelector } from "@/components/scores/DateSelector";
import { EmptyScoreboard } from "@/components/scores/EmptyScoreboard";
import { FilterChips } from "@/components/scores/FilterChips";
import { GameList } from "@/components/scores/GameList";
import { HERO_HEIGHT, ScoresHero, StatusBarBackground } from "@/components/scores/ScoresHero";
import { useScoreboardDate } from "@/components/scores/useScoreboardDate";
import { useScoreboardFilter } from "@/components/scores/useScoreboardFilter";
import { FoldingHeader, useHeaderFold } from "@/components/ui/FoldingHeader";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { SportToggle } from "@/components/ui/SportToggle";
import { CONTENT_WIDTHS, SPACING } from "@/constants/layout";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { usePreloadScreens } from "@/hooks/usePreloadScreens";
import { useScoreboard } from "@/hooks/useScoreboard";
import { useSport } from "@/hooks/useSport";
import { createThemedStyles } from "@/hooks/useTheme";

const TOGGLE_ROW_HEIGHT = 58;

/** One element for every render, so that React skips the articles when the games change. */
const newsSection = <NewsSection />;

const ScoresSportToggle = memo(function ScoresSportToggle() {
  const styles = useStyles();
  const style = useIsWideLayout() ? styles.wideToggle : styles.toggle;
  const [sport, selectSport] = useSport();
  return <SportToggle value={sport} onChange={selectSport} style={style} />;
});

export function DashboardScreen(screenProps: TabScreenProps<"Scores">) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const [sport] = useSport();
  const { date, today, selectDate } = useScoreboardDate(screenProps);
  const [filter, selectFilter] = useScoreboardFilter(sport, date);
  const scoreboard = useScoreboard(sport, date, filter);
  const headerFold = useHeaderFold(HERO_HEIGHT + (isWideLayout ? 0 : TOGGLE_ROW_HEIGHT));
  const bracketCard = useMemo(() => <BracketCard sport={sport} date={date} />, [sport, date]);
  usePreloadScreens(!scoreboard.isLoading);

  return (
    <View style={styles.screen}>
      <StatusBarBackground />
      <FoldingHeader
        fold={headerFold}
        foldingContent={
          <>
            <ScoresHero />
            {!isWideLayout && <ScoresSportToggle />}
          </>
        }
      >
        <View style={styles.controls}>
          <View style={styles.dateRow}>
            {isWideLayout && <ScoresSportToggle />}
            <DateSelector sport={sport} date={date} today={today} onSelect={selectDate} />
          </View>
          <FilterChips
            filter={filter}
            conferences={scoreboard.directory.conferences}
            hasCloseGames={scoreboard.hasCloseGames}
            onSelect={selectFilter}
          />
        </View>
        <OfflineBanner query={scoreboard.query} />
      </FoldingHeader>
      <GameList
        scoreboard={scoreboard}
        headerFold={headerFold}
        header={bracketCard}
        emptyState={
          <EmptyScoreboard
            scoreboard={scoreboard}
            sport={sport}
            date={date}
            onSelectDate={selectDate}
            onSelectFilter={selectFilter}
          />
        }
        footer={newsSection}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.page },
  controls: {
    width: "100%",
    maxWidth: CONTENT_WIDTHS.wide,
    alignSelf: "center",
    gap: 2,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: 2,
  },
  dateRow: { flexDirection: "row", alignItems: "center", gap: SPACING.section },
  toggle: { marginTop: SPACING.medium, marginHorizontal: SPACING.gutter },
  wideToggle: { width: 260 },
}));
