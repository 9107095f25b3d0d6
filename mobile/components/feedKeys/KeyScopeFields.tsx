import type { Sport } from "@chalkline/core/games/sports";
import type { Team } from "@chalkline/core/schemas/teams";

import { TeamChoiceRow } from "@/components/admin/TeamChoiceRow";
import { Notice } from "@/components/ui/Notice";
import { Segments } from "@/components/ui/Segments";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { useTeams } from "@/hooks/useTeams";

export type KeyScope = Sport | "all";

const SCOPE_OPTIONS = [
  { value: "baseball", label: "Baseball" },
  { value: "softball", label: "Softball" },
  { value: "all", label: "All teams" },
] as const;

interface TeamRowProps {
  teamId: string | null;
  onSelectTeam: (team: Team) => void;
}

function TeamRow({ sport, teamId, onSelectTeam }: TeamRowProps & { sport: Sport }) {
  const { teams, getTeam } = useTeams(sport);
  const team = teams.find(({ id }) => id === teamId);
  return (
    <SettingsGroup>
      <TeamChoiceRow
        icon="school"
        label="Team"
        hint={team?.name ?? "Choose whose games the key may send"}
        teams={teams}
        selectedTeam={team}
        onSelect={(selectedId) => onSelectTeam(getTeam(selectedId))}
      />
    </SettingsGroup>
  );
}

interface KeyScopeFieldsProps extends TeamRowProps {
  scope: KeyScope;
  onSelectScope: (scope: KeyScope) => void;
}

export function KeyScopeFields({ scope, onSelectScope, ...teamRowProps }: KeyScopeFieldsProps) {
  return (
    <>
      <Segments label="Games" options={SCOPE_OPTIONS} value={scope} onChange={onSelectScope} />
      {scope === "all" ? (
        <Notice
          tone="warning"
          message="This key can change any game, without limits. It is for a data provider, not a school."
        />
      ) : (
        <TeamRow sport={scope} {...teamRowProps} />
      )}
    </>
  );
}
