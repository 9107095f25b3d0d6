import type { PlayerMerge } from "@chalkline/core/schemas/corrections";
import type { Sport } from "@chalkline/core/games/sports";

import { AdminCard, AdminCardList } from "@/components/admin/AdminCard";
import { Notice } from "@/components/ui/Notice";
import { QueryContent } from "@/components/ui/QueryContent";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { TeamMark } from "@/components/ui/TeamMark";
import { useTeams } from "@/hooks/useTeams";
import { useGetMergeSuggestionsQuery } from "@/slices/corrections";

interface MergeSuggestionsProps {
  sport: Sport;
  onSelect: (merge: PlayerMerge) => void;
}

export function MergeSuggestions({ sport, onSelect }: MergeSuggestionsProps) {
  const query = useGetMergeSuggestionsQuery(sport);
  const { getTeam } = useTeams(sport);
  return (
    <>
      <SectionHeader title="Possible duplicates" />
      <QueryContent query={query}>
        {({ suggestions }) => (
          <AdminCardList>
            {suggestions.length === 0 && (
              <Notice tone="success" message="No two teammates’ pages look alike." />
            )}
            {suggestions.map(({ teamId, keptId, keptName, duplicateId, duplicateName }) => (
              <AdminCard
                key={`${keptId} ${duplicateId}`}
                title={`${keptName} and ${duplicateName}`}
                subtitle={getTeam(teamId).name}
                leading={<TeamMark team={getTeam(teamId)} size={36} />}
                onPress={() => onSelect({ keptId, duplicateId })}
              />
            ))}
          </AdminCardList>
        )}
      </QueryContent>
    </>
  );
}
