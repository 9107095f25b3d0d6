import { formatRelativeDate } from "@chalkline/core/format/dates";
import type { Game } from "@chalkline/core/schemas/games";
import { findNearestDate, sortScoreboard } from "@chalkline/core/games/scoreboard";
import { searchTeams } from "@chalkline/core/search/teamSearch";
import { useState } from "react";

import { buildLink } from "@/app/screenLink";
import { FilteredList } from "@/components/admin/FilteredList";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { AdminGameCard } from "@/components/corrections/AdminGameCard";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { DateSheet } from "@/components/ui/DateSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { SportToggle } from "@/components/ui/SportToggle";
import { useToday } from "@/hooks/useClock";
import { useSport } from "@/hooks/useSport";
import { type GetTeam, useTeams } from "@/hooks/useTeams";
import { useGetOverriddenGamesQuery, useGetVoidedGamesQuery } from "@/slices/adminGames";
import { useGetGameDatesQuery, useGetScoreboardQuery } from "@/slices/games";

function findGames(games: Game[], searchText: string, getTeam: GetTeam): Game[] {
  const matchingGames = games.filter(
    ({ awayId, homeId }) => searchTeams([getTeam(awayId), getTeam(homeId)], searchText).length > 0,
  );
  return sortScoreboard(matchingGames, { followedTeamIds: new Set(), getTeam });
}

const EMPTY_STATES = {
  date: {
    icon: "calendar-outline",
    title: "No games found",
    message: "Try another date, team or sport.",
  },
  overridden: {
    icon: "lock-open-outline",
    accent: "violet",
    title: "Nothing is held",
    message: "A corrected game is listed here until you release it to the feeds.",
  },
  voided: {
    icon: "ban-outline",
    accent: "slate",
    title: "Nothing is voided",
    message: "A false or duplicate game that you void is kept here, so that you can restore it.",
  },
} as const;

function GamesContent() {
  const [sport, setSport] = useSport();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [filter, setFilter] = useState<keyof typeof EMPTY_STATES>("date");
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [searchText, setSearchText] = useState("");

  const gameDates = useGetGameDatesQuery(sport).currentData?.dates ?? [];
  const defaultDate = gameDates.includes(today) ? today : findNearestDate(gameDates, today);
  const date = chosenDate ?? defaultDate ?? today;
  const queries = {
    date: useGetScoreboardQuery({ sport, date }),
    overridden: useGetOverriddenGamesQuery(sport),
    voided: useGetVoidedGamesQuery(sport),
  };
  const query = queries[filter];
  const games = query.currentData?.games ?? [];
  const overriddenIds = new Set(queries.overridden.currentData?.games.map((game) => game.id));
  const { getTeam } = useTeams(sport);
  const calendarAction = { label: "Choose a date", onPress: () => setIsCalendarOpen(true) };

  function selectDate(selectedDate: string) {
    setChosenDate(selectedDate);
    setFilter("date");
  }

  function getBadge(game: Game) {
    if (filter === "voided") return "voided";
    return overriddenIds.has(game.id) ? "overridden" : undefined;
  }

  return (
    <Screen
      title="Games"
      query={query}
      isScrollable={false}
      headerRight={
        <IconButton
          icon="add"
          label="Add a game"
          link={buildLink("AdminNewGame", { sport, date })}
        />
      }
    >
      <FilteredList
        query={query}
        items={findGames(games, searchText, getTeam)}
        renderItem={(game) => <AdminGameCard game={game} badge={getBadge(game)} />}
        emptyState={
          <EmptyState
            {...EMPTY_STATES[games.length === 0 ? filter : "date"]}
            action={calendarAction}
          />
        }
      >
        <SportToggle value={sport} onChange={setSport} />
        <SearchField label="Filter by team" value={searchText} onChangeText={setSearchText} />
        <ChipRow>
          <Chip
            hasMenu
            icon="calendar-outline"
            label={formatRelativeDate(date, today)}
            isSelected={filter === "date"}
            onPress={calendarAction.onPress}
          />
          <Chip
            icon="lock-closed-outline"
            label={`Held (${overriddenIds.size})`}
            isSelected={filter === "overridden"}
            onPress={() => setFilter(filter === "overridden" ? "date" : "overridden")}
          />
          <Chip
            icon="ban-outline"
            label="Voided"
            isSelected={filter === "voided"}
            onPress={() => setFilter(filter === "voided" ? "date" : "voided")}
          />
        </ChipRow>
      </FilteredList>
      <DateSheet
        isOpen={isCalendarOpen}
        value={date}
        gameDates={gameDates}
        onSelect={selectDate}
        onClose={() => setIsCalendarOpen(false)}
      />
    </Screen>
  );
}

export const AdminGamesScreen = withAdminGate(GamesContent);
