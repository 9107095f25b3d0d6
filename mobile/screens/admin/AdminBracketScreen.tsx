import { OPENER_COUNT } from "@chalkline/core/tournaments/formats";
import {
  type Bracket,
  bracketFieldSchema,
  type BracketOpener,
} from "@chalkline/core/schemas/bracket";
import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";
import { useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { ActionRow } from "@/components/admin/ActionRow";
import { DiscardGuard } from "@/components/admin/DiscardGuard";
import { GroupGrid } from "@/components/admin/GroupGrid";
import { OpenerCard } from "@/components/admin/OpenerCard";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { BracketToolbar } from "@/components/bracket/BracketToolbar";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { useToast } from "@/components/ui/Toast";
import { useToday } from "@/hooks/useClock";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { useGetBracketQuery, useSaveBracketFieldMutation } from "@/slices/bracket";
import { getErrorMessage } from "@/utils/apiError";

/** Where the calendar opens for a new field: about when each series starts. */
const TYPICAL_OPENING_DAYS: Record<Sport, string> = { baseball: "06-12", softball: "05-28" };

function listSavedOpeners(sport: Sport, { season, nodes }: Bracket): BracketOpener[] {
  return Array.from({ length: OPENER_COUNT }, (_, index) => {
    const [awayId, homeId] = nodes[index]?.teamIds ?? [];
    const date = nodes[index]?.openerDate ?? `${season}-${TYPICAL_OPENING_DAYS[sport]}`;
    return { date, awayId: awayId ?? "", homeId: homeId ?? "" };
  });
}

function BracketFieldEditor({ navigation }: ScreenProps<"AdminBracket">) {
  const showToast = useToast();
  const [sport, setSport] = useSport();
  const currentSeason = getSeasonOfDate(useToday());
  const [season, setSeason] = useState(currentSeason);
  const { teams, query: teamsQuery } = useTeams(sport);
  const query = useGetBracketQuery({ sport, season });
  const [saveField, { isLoading }] = useSaveBracketFieldMutation();

  // Both are keyed by field, so that changing the sport or the season loses no edit.
  const fieldKey = `${sport}-${season}`;
  const [edits, setEdits] = useState<Record<string, BracketOpener[]>>({});
  const [errorMessages, setErrorMessages] = useState<Partial<Record<string, string>>>({});
  const errorMessage = errorMessages[fieldKey];
  const savedOpeners = query.currentData ? listSavedOpeners(sport, query.currentData) : [];
  const openers = edits[fieldKey] ?? savedOpeners;

  function replaceOpener(previous: BracketOpener, next: BracketOpener) {
    setErrorMessages({});
    setEdits({ ...edits, [fieldKey]: openers.map((item) => (item === previous ? next : item)) });
  }

  async function submitField() {
    const field = bracketFieldSchema.safeParse({ sport, season, openers });
    setErrorMessages({ [fieldKey]: field.error?.issues[0]?.message });
    if (!field.success) return;
    const { error } = await saveField(field.data);
    if (error) return setErrorMessages({ [fieldKey]: getErrorMessage(error) });

    await query.refetch();
    setEdits(({ [fieldKey]: savedEdit, ...otherEdits }) => otherEdits);
    const openBracket = () => navigation.navigate("Bracket", { sport, season });
    showToast({ message: "The field is set.", action: { label: "View", onPress: openBracket } });
  }

  const footer = query.currentData && (
    <>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <ActionRow>
        <Button label="Save the field" isLoading={isLoading} onPress={() => void submitField()} />
      </ActionRow>
    </>
  );
  return (
    <Screen title="Bracket field" query={query} footer={footer}>
      <BracketToolbar
        sport={sport}
        season={season}
        seasons={[currentSeason, ...(teamsQuery.currentData?.seasons ?? [])]}
        onSportChange={setSport}
        onSeasonChange={setSeason}
      />
      <Notice message="Set the four openers. From their dates on, games attach themselves and teams advance." />
      <QueryContent query={query}>
        {() => (
          <GroupGrid>
            {openers.map((opener, index) => (
              <OpenerCard
                key={index}
                title={`Game ${index + 1} · Pool ${index < OPENER_COUNT / 2 ? 1 : 2}`}
                opener={opener}
                teams={teams.filter((team) => team.divisionOne)}
                onChange={(changed) => replaceOpener(opener, changed)}
              />
            ))}
          </GroupGrid>
        )}
      </QueryContent>
      <DiscardGuard hasChanges={Object.keys(edits).length > 0} />
    </Screen>
  );
}

export const AdminBracketScreen = withAdminGate(BracketFieldEditor);
