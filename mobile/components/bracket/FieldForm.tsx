import { OPENER_COUNT } from "@chalkline/core/bracket/wiring";
import {
  type Bracket,
  type BracketField,
  bracketFieldSchema,
  type BracketOpener,
} from "@chalkline/core/schemas/bracket";
import type { Sport } from "@chalkline/core/sports";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { OpenerCard } from "@/components/bracket/OpenerCard";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useToast } from "@/components/ui/Toast";
import { useTeams } from "@/hooks/useTeams";
import { useSaveBracketFieldMutation } from "@/slices/bracket";
import { getErrorMessage } from "@/utils/apiError";

/** Where the calendar opens for a new field: about when each series starts. */
const TYPICAL_OPENING_DAYS: Record<Sport, string> = { baseball: "06-12", softball: "05-28" };

function listInitialOpeners(sport: Sport, { season, nodes }: Bracket): BracketOpener[] {
  return Array.from({ length: OPENER_COUNT }, (_, index) => {
    const [awayId, homeId] = nodes[index]?.teamIds ?? [];
    const date = nodes[index]?.openerDate ?? `${season}-${TYPICAL_OPENING_DAYS[sport]}`;
    return { date, awayId: awayId ?? "", homeId: homeId ?? "" };
  });
}

export function FieldForm({ sport, bracket }: { sport: Sport; bracket: Bracket }) {
  const { season } = bracket;
  const navigation = useNavigation();
  const showToast = useToast();
  const teams = useTeams(sport).teams.filter((team) => team.divisionOne);
  const [editedOpeners, setOpeners] = useState<BracketOpener[] | null>(null);
  const openers = editedOpeners ?? listInitialOpeners(sport, bracket);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveField, { error, isLoading }] = useSaveBracketFieldMutation();

  const field: BracketField = { sport, season, openers };
  const validationMessage = bracketFieldSchema.safeParse(field).error?.issues[0]?.message;
  const errorMessage = validationMessage ?? (error && getErrorMessage(error));

  async function submitField() {
    setHasSubmitted(true);
    if (validationMessage) return;
    const result = await saveField(field);
    if (result.error) return;
    const action = {
      label: "View",
      onPress: () => navigation.navigate("Bracket", { sport, season }),
    };
    showToast({ message: "The field is set.", action });
  }

  return (
    <>
      <Notice message="Set the four openers. From their dates on, games attach themselves and teams advance." />
      {openers.map((opener, index) => (
        <OpenerCard
          key={index}
          title={`Game ${index + 1} · Pool ${index < OPENER_COUNT / 2 ? 1 : 2}`}
          opener={opener}
          teams={teams}
          onChange={(changed) =>
            setOpeners(openers.map((current) => (current === opener ? changed : current)))
          }
        />
      ))}
      {hasSubmitted && errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button label="Save the field" isLoading={isLoading} onPress={() => void submitField()} />
    </>
  );
}
