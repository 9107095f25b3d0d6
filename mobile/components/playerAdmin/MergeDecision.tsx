import type { PlayerDetail } from "@chalkline/core/schemas/players";
import { useState } from "react";

import { ActionRow } from "@/components/admin/ActionRow";
import { PlayerMergeDialog } from "@/components/playerAdmin/PlayerMergeDialog";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { useToast } from "@/components/ui/Toast";
import { useMarkPlayersDistinctMutation } from "@/slices/adminPlayers";

interface MergeDecisionProps {
  kept: PlayerDetail;
  duplicate: PlayerDetail;
  onDecided: () => void;
}

/** Merges two chosen pages, or records that they are two people. */
export function MergeDecision({ kept, duplicate, onDecided }: MergeDecisionProps) {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [markDistinct, { isLoading, error }] = useMarkPlayersDistinctMutation();

  async function keepApart() {
    const result = await markDistinct({ keptId: kept.player.id, duplicateId: duplicate.player.id });
    if (result.error) return;
    showToast({ message: "These two won’t be suggested again" });
    onDecided();
  }

  return (
    <>
      <ErrorNotice error={error} />
      <ActionRow>
        <Button
          variant="secondary"
          icon="people"
          label="Keep apart"
          isLoading={isLoading}
          onPress={() => void keepApart()}
        />
        <Button icon="git-merge" label="Merge pages" onPress={() => setIsConfirming(true)} />
      </ActionRow>
      {isConfirming && (
        <PlayerMergeDialog
          kept={kept}
          duplicate={duplicate}
          onMerged={onDecided}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
