import type { Team } from "@chalkline/core/schemas/teams";
import { useState } from "react";

import { TeamSheet } from "@/components/admin/TeamSheet";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { TeamMark } from "@/components/ui/TeamMark";

const KINDS = {
  away: { hint: "Visitor", icon: "airplane" },
  home: { hint: "Home", icon: "home" },
  regional: { hint: "Or whoever wins its regional", icon: "git-merge" },
} as const;

interface TeamRowProps {
  kind: keyof typeof KINDS;
  teams: Team[];
  value: string;
  onChange: (teamId: string) => void;
}

/** A row that shows the chosen team, and opens a search for another. */
export function TeamRow({ kind, teams, value, onChange }: TeamRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const team = teams.find(({ id }) => id === value);
  return (
    <>
      <SettingsRow
        {...KINDS[kind]}
        accent="slate"
        label={team?.name ?? "Choose a team"}
        control={team && <TeamMark team={team} size={30} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TeamSheet
          title="Team"
          teams={teams.filter(({ divisionOne }) => divisionOne)}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
