import { formatLongDate } from "@chalkline/core/format/dates";
import { INITIAL_RATING } from "@chalkline/core/rankings/powerIndex";
import type { Ranking } from "@chalkline/core/schemas/rankings";

import { RankedListHeader } from "@/components/rankings/RankedListHeader";

const POWER_INDEX_EXPLANATION = `Every team starts at ${INITIAL_RATING}. After each game the winner takes points from the loser: more for an upset, a road win or a wide margin.`;

interface RankingHeaderProps extends Pick<Ranking, "system" | "week" | "date"> {
  season: number;
  pollName: string | null;
}

export function RankingHeader({ system, season, week, date, pollName }: RankingHeaderProps) {
  const isPoll = system === "poll";
  return (
    <RankedListHeader
      caption={`${season} season · Week ${week}`}
      title={isPoll ? pollName : "Chalkline Power Index"}
      description={isPoll ? `Published ${formatLongDate(date)}` : POWER_INDEX_EXPLANATION}
    />
  );
}
