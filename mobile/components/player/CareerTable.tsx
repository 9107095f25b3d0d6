import type { Sport } from "@chalkline/core/games/sports";
import type { StatCategory } from "@chalkline/core/stats/playerRole";
import type { SeasonStats } from "@chalkline/core/schemas/players";

import { buildLink } from "@/app/screenLink";
import { SEASON_LINE_KEYS } from "@/components/player/seasonLines";
import { TwoLineName } from "@/components/player/TwoLineName";
import { buildFigureColumns } from "@/components/stats/figureColumns";
import { StatTable } from "@/components/ui/StatTable";
import { useTeams } from "@/hooks/useTeams";

interface CareerTableProps {
  seasons: SeasonStats[];
  sport: Sport;
  category: StatCategory;
}

/** One row for each season and team. A row opens that team's season. */
export function CareerTable({ seasons, sport, category }: CareerTableProps) {
  const { getTeam } = useTeams(sport);
  return (
    <StatTable
      title="Season"
      rows={seasons.map((stats) => ({ ...stats, line: stats[category] }))}
      columns={buildFigureColumns(SEASON_LINE_KEYS[category].flat(), sport)}
      getRowKey={({ season, teamId }) => `${season} ${teamId}`}
      getRowName={({ season }) => String(season)}
      renderName={({ season, teamId }) => (
        <TwoLineName name={String(season)} details={getTeam(teamId).short} />
      )}
      getRowAction={({ season, teamId }) => ({ link: buildLink("Team", { teamId, season }) })}
      nameWidth={130}
    />
  );
}
