import { formatRelativeDate } from "@chalkline/core/format/dates";
import type { Game } from "@chalkline/core/schemas/games";
import { findNearestDate, sortScoreboard } from "@chalkline/core/games/scoreboard";
import { buildSearchKey } from "@chalkline/core/search/searchKey";
import { searchTeams } from "@chalkline/core/search/teamSearch";
import { useState } from "react";

import { FilteredList } from "@/components/admin/FilteredList";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { AdminGameCard } from "@/components/corrections/AdminGameCard";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { DateSheet } from "@/components/ui/DateSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { SportToggle } from "@/components/ui/SportToggle";
import { useToday } from "@/hooks/useClock";
import { useSport } from "@/hooks/useSport";
import { type GetTeam, useTeams } from "@/hooks/useTeams";
import { useGetHeldGamesQuery } from "@/slices/corrections";
import { useGetGameDatesQuery, useGetScoreboardQuery } from "@/slices/games";

function findGames(games: Game[], searchText: string, getTeam: GetTeam): Game[] {
  const queryKey = buildSearchKey(searchText);
  const matchingGames = games.filter(({ awayId, homeId }) => {
    const teams = [awayId, homeId].map((teamId) => ({ ...getTeam(teamId), aliases: [] }));
    return searchTeams(teams, queryKey).length > 0;
  });
  return sortScoreboard(matchingGames, { followedTeamIds: new Set(), getTeam });
}

function GamesContent() {
  const [sport, setSport] = useSport();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [showsHeldGames, setShowsHeldGames] = useState(false);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const [searchText, setSearchText] = useState("");

  const gameDates = useGetGameDatesQuery(sport).currentData?.dates ?? [];
  const defaultDate = gameDates.includes(today) ? today : findNearestDate(gameDates, today);
  const date = chosenDate ?? defaultDate ?? today;
  const scoreboardQuery = useGetScoreboardQuery({ sport, date });
  const heldQuery = useGetHeldGamesQuery(sport);
  const query = showsHeldGames ? heldQuery : scoreboardQuery;
  const heldIds = new Set(heldQuery.currentData?.games.map((game) => game.id));
  const { getTeam } = useTeams(sport);
  const calendarAction = { label: "Choose a date", onPress: () => setIsCalendarOpen(true) };

  function selectDate(selectedDate: string) {
    setChosenDate(selectedDate);
    setShowsHeldGames(false);
  }

  return (
    <Screen title="Games" query={query} isScrollable={false}>
      <FilteredList
        query={query}
        items={findGames(query.currentData?.games ?? [], searchText, getTeam)}
        renderItem={(game) => <AdminGameCard game={game} isHeld={heldIds.has(game.id)} />}
        emptyState={
          showsHeldGames && heldIds.size === 0 ? (
            <EmptyState
              icon="lock-open-outline"
              accent="violet"
              title="Nothing is held"
              message="A corrected game is listed here until you release it to the feeds."
              action={calendarAction}
            />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title="No games found"
              message="Try another date, team or sport."
              action={calendarAction}
            />
          )
        }
      >
        <SportToggle value={sport} onChange={setSport} />
        <SearchField label="Filter by team" value={searchText} onChangeText={setSearchText} />
        <ChipRow>
          <Chip
            hasMenu
            icon="calendar-outline"
            label={formatRelativeDate(date, today)}
            isSelected={!showsHeldGames}
            onPress={calendarAction.onPress}
          />
          <Chip
            icon="lock-closed-outline"
            label={`Held (${heldIds.size})`}
            isSelected={showsHeldGames}
            onPress={() => setShowsHeldGames(!showsHeldGames)}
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
