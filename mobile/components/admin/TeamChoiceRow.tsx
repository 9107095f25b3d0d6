import type { Team } from "@chalkline/core/schemas/teams";
import { type ComponentProps, useState } from "react";

import { TeamSheet } from "@/components/admin/TeamSheet";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { TeamMark } from "@/components/ui/TeamMark";

interface TeamChoiceRowProps extends Pick<
  ComponentProps<typeof SettingsRow>,
  "icon" | "label" | "hint"
> {
  sheetTitle?: string;
  teams: Team[];
  selectedTeam: Team | undefined;
  onSelect: (teamId: string) => void;
}

/** A row with the mark of `selectedTeam`, which opens a search of `teams`. */
export function TeamChoiceRow({
  sheetTitle = "Team",
  teams,
  selectedTeam,
  onSelect,
  ...rowProps
}: TeamChoiceRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsRow
        {...rowProps}
        accent="slate"
        control={selectedTeam && <TeamMark team={selectedTeam} size={30} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TeamSheet
          title={sheetTitle}
          teams={teams}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
