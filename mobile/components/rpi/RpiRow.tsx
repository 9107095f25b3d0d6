import { formatRecord } from "@chalkline/core/format/teamRecord";
import { formatQuadrant, getQuadrantRecord, QUADRANTS } from "@chalkline/core/rankings/quadrants";
import { formatRpi } from "@chalkline/core/rankings/rpiFormat";
import type { RpiTeam } from "@chalkline/core/schemas/rpi";
import type { Team } from "@chalkline/core/schemas/teams";

import { buildLink } from "@/app/screenLink";
import { describeMovement } from "@/components/rankings/Movement";
import { RankedRow } from "@/components/rankings/RankedRow";
import { QuadrantStrip } from "@/components/rpi/QuadrantStrip";
import { joinDetails } from "@/utils/joinDetails";

interface RpiRowProps {
  rating: RpiTeam;
  team: Team;
  season: number;
  hasPreviousWeek: boolean;
  isLast: boolean;
}

export function RpiRow({ rating, team, season, hasPreviousWeek, isLast }: RpiRowProps) {
  const { rank, prevRank, scheduleRank, officialRank } = rating;
  const record = formatRecord(rating.record);
  const rpi = formatRpi(rating.rpi);
  const summary = [
    `Number ${rank}`,
    team.name,
    record,
    `RPI ${rpi}`,
    hasPreviousWeek && describeMovement(rating),
    `strength of schedule ${scheduleRank}`,
    officialRank !== null && `NCAA rank ${officialRank}`,
    ...QUADRANTS.map(
      (quadrant) =>
        `${formatRecord(getQuadrantRecord(rating, quadrant))} against ${formatQuadrant(team.sport, quadrant)}`,
    ),
  ];

  return (
    <RankedRow
      aria-label={summary.filter(Boolean).join(", ")}
      link={buildLink("Resume", { teamId: team.id, season })}
      rank={rank}
      prevRank={hasPreviousWeek ? prevRank : undefined}
      team={team}
      name={team.name}
      details={joinDetails(
        record,
        `SOS\u00A0#${scheduleRank}`,
        officialRank !== null && `NCAA\u00A0#${officialRank}`,
      )}
      figure={{ label: "RPI", value: rpi }}
      extra={<QuadrantStrip sport={team.sport} rating={rating} />}
      isLast={isLast}
    />
  );
}
