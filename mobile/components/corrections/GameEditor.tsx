import {
  buildCorrection,
  buildGameFormValues,
  gameFormSchema,
  type GameFormValues,
} from "@chalkline/core/games/gameCorrectionForm";
import { hasStarted } from "@chalkline/core/games/gameStatus";
import type { AdminGame } from "@chalkline/core/schemas/adminGames";
import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { ActionRow } from "@/components/admin/ActionRow";
import { DiscardGuard } from "@/components/admin/DiscardGuard";
import { CorrectionHistory } from "@/components/corrections/CorrectionHistory";
import { HoldCard } from "@/components/corrections/HoldCard";
import { ScheduleFields } from "@/components/corrections/ScheduleFields";
import { ScoreFields } from "@/components/corrections/ScoreFields";
import { StatusField } from "@/components/corrections/StatusField";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useToast } from "@/components/ui/Toast";
import type { QueryState } from "@/slices/api";
import { useCorrectGameMutation } from "@/slices/corrections";

export const GAME_EDITOR_TITLE = "Correct game";

export function GameEditor({
  game,
  heldFields,
  history,
  query,
}: AdminGame & { query: QueryState }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [correctGame, { isLoading, error }] = useCorrectGameMutation();
  // Fixed until a save, so that a feed's update during editing does not count as an edit.
  const [initialValues, setInitialValues] = useState(() => buildGameFormValues(game));
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(gameFormSchema),
    defaultValues: initialValues,
  });
  const { isDirty, dirtyFields } = formState;
  const status = useWatch({ control, name: "status" });
  const freezesGame =
    (status === "live" || status === "scheduled") &&
    Boolean(dirtyFields.status || dirtyFields.homeRuns || dirtyFields.awayRuns);

  async function saveCorrection(values: GameFormValues) {
    const correction = buildCorrection(initialValues, values);
    const { data } = await correctGame({ gameId: game.id, correction });
    if (!data) return;
    const savedValues = buildGameFormValues(data.game);
    setInitialValues(savedValues);
    reset(savedValues);
    showToast({ message: "Correction saved" });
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
          onPress={() => navigation.navigate("Game", { gameId: game.id })}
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
              onPress={() => void handleSubmit(saveCorrection)()}
            />
          </ActionRow>
        </>
      }
    >
      <ScoreFields game={game} control={control} hasScore={hasStarted({ status })} />
      <StatusField control={control} storedStatus={game.status} />
      {freezesGame && (
        <Notice
          tone="warning"
          message="This stops live scoring for the game until you release it."
        />
      )}
      {heldFields && <HoldCard gameId={game.id} heldFields={heldFields} />}
      <ScheduleFields control={control} />
      <CorrectionHistory history={history} />
      <DiscardGuard hasChanges={isDirty} />
    </Screen>
  );
}
