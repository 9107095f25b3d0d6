import { formatRelativeDate } from "@chalkline/core/format/dates";
import { findNearestDate } from "@chalkline/core/games/scoreboard";
import type { Sport } from "@chalkline/core/games/sports";

import { OffseasonSummary } from "@/components/scores/offseason/OffseasonSummary";
import { useOffseason } from "@/components/scores/offseason/useOffseason";
import { EmptyState } from "@/components/ui/EmptyState";
import { useToday } from "@/hooks/useClock";
import { useGetGameDatesQuery } from "@/slices/games";

const TITLE = "No games scheduled";

export interface EmptyDayProps {
  sport: Sport;
  date: string;
  onSelectDate: (date: string) => void;
}

export function EmptyDay({ sport, date, onSelectDate }: EmptyDayProps) {
  const today = useToday();
  const gameDates = useGetGameDatesQuery(sport).currentData?.dates;
  const offseason = useOffseason(sport, date, gameDates);
  const nearestDate = findNearestDate(gameDates ?? [], date);
  const action =
    nearestDate === null
      ? undefined
      : {
          label: `Nearest games: ${formatRelativeDate(nearestDate, today)}`,
          onPress: () => onSelectDate(nearestDate),
        };

  if (offseason) {
    return (
      <OffseasonSummary
        title={TITLE}
        sport={sport}
        offseason={offseason}
        action={action}
        onSelectDate={onSelectDate}
      />
    );
  }
  return (
    <EmptyState
      icon="baseball-outline"
      title={TITLE}
      message={`There’s no Division I ${sport} ${date === today ? "today" : "that day"}.`}
      action={action}
    />
  );
}
