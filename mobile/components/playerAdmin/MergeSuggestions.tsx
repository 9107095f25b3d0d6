import type { Sport } from "@chalkline/core/games/sports";
import type {
  MergeSuggestion,
  PlayerMerge,
  SuggestionKind,
} from "@chalkline/core/schemas/playerAdmin";

import { AdminCard } from "@/components/admin/AdminCard";
import { PagedList } from "@/components/admin/PagedList";
import { Section } from "@/components/stats/Section";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { TeamMark } from "@/components/ui/TeamMark";
import { useTeams } from "@/hooks/useTeams";
import { useListMergeSuggestionsInfiniteQuery } from "@/slices/adminPlayers";

const KINDS = [
  { kind: "teammates", label: "Teammates" },
  { kind: "transfers", label: "Transfers" },
] as const;

const EMPTY_MESSAGES: Record<SuggestionKind, string> = {
  teammates: "No two teammates’ pages look alike.",
  transfers: "No newcomer has the name of a player who left another school.",
};

interface MergeSuggestionsProps {
  sport: Sport;
  kind: SuggestionKind;
  onKindChange: (kind: SuggestionKind) => void;
  onSelect: (merge: PlayerMerge) => void;
}

export function MergeSuggestions({ sport, kind, onKindChange, onSelect }: MergeSuggestionsProps) {
  const query = useListMergeSuggestionsInfiniteQuery({ sport, kind });
  const { getTeam } = useTeams(sport);

  function renderSuggestion(suggestion: MergeSuggestion) {
    const { keptId, keptName, duplicateId, duplicateName, formerTeamId, season } = suggestion;
    const team = getTeam(suggestion.teamId);
    const teamNames = formerTeamId ? `${getTeam(formerTeamId).name} to ${team.name}` : team.name;
    return (
      <AdminCard
        key={`${keptId} ${duplicateId} ${team.id}`}
        title={formerTeamId ? keptName : `${keptName} and ${duplicateName}`}
        subtitle={`${teamNames} · ${season}`}
        leading={<TeamMark team={team} size={36} />}
        onPress={() => onSelect({ keptId, duplicateId })}
      />
    );
  }

  return (
    <Section title="Possible duplicates">
      <ChipRow>
        {KINDS.map((option) => (
          <Chip
            key={option.kind}
            label={option.label}
            isSelected={option.kind === kind}
            onPress={() => onKindChange(option.kind)}
          />
        ))}
      </ChipRow>
      <PagedList
        query={query}
        renderPage={({ suggestions }) => suggestions.map(renderSuggestion)}
        emptyState={<Notice tone="success" message={EMPTY_MESSAGES[kind]} />}
      />
    </Section>
  );
}
