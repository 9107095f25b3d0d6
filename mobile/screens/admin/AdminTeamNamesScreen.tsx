import type { UnknownTeam } from "@chalkline/core/schemas/corrections";
import { useState } from "react";

import { FilteredList } from "@/components/admin/FilteredList";
import { FilterRow } from "@/components/admin/FilterRow";
import { TeamSheet } from "@/components/admin/TeamSheet";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { type TeamMapping, TeamMappingPrompt } from "@/components/corrections/TeamMappingPrompt";
import { UnknownTeamCard } from "@/components/corrections/UnknownTeamCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SportToggle } from "@/components/ui/SportToggle";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { useGetUnknownTeamsQuery } from "@/slices/corrections";

const FILTERS = [
  { value: false, label: "To review" },
  { value: true, label: "Outside Division I" },
];

function TeamNamesContent() {
  const [sport, setSport] = useSport();
  const [showsConfirmed, setShowsConfirmed] = useState(false);
  const [teamToMap, setTeamToMap] = useState<UnknownTeam | null>(null);
  const [mapping, setMapping] = useState<TeamMapping | null>(null);
  const query = useGetUnknownTeamsQuery(sport);
  const { teams, getTeam } = useTeams(sport);

  return (
    <Screen
      title="Team names"
      query={query}
      isScrollable={false}
      footer={
        mapping && (
          <TeamMappingPrompt
            key={`${mapping.unknownTeam.id} ${mapping.team.id}`}
            {...mapping}
            onClose={() => setMapping(null)}
          />
        )
      }
    >
      <FilteredList
        query={query}
        items={query.currentData?.teams.filter((team) => team.isConfirmed === showsConfirmed) ?? []}
        renderItem={(team) => (
          <UnknownTeamCard
            key={team.id}
            team={team}
            opponentName={getTeam(team.latestOpponentId).short}
            onMap={() => setTeamToMap(team)}
          />
        )}
        emptyState={
          showsConfirmed ? (
            <EmptyState
              icon="school-outline"
              accent="slate"
              title="None yet"
              message="Opponents that you mark as “Not Division I” are kept here."
            />
          ) : (
            <EmptyState
              icon="checkmark-done"
              accent="green"
              title="Every name is matched"
              message="When a feed sends a name that matches no team, it waits here for you to map."
            />
          )
        }
      >
        <SportToggle value={sport} onChange={setSport} />
        <FilterRow options={FILTERS} value={showsConfirmed} onChange={setShowsConfirmed} />
      </FilteredList>
      {teamToMap && (
        <TeamSheet
          title={`Who is “${teamToMap.name}”?`}
          teams={teams.filter((team) => team.id !== teamToMap.id)}
          onSelect={(teamId) => setMapping({ unknownTeam: teamToMap, team: getTeam(teamId) })}
          onClose={() => setTeamToMap(null)}
        />
      )}
    </Screen>
  );
}

export const AdminTeamNamesScreen = withAdminGate(TeamNamesContent);
