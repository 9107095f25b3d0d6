import type { MappedName, UnknownTeam } from "@chalkline/core/schemas/corrections";
import { useState } from "react";

import { FilteredList } from "@/components/admin/FilteredList";
import { FilterRow } from "@/components/admin/FilterRow";
import { TeamSheet } from "@/components/admin/TeamSheet";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { MappedNameCard } from "@/components/corrections/MappedNameCard";
import { type TeamMapping, TeamMappingPrompt } from "@/components/corrections/TeamMappingPrompt";
import { UnknownTeamCard } from "@/components/corrections/UnknownTeamCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SportToggle } from "@/components/ui/SportToggle";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { useGetMappedNamesQuery, useGetUnknownTeamsQuery } from "@/slices/corrections";

const FILTERS = [
  { value: "unreviewed", label: "To review" },
  { value: "mapped", label: "Mapped" },
  { value: "confirmed", label: "Outside Division I" },
] as const;

const EMPTY_STATES = {
  unreviewed: {
    icon: "checkmark-done",
    accent: "green",
    title: "Every name is matched",
    message: "When a feed sends a name that matches no team, it waits here for you to map.",
  },
  mapped: {
    icon: "link-outline",
    accent: "slate",
    title: "None yet",
    message: "Names that you map to a team are listed here, where you can undo a mistake.",
  },
  confirmed: {
    icon: "school-outline",
    accent: "slate",
    title: "None yet",
    message: "Opponents that you mark as “Not Division I” are kept here.",
  },
} as const;

function TeamNamesContent() {
  const [sport, setSport] = useSport();
  const [filter, setFilter] = useState<keyof typeof EMPTY_STATES>("unreviewed");
  const [teamToMap, setTeamToMap] = useState<UnknownTeam | null>(null);
  const [mapping, setMapping] = useState<TeamMapping | null>(null);
  const unknownTeamsQuery = useGetUnknownTeamsQuery(sport);
  const mappedNamesQuery = useGetMappedNamesQuery(sport, { skip: filter !== "mapped" });
  const query = filter === "mapped" ? mappedNamesQuery : unknownTeamsQuery;
  const items =
    filter === "mapped"
      ? mappedNamesQuery.currentData?.mappings
      : unknownTeamsQuery.currentData?.teams.filter(
          (team) => team.isConfirmed === (filter === "confirmed"),
        );
  const { teams, getTeam } = useTeams(sport);

  function renderItem(item: UnknownTeam | MappedName) {
    if ("mappedAt" in item)
      return <MappedNameCard key={item.id} mapping={item} team={getTeam(item.teamId)} />;
    return (
      <UnknownTeamCard
        key={item.id}
        team={item}
        opponentName={getTeam(item.latestOpponentId).short}
        onMap={() => setTeamToMap(item)}
      />
    );
  }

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
      <FilteredList<UnknownTeam | MappedName>
        query={query}
        items={items ?? []}
        renderItem={renderItem}
        emptyState={<EmptyState {...EMPTY_STATES[filter]} />}
      >
        <SportToggle value={sport} onChange={setSport} />
        <FilterRow options={FILTERS} value={filter} onChange={setFilter} />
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
