import type { NewGameFormValues } from "@chalkline/core/games/gameCorrectionForm";
import type { Side } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { useController } from "react-hook-form";

import { TeamChoiceRow } from "@/components/admin/TeamChoiceRow";
import { ChoiceRow } from "@/components/corrections/ChoiceRow";
import { SIDE_LABELS } from "@/components/corrections/labels";
import { SettingsGroup } from "@/components/ui/SettingsGroup";

const GAME_NUMBER_OPTIONS = [
  { value: 1, label: "Only or first game" },
  { value: 2, label: "Game 2" },
  { value: 3, label: "Game 3" },
];

function TeamRow({ side, teams }: { side: Side; teams: Team[] }) {
  // The error about either team is reported on `homeId`.
  const { field } = useController<NewGameFormValues>({
    name: `${side}Id`,
    rules: { deps: "homeId" },
  });
  const team = teams.find(({ id }) => id === field.value);
  return (
    <TeamChoiceRow
      icon={side === "home" ? "home" : "airplane"}
      label={SIDE_LABELS[side]}
      hint={team?.name ?? "Choose a team"}
      sheetTitle={SIDE_LABELS[side]}
      teams={teams}
      selectedTeam={team}
      onSelect={field.onChange}
    />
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
