import type { GameFormValues } from "@chalkline/core/games/gameCorrectionForm";
import { LABEL_NAMES, type LabelName } from "@chalkline/core/games/updates/trackedGame";
import type { AdminGame } from "@chalkline/core/schemas/adminGames";
import { useController } from "react-hook-form";

import { ChoiceRow } from "@/components/corrections/ChoiceRow";
import { findLabelOption, GAME_LABELS } from "@/components/corrections/gameLabels";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { joinDetails } from "@/utils/joinDetails";

interface LabelFieldsProps {
  /** Absent for a game that is yet to be added. */
  adminGame?: AdminGame;
}

function LabelRow({ name, adminGame }: LabelFieldsProps & { name: LabelName }) {
  const { field } = useController<GameFormValues, LabelName>({ name });
  const isOverridden = (adminGame?.heldFields?.[name] ?? null) !== null;
  const settledLabel = findLabelOption(name, adminGame?.game[name])?.label;
  const automaticOption = {
    value: null,
    label: joinDetails("Automatic", !isOverridden && settledLabel),
    hint: "As a feed reports it, or worked out from the schedule",
  };
  return (
    <ChoiceRow
      {...GAME_LABELS[name]}
      options={[automaticOption, ...GAME_LABELS[name].options]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export function LabelFields({ adminGame }: LabelFieldsProps) {
  return (
    <SettingsGroup title="How it counts">
      {LABEL_NAMES.map((name) => (
        <LabelRow key={name} name={name} adminGame={adminGame} />
      ))}
    </SettingsGroup>
  );
}
