import { isCalendarDate } from "@chalkline/core/format/dates";
import {
  buildNewGame,
  newGameFormSchema,
  type NewGameFormValues,
} from "@chalkline/core/games/gameCorrectionForm";
import { newGameSchema } from "@chalkline/core/schemas/adminGames";
import type { Sport } from "@chalkline/core/games/sports";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";

import type { ScreenProps } from "@/app/routes";
import { ActionRow } from "@/components/admin/ActionRow";
import { DiscardGuard } from "@/components/admin/DiscardGuard";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { LabelFields } from "@/components/corrections/LabelFields";
import { MatchupFields } from "@/components/corrections/MatchupFields";
import { ScheduleFields } from "@/components/corrections/ScheduleFields";
import { ScoreFields } from "@/components/corrections/ScoreFields";
import { StatusField } from "@/components/corrections/StatusField";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SportToggle } from "@/components/ui/SportToggle";
import { useToast } from "@/components/ui/Toast";
import { useToday } from "@/hooks/useClock";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";
import { useAddGameMutation } from "@/slices/adminGames";

const DEFAULT_VALUES = {
  status: "final",
  gameNumber: 1,
  awayRuns: "",
  homeRuns: "",
  inning: "",
  time: "",
  stage: null,
  neutral: null,
  conferenceGame: null,
} satisfies Partial<NewGameFormValues>;

function NewGameContent({ navigation, route }: ScreenProps<"AdminNewGame">) {
  const showToast = useToast();
  const today = useToday();
  const [preferredSport] = useSport();
  const {
    sport: initialSport = preferredSport,
    date = "",
    awayId = "",
    homeId = "",
  } = route.params ?? {};
  const [sport, setSport] = useState(initialSport);
  const { teams, getTeam, query } = useTeams(sport);
  const [addGame, { data: added, isLoading, error }] = useAddGameMutation();
  const form = useForm<NewGameFormValues>({
    resolver: zodResolver(newGameFormSchema),
    defaultValues: { ...DEFAULT_VALUES, awayId, homeId, date: isCalendarDate(date) ? date : today },
  });
  const { isDirty, errors } = form.formState;
  const values = useWatch({ control: form.control });

  // After the render in which `DiscardGuard` stops guarding.
  useEffect(() => {
    if (added) navigation.replace("AdminGame", { gameId: added.game.id });
  }, [added, navigation]);

  function selectSport(selectedSport: Sport) {
    if (selectedSport === sport) return;
    setSport(selectedSport);
    form.setValue("awayId", "");
    form.setValue("homeId", "");
  }

  async function saveGame(submittedValues: NewGameFormValues) {
    const { data } = await addGame(buildNewGame(submittedValues));
    if (data) showToast({ message: "Game added" });
  }

  return (
    <Screen
      title="Add a game"
      width="narrow"
      query={query}
      footer={
        <>
          {errors.homeId?.message && <Notice tone="error" message={errors.homeId.message} />}
          <ErrorNotice error={error} />
          <ActionRow>
            <Button
              label="Add game"
              isLoading={isLoading}
              onPress={() => void form.handleSubmit(saveGame)()}
            />
          </ActionRow>
        </>
      }
    >
      <FormProvider {...form}>
        <SportToggle value={sport} onChange={selectSport} />
        <MatchupFields teams={teams} />
        <StatusField statuses={newGameSchema.shape.status.options} />
        {values.status === "final" && values.awayId && values.homeId ? (
          <ScoreFields teams={{ away: getTeam(values.awayId), home: getTeam(values.homeId) }} />
        ) : null}
        <ScheduleFields />
        <LabelFields />
      </FormProvider>
      <DiscardGuard hasChanges={isDirty && !added} />
    </Screen>
  );
}

export const AdminNewGameScreen = withAdminGate(NewGameContent);
