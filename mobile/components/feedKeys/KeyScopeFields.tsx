import type { Sport } from "@chalkline/core/games/sports";
import type { Team } from "@chalkline/core/schemas/teams";
import { useState } from "react";

import { TeamSheet } from "@/components/admin/TeamSheet";
import { Notice } from "@/components/ui/Notice";
import { Segments } from "@/components/ui/Segments";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { TeamMark } from "@/components/ui/TeamMark";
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { teams, getTeam } = useTeams(sport);
  const team = teams.find(({ id }) => id === teamId);
  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="school"
          accent="slate"
          label="Team"
          hint={team?.name ?? "Choose whose games the key may send"}
          control={team && <TeamMark team={team} size={30} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </SettingsGroup>
      {isSheetOpen && (
        <TeamSheet
          title="Team"
          teams={teams}
          onSelect={(selectedId) => onSelectTeam(getTeam(selectedId))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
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
