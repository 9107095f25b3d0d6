import type { Ranking } from "@chalkline/core/schemas/rankings";
import type { Team } from "@chalkline/core/schemas/teams";
import { formatRating } from "@chalkline/core/format/statFormat";
import { formatRecord } from "@chalkline/core/format/teamRecord";

import { buildLink } from "@/app/screenLink";
import { describeMovement } from "@/components/rankings/Movement";
import { RankedRow } from "@/components/rankings/RankedRow";
import { joinDetails } from "@/utils/joinDetails";

interface RankingRowProps {
  ranking: Ranking;
  team: Team;
  season: number;
  conferenceName: string | undefined;
  hasPreviousWeek: boolean;
  isLast: boolean;
  isFocusable: boolean;
}

export function RankingRow({
  ranking,
  team,
  season,
  conferenceName,
  hasPreviousWeek,
  isLast,
  isFocusable,
}: RankingRowProps) {
  const { rank, prevRank, rating } = ranking;
  const record = formatRecord(ranking.record);
  const hasRating = rating !== null;
  const summary = [
    `Number ${rank}`,
    team.name,
    record,
    hasRating && `rating ${formatRating(rating)}`,
    hasPreviousWeek && describeMovement(ranking),
  ];

  return (
    <RankedRow
      aria-label={summary.filter(Boolean).join(", ")}
      tabIndex={isFocusable ? 0 : -1}
      link={buildLink("Team", { teamId: team.id, season })}
      rank={rank}
      prevRank={hasPreviousWeek ? prevRank : undefined}
      team={team}
      name={team.name}
      details={joinDetails(hasRating && record, conferenceName)}
      figure={
        hasRating
          ? { label: "Rating", value: formatRating(rating) }
          : { label: "Record", value: record }
      }
      isLast={isLast}
    />
  );
}
