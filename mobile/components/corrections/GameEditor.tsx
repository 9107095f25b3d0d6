import {
  buildCorrection,
  buildGameFormValues,
  gameFormSchema,
  type GameFormValues,
} from "@chalkline/core/games/gameCorrectionForm";
import { describeGame } from "@chalkline/core/games/gameStatus";
import type { AdminGame } from "@chalkline/core/schemas/adminGames";
import type { GameCorrection } from "@chalkline/core/schemas/feed";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMemo, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";

import { buildLink } from "@/app/screenLink";
import { ActionRow } from "@/components/admin/ActionRow";
import { DiscardGuard } from "@/components/admin/DiscardGuard";
import { CorrectionHistory } from "@/components/corrections/CorrectionHistory";
import { LabelFields } from "@/components/corrections/LabelFields";
import { OverridesCard } from "@/components/corrections/OverridesCard";
import { ScheduleFields } from "@/components/corrections/ScheduleFields";
import { ScoreFields } from "@/components/corrections/ScoreFields";
import { StatusEditor } from "@/components/corrections/StatusEditor";
import { VoidCard } from "@/components/corrections/VoidCard";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { useToast } from "@/components/ui/Toast";
import { useGameTeams } from "@/hooks/useGameTeams";
import { useCorrectGameMutation } from "@/slices/adminGames";
import type { QueryState } from "@/slices/api";

export const GAME_EDITOR_TITLE = "Correct game";

export function GameEditor({ adminGame, query }: { adminGame: AdminGame; query: QueryState }) {
  const { game, heldFields: overrides, history } = adminGame;
  const showToast = useToast();
  const teams = useGameTeams(game);
  const [correctGame, { isLoading, error }] = useCorrectGameMutation();
  const [pendingFinal, setPendingFinal] = useState<GameCorrection | null>(null);
  const storedValues = useMemo(() => buildGameFormValues(adminGame), [adminGame]);
  // The fields that the admin has not edited follow the stored game.
  const form = useForm({
    resolver: zodResolver(gameFormSchema),
    values: storedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const isDirty = Object.values(form.formState.dirtyFields).some(Boolean);

  async function saveCorrection(correction: GameCorrection) {
    setPendingFinal(null);
    const { data } = await correctGame({ gameId: game.id, correction });
    if (!data) return;
    form.reset(buildGameFormValues(data), { keepDirtyValues: false });
    showToast({ message: "Correction saved" });
  }

  async function submitForm(values: GameFormValues) {
    const correction = buildCorrection(storedValues, values);
    if (correction.status === "final") setPendingFinal(correction);
    else await saveCorrection(correction);
  }

  return (
    <Screen
      title={GAME_EDITOR_TITLE}
      width="narrow"
      query={query}
      headerRight={
        <IconButton
          icon="eye-outline"
          label="View game"
          link={buildLink("Game", { gameId: game.id })}
        />
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <ActionRow>
            <Button
              label="Save correction"
              disabled={!isDirty}
              isLoading={isLoading}
              onPress={() => void form.handleSubmit(submitForm)()}
            />
          </ActionRow>
        </>
      }
    >
      <FormProvider {...form}>
        <ScoreFields teams={teams} />
        <StatusEditor storedStatus={game.status} />
        {overrides && <OverridesCard gameId={game.id} overrides={overrides} />}
        <ScheduleFields />
        <LabelFields adminGame={adminGame} />
      </FormProvider>
      <VoidCard gameId={game.id} summary={describeGame(game, teams.away.short, teams.home.short)} />
      <CorrectionHistory history={history} />
      {pendingFinal && (
        <ConfirmDialog
          isOpen
          title="Make this game final?"
          message={`${teams.away.short} ${pendingFinal.awayRuns}, ${teams.home.short} ${pendingFinal.homeRuns}. It will count in records and ratings, and a final can’t be reopened.`}
          confirmLabel="Make final"
          onConfirm={() => void saveCorrection(pendingFinal)}
          onCancel={() => setPendingFinal(null)}
        />
      )}
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}
