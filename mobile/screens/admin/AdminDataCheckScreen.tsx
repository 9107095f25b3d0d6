import { formatMonthDay } from "@chalkline/core/format/dates";
import type { DataCheck } from "@chalkline/core/schemas/dataCheck";
import { useState } from "react";

import { FilteredList } from "@/components/admin/FilteredList";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { TeamCheckCard } from "@/components/dataCheck/TeamCheckCard";
import { SportSeasonPicker } from "@/components/stats/SportSeasonPicker";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { useGetDataCheckQuery } from "@/slices/dataCheck";

function NoDifferences({ throughDate, checkedTeamCount }: DataCheck) {
  return throughDate === null ? (
    <EmptyState
      icon="cloud-download-outline"
      accent="slate"
      title="Nothing to check against"
      message="The NCAA’s records arrive by the national feed, once it has published this season’s first table."
    />
  ) : (
    <EmptyState
      icon="checkmark-done"
      accent="green"
      title="Every record matches"
      message={`Our games give the NCAA’s record for all ${checkedTeamCount} teams through ${formatMonthDay(throughDate)}.`}
    />
  );
}

function DataCheckContent() {
  const [sport, setSport] = useSport();
  const [selectedSeason, setSelectedSeason] = useState<number>();
  const query = useGetDataCheckQuery({ sport, season: selectedSeason });
  const check = query.currentData;
  const season = selectedSeason ?? check?.season;
  const { getTeam, seasons } = useTeams(sport, season);

  return (
    <Screen title="Data check" query={query} isScrollable={false}>
      <FilteredList
        query={query}
        items={check?.teams.map((team) => ({ ...team, id: team.teamId })) ?? []}
        renderItem={(team) => <TeamCheckCard check={team} season={season} getTeam={getTeam} />}
        emptyState={check && <NoDifferences {...check} />}
      >
        <SportSeasonPicker
          sport={sport}
          season={season}
          seasons={seasons}
          onSportChange={setSport}
          onSeasonChange={setSelectedSeason}
        />
        {check?.throughDate && check.teams.length > 0 && (
          <Text variant="small" color="secondary">
            {`Our games differ from the NCAA’s record for ${check.teams.length} of ${check.checkedTeamCount} teams through ${formatMonthDay(check.throughDate)}. Fans see the NCAA’s.`}
          </Text>
        )}
      </FilteredList>
    </Screen>
  );
}

export const AdminDataCheckScreen = withAdminGate(DataCheckContent);
