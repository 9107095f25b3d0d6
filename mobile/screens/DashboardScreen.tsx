import { isCalendarDate } from "@chalkline/core/format/dates";
import { useCallback } from "react";
import { View } from "react-native";

import type { TabScreenProps } from "@/app/routes";
import { BracketCard } from "@/components/bracket/BracketCard";
import { NewsSection } from "@/components/news/NewsSection";
import { DateSelector } from "@/components/scores/DateSelector";
import { EmptyScoreboard } from "@/components/scores/EmptyScoreboard";
import { FilterChips } from "@/components/scores/FilterChips";
import { GameList } from "@/components/scores/GameList";
import { ScoresHero } from "@/components/scores/ScoresHero";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { SportToggle } from "@/components/ui/SportToggle";
import { RADII, SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { usePreloadScreens } from "@/hooks/usePreloadScreens";
import { useScoreboard } from "@/hooks/useScoreboard";
import { useSport } from "@/hooks/useSport";
import { useAppSelector } from "@/hooks/useStore";
import { createThemedStyles } from "@/hooks/useTheme";
import { selectScoreboardFilter } from "@/slices/preferences";

export function DashboardScreen({ navigation, route }: TabScreenProps<"Scores">) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const [sport, selectSport] = useSport();
  const filter = useAppSelector(selectScoreboardFilter);
  const today = useToday();
  const requestedDate = route.params?.date;
  const date = requestedDate && isCalendarDate(requestedDate) ? requestedDate : today;
  const scoreboard = useScoreboard(sport, date, filter);
  usePreloadScreens(!scoreboard.isLoading);

  // Today is stored as no date, so that the screen moves on at midnight.
  const selectDate = useCallback(
    (nextDate: string) => navigation.setParams({ date: nextDate === today ? undefined : nextDate }),
    [navigation, today],
  );

  return (
    <View style={styles.screen}>
      <ScoresHero />
      <OfflineBanner query={scoreboard.query} style={styles.banner} />
      <GameList
        scoreboard={scoreboard}
        header={
          <>
            <View style={isWideLayout ? styles.wideControls : styles.controls}>
              <SportToggle
                value={sport}
                onChange={selectSport}
                style={isWideLayout && styles.wideToggle}
              />
              <DateSelector sport={sport} date={date} today={today} onSelect={selectDate} />
            </View>
            <FilterChips filter={filter} conferences={scoreboard.conferences} />
            <BracketCard sport={sport} date={date} />
          </>
        }
        footer={
          <>
            {scoreboard.games.length === 0 && (
              <EmptyScoreboard
                scoreboard={scoreboard}
                filter={filter}
                sport={sport}
                date={date}
                onSelectDate={selectDate}
              />
            )}
            <NewsSection />
          </>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  // Reaches up behind the hero's rounded corners.
  banner: { marginTop: -RADII.sheet, paddingTop: RADII.sheet + 6 },
  controls: { gap: SPACING.gap },
  wideControls: { flexDirection: "row", alignItems: "center", gap: SPACING.section },
  wideToggle: { width: 260 },
}));
