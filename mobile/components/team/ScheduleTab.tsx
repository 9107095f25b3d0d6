import { findDoubleheaderIds } from "@chalkline/core/games/scoreboard";
import { groupBySeries, type SeriesGroup } from "@chalkline/core/games/seriesGroups";
import type { TeamDetail } from "@chalkline/core/schemas/teams";
import { findOpeningIndex } from "@chalkline/core/teams/teamSchedule";
import dayjs from "dayjs";
import { useState } from "react";

import { RowCard } from "@/components/stats/RowCard";
import { Section } from "@/components/stats/Section";
import { GameRow } from "@/components/team/GameRow";
import { SeriesRow } from "@/components/team/SeriesRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useToday } from "@/hooks/useClock";
import { useLatestGames } from "@/hooks/useLatestGame";
import { useTeams } from "@/hooks/useTeams";
import { groupInOrder } from "@/utils/groupInOrder";

/** Fewer earlier games take about as much room as the button that would show them. */
const MIN_COLLAPSED_GAME_COUNT = 4;

export function ScheduleTab({ detail: { team, season, schedule } }: { detail: TeamDetail }) {
  const today = useToday();
  const games = useLatestGames(schedule);
  const { getTeam } = useTeams(team.sport, season);
  const [isExpanded, setIsExpanded] = useState(false);
  if (games.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="No games scheduled"
        message={`${team.short} has no games on the ${season} schedule. Follow the team to catch the next one.`}
      />
    );
  }

  const groups = groupBySeries(games);
  const openingIndex = findOpeningIndex(groups, today);
  const earlierGameCount = groups.slice(0, openingIndex).flat().length;
  const isCollapsed = !isExpanded && earlierGameCount >= MIN_COLLAPSED_GAME_COUNT;
  const months = groupInOrder(isCollapsed ? groups.slice(openingIndex) : groups, ([{ date }]) =>
    dayjs(date).format("MMMM"),
  );
  const doubleheaderIds = findDoubleheaderIds(games);

  function renderGroup(group: SeriesGroup) {
    const [game] = group;
    const props = { teamId: team.id, getTeam };
    return group.length > 1 ? (
      <SeriesRow key={game.id} {...props} games={group} />
    ) : (
      <GameRow key={game.id} {...props} game={game} isDoubleheader={doubleheaderIds.has(game.id)} />
    );
  }

  return (
    <>
      {isCollapsed && (
        <Button
          label={`Show ${earlierGameCount} earlier games`}
          variant="secondary"
          icon="chevron-up"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {months.map(([month, monthGroups]) => (
        <Section key={month} title={month}>
          <RowCard>{monthGroups.map(renderGroup)}</RowCard>
        </Section>
      ))}
    </>
  );
}
