import { formatMonthDay } from "@chalkline/core/format/dates";
import type { Sport } from "@chalkline/core/games/sports";
import type { RpiDates } from "@chalkline/core/schemas/rpi";

import { RankedListHeader } from "@/components/rankings/RankedListHeader";
import { joinDetails } from "@/utils/joinDetails";

const SUMMARIES: Record<Sport, string> = {
  baseball: "Who a team beat, and where. The NCAA uses it to help pick the tournament’s 64 teams.",
  softball: "Our estimate of the rating that the NCAA uses to help pick the tournament’s 64 teams.",
};

interface RpiHeaderProps {
  sport: Sport;
  title: string;
  dates: RpiDates;
}

export function RpiHeader({ sport, title, dates }: RpiHeaderProps) {
  const { season, throughDate, officialDate } = dates;
  const officialNote = officialDate
    ? ` Its own ranks are through ${formatMonthDay(officialDate)}.`
    : "";
  return (
    <RankedListHeader
      caption={joinDetails(
        `${season} season`,
        throughDate && `Through ${formatMonthDay(throughDate)}`,
      )}
      title={title}
      description={SUMMARIES[sport] + officialNote}
    />
  );
}
