import type { ScoreboardFilter } from "@chalkline/core/games/scoreboard";

import { buildLink } from "@/app/screenLink";
import { EmptyDay, type EmptyDayProps } from "@/components/scores/EmptyDay";
import { ScoreboardSkeleton } from "@/components/scores/ScoreboardSkeleton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import type { ScoreboardState } from "@/hooks/useScoreboard";
import { useAppSelector } from "@/hooks/useStore";
import { selectHasFollows } from "@/slices/follows";

const FILTER_TITLES = {
  close: "No close games right now",
  following: "No games for your teams",
  top25: "No Top 25 games",
  conference: "No games in this conference",
};

interface EmptyScoreboardProps extends EmptyDayProps {
  scoreboard: ScoreboardState;
  onSelectFilter: (filter: ScoreboardFilter) => void;
}

/** Explains why the list has no cards: loading, a failed load, an empty day, or the filter. */
export function EmptyScoreboard({ scoreboard, onSelectFilter, ...dayProps }: EmptyScoreboardProps) {
  const hasFollows = useAppSelector(selectHasFollows);
  const { isLoading, loadError, allGames, filter, refetch } = scoreboard;

  if (filter.type === "following" && !hasFollows) {
    return (
      <EmptyState
        icon="star-outline"
        accent="amber"
        title="Follow your teams"
        message="Star a team, and its games show up here."
        action={{ label: "Choose teams", link: buildLink("TeamPicker") }}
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
        onPress: () => onSelectFilter({ type: "all" }),
      }}
    />
  );
}
