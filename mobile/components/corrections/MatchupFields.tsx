import type { NewGameFormValues } from "@chalkline/core/games/gameCorrectionForm";
import type { Side } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { useState } from "react";
import { useController } from "react-hook-form";

import { TeamSheet } from "@/components/admin/TeamSheet";
import { ChoiceRow } from "@/components/corrections/ChoiceRow";
import { SIDE_LABELS } from "@/components/corrections/labels";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { TeamMark } from "@/components/ui/TeamMark";

const GAME_NUMBER_OPTIONS = [
  { value: 1, label: "Only or first game" },
  { value: 2, label: "Game 2" },
  { value: 3, label: "Game 3" },
];

function TeamRow({ side, teams }: { side: Side; teams: Team[] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The error about either team is reported on `homeId`.
  const { field } = useController<NewGameFormValues>({
    name: `${side}Id`,
    rules: { deps: "homeId" },
  });
  const team = teams.find(({ id }) => id === field.value);
  return (
    <>
      <SettingsRow
        icon={side === "home" ? "home" : "airplane"}
        accent="slate"
        label={SIDE_LABELS[side]}
        hint={team?.name ?? "Choose a team"}
        control={team && <TeamMark team={team} size={30} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TeamSheet
          title={SIDE_LABELS[side]}
          teams={teams}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function MatchupFields({ teams }: { teams: Team[] }) {
  const { field } = useController<NewGameFormValues, "gameNumber">({ name: "gameNumber" });
  return (
    <SettingsGroup title="Teams">
      <TeamRow side="away" teams={teams} />
      <TeamRow side="home" teams={teams} />
      <ChoiceRow
        title="Game number"
        icon="layers"
        accent="slate"
        options={GAME_NUMBER_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </SettingsGroup>
  );
}
