import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";
import type { NationalStage } from "@chalkline/core/games/stages";
import { bracketFieldSchema, type BracketOpener } from "@chalkline/core/schemas/bracket";
import type { AdminTournament } from "@chalkline/core/schemas/tournament";
import { OPENER_COUNT } from "@chalkline/core/tournaments/formats";
import { useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { ActionRow } from "@/components/admin/ActionRow";
import { DiscardGuard } from "@/components/admin/DiscardGuard";
import { GroupGrid } from "@/components/admin/GroupGrid";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { STAGE_OPTIONS } from "@/components/bracket/labels";
import { OpenerCard } from "@/components/bracketAdmin/OpenerCard";
import { ResetAction } from "@/components/bracketAdmin/ResetAction";
import { SiteRows } from "@/components/bracketAdmin/SiteRows";
import { SportSeasonPicker } from "@/components/stats/SportSeasonPicker";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { useToast } from "@/components/ui/Toast";
import { useToday } from "@/hooks/useClock";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import {
  useDeleteOpenersMutation,
  useGetAdminTournamentQuery,
  useSaveOpenersMutation,
} from "@/slices/adminTournament";
import { getErrorMessage } from "@/utils/apiError";

/** Where the calendar opens for a new field: about when each series starts. */
const TYPICAL_OPENING_DAYS: Record<Sport, string> = { baseball: "06-12", softball: "05-28" };

function listCurrentOpeners(
  sport: Sport,
  { season, worldSeries }: AdminTournament,
): BracketOpener[] {
  return Array.from({ length: OPENER_COUNT }, (_, index) => {
    const node = worldSeries?.nodes[index];
    const [awayId, homeId] = node?.teamIds ?? [];
    const date = node?.openerDate ?? node?.game?.date ?? `${season}-${TYPICAL_OPENING_DAYS[sport]}`;
    return { date, awayId: awayId ?? "", homeId: homeId ?? "" };
  });
}

function BracketFieldEditor({ navigation }: ScreenProps<"AdminBracket">) {
  const showToast = useToast();
  const [sport, setSport] = useSport();
  const currentSeason = getSeasonOfDate(useToday());
  const [season, setSeason] = useState(currentSeason);
  const [stage, setStage] = useState<NationalStage>("world_series");
  const { teams, query: teamsQuery } = useTeams(sport);
  const query = useGetAdminTournamentQuery({ sport, season });
  const [saveField, { isLoading }] = useSaveOpenersMutation();
  const [deleteOpeners, deletion] = useDeleteOpenersMutation();

  // Both are keyed by field, so that changing the sport or the season loses no edit.
  const fieldKey = `${sport}-${season}`;
  const [edits, setEdits] = useState<Record<string, BracketOpener[]>>({});
  const [errorMessages, setErrorMessages] = useState<Partial<Record<string, string>>>({});
  const errorMessage = errorMessages[fieldKey];
  const currentOpeners = query.currentData ? listCurrentOpeners(sport, query.currentData) : [];
  const openers = edits[fieldKey] ?? currentOpeners;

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

  function renderRound(tournament: AdminTournament) {
    if (stage !== "world_series")
      return <SiteRows sport={sport} stage={stage} tournament={tournament} />;
    return (
      <>
        <GroupGrid>
          {openers.map((opener, index) => (
            <OpenerCard
              key={index}
              title={`Game ${index + 1} · Pool ${index < OPENER_COUNT / 2 ? 1 : 2}`}
              opener={opener}
              teams={teams}
              onChange={(changed) => replaceOpener(opener, changed)}
            />
          ))}
        </GroupGrid>
        {tournament.stated.openers.length > 0 && (
          <ResetAction
            mutation={deletion}
            onConfirm={() => void deleteOpeners({ sport, season })}
          />
        )}
      </>
    );
  }

  const footer = query.currentData && stage === "world_series" && (
    <>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <ActionRow>
        <Button label="Save the field" isLoading={isLoading} onPress={() => void submitField()} />
      </ActionRow>
    </>
  );
  return (
    <Screen title="Bracket field" query={query} footer={footer}>
      <SportSeasonPicker
        sport={sport}
        season={season}
        seasons={[currentSeason, ...(teamsQuery.currentData?.seasons ?? [])]}
        onSportChange={setSport}
        onSeasonChange={setSeason}
      />
      <Segments label="Round" options={STAGE_OPTIONS} value={stage} onChange={setStage} />
      <Notice message="The tournament builds itself from its games. Whatever you set here overrules them." />
      <QueryContent query={query}>{renderRound}</QueryContent>
      <DiscardGuard hasChanges={Object.keys(edits).length > 0} />
    </Screen>
  );
}

export const AdminBracketScreen = withAdminGate(BracketFieldEditor);
