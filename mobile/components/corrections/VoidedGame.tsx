import type { AdminGame } from "@chalkline/core/schemas/adminGames";

import { ActionRow } from "@/components/admin/ActionRow";
import { AdminGameCard } from "@/components/corrections/AdminGameCard";
import { CorrectionHistory } from "@/components/corrections/CorrectionHistory";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useToast } from "@/components/ui/Toast";
import { useRestoreGameMutation } from "@/slices/adminGames";
import type { QueryState } from "@/slices/api";

export function VoidedGame({ adminGame, query }: { adminGame: AdminGame; query: QueryState }) {
  const { game, history } = adminGame;
  const showToast = useToast();
  const [restoreGame, { isLoading, error }] = useRestoreGameMutation();

  async function submitRestore() {
    const { data } = await restoreGame(game.id);
    if (data) showToast({ message: "Game restored" });
  }

  return (
    <Screen
      title="Voided game"
      width="narrow"
      query={query}
      footer={
        <>
          <ErrorNotice error={error} />
          <ActionRow>
            <Button
              label="Restore game"
              icon="arrow-undo"
              isLoading={isLoading}
              onPress={() => void submitRestore()}
            />
          </ActionRow>
        </>
      }
    >
      <AdminGameCard game={game} badge="voided" isPressable={false} />
      <Notice
        tone="warning"
        message="This game shows and counts nowhere, and no feed brings it back. Restoring it returns its score, box score, plays and recap."
      />
      <CorrectionHistory history={history} />
    </Screen>
  );
}
