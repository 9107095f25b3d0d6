import type { StatCategory } from "@chalkline/core/stats/playerRole";
import type { SeasonStats } from "@chalkline/core/schemas/players";
import { useNavigation } from "@react-navigation/native";

import { buildStatRows } from "@/components/player/seasonLines";
import { TwoLineName } from "@/components/player/TwoLineName";
import { StatTable } from "@/components/ui/StatTable";
import type { GetTeam } from "@/hooks/useTeams";

interface CareerTableProps {
  seasons: SeasonStats[];
  category: StatCategory;
  getTeam: GetTeam;
}

/** One row for each season and team. A row opens that team's season. */
export function CareerTable({ seasons, category, getTeam }: CareerTableProps) {
  const navigation = useNavigation();
  const rows = seasons.map((stats) => ({ ...stats, line: buildStatRows(stats, category).flat() }));
  return (
    <StatTable<(typeof rows)[number]>
      title="Season"
      rows={rows}
      columns={(rows[0]?.line ?? []).map(({ label }, index) => ({
        label,
        width: 48,
        getValue: ({ line }) => line[index]?.value,
      }))}
      getRowKey={({ season, teamId }) => `${season} ${teamId}`}
      renderName={({ season, teamId }) => (
        <TwoLineName name={String(season)} details={getTeam(teamId).short} />
      )}
      onPressRow={({ season, teamId }) => navigation.navigate("Team", { teamId, season })}
      nameWidth={130}
    />
  );
}
