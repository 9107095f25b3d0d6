import { formatRelativeDate } from "@chalkline/core/format/dates";
import { findNearestDate, type ScoreboardFilter } from "@chalkline/core/games/scoreboard";
import type { Sport } from "@chalkline/core/games/sports";
import { useNavigation } from "@react-navigation/native";

import { ScoreboardSkeleton } from "@/components/scores/ScoreboardSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { useToday } from "@/hooks/useClock";
import { useFollowedIds } from "@/hooks/useFollowedIds";
import type { ScoreboardState } from "@/hooks/useScoreboard";
import { useAppDispatch } from "@/hooks/useStore";
import { useGetGameDatesQuery } from "@/slices/games";
import { scoreboardFilterSelected } from "@/slices/preferences";

const FILTER_TITLES = {
  following: "No games for your teams",
  top25: "No Top 25 games",
  conference: "No games in this conference",
};

interface EmptyDayProps {
  sport: Sport;
  date: string;
  onSelectDate: (date: string) => void;
}

function EmptyDay({ sport, date, onSelectDate }: EmptyDayProps) {
  const today = useToday();
  const nearestDate = findNearestDate(useGetGameDatesQuery(sport).currentData?.dates ?? [], date);
  return (
    <EmptyState
      icon="baseball-outline"
      title="No games scheduled"
      message={`There’s no Division I ${sport} ${date === today ? "today" : "that day"}.`}
      action={
        nearestDate === null
          ? undefined
          : {
              label: `Nearest games: ${formatRelativeDate(nearestDate, today)}`,
              onPress: () => onSelectDate(nearestDate),
            }
      }
    />
  );
}

interface EmptyScoreboardProps extends EmptyDayProps {
  scoreboard: ScoreboardState;
  filter: ScoreboardFilter;
}

/** Explains why the list has no cards: loading, a failed load, an empty day, or the filter. */
export function EmptyScoreboard({ scoreboard, filter, ...dayProps }: EmptyScoreboardProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const followedTeamIds = useFollowedIds("team");
  const { isLoading, loadError, allGames, refetch } = scoreboard;

  if (filter.type === "following" && followedTeamIds.size === 0) {
    return (
      <EmptyState
        icon="star-outline"
        accent="amber"
        title="Follow your teams"
        message="Star a team, and its games show up here."
        action={{ label: "Choose teams", onPress: () => navigation.navigate("TeamPicker") }}
      />
    );
  }
  if (isLoading) return <ScoreboardSkeleton />;
  if (loadError) return <ErrorState error={loadError} onRetry={() => void refetch()} />;
  if (filter.type === "all" || allGames.length === 0) return <EmptyDay {...dayProps} />;
  return (
    <EmptyState
      icon="funnel-outline"
      title={FILTER_TITLES[filter.type]}
      message={
        allGames.length === 1
          ? "This day has one other game."
          : `This day has ${allGames.length} other games.`
      }
      action={{
        label: "Show all games",
        onPress: () => dispatch(scoreboardFilterSelected({ type: "all" })),
      }}
    />
  );
}
