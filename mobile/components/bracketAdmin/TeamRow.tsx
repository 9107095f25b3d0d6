import type { Team } from "@chalkline/core/schemas/teams";

import { TeamChoiceRow } from "@/components/admin/TeamChoiceRow";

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
  const team = teams.find(({ id }) => id === value);
  return (
    <TeamChoiceRow
      {...KINDS[kind]}
      label={team?.name ?? "Choose a team"}
      teams={teams.filter(({ divisionOne }) => divisionOne)}
      selectedTeam={team}
      onSelect={onChange}
    />
  );
}
