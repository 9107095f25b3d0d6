import type { PlayerMerge } from "@chalkline/core/schemas/corrections";
import type { Sport } from "@chalkline/core/games/sports";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";

import { ActionRow } from "@/components/admin/ActionRow";
import { DiscardGuard } from "@/components/admin/DiscardGuard";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { MergeSuggestions } from "@/components/corrections/MergeSuggestions";
import { PlayerMergeDialog } from "@/components/corrections/PlayerMergeDialog";
import { PlayerSheet } from "@/components/corrections/PlayerSheet";
import { PlayerSlot } from "@/components/corrections/PlayerSlot";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { SportToggle } from "@/components/ui/SportToggle";
import { useSport } from "@/hooks/useSport";
import { useGetPlayerQuery } from "@/slices/players";

const SLOT_CAPTIONS = { keptId: "Page to keep", duplicateId: "Duplicate to remove" };

function PlayerMergeContent() {
  const [sport, setSport] = useSport();
  const [selection, setSelection] = useState<Partial<PlayerMerge>>({});
  const [openSlot, setOpenSlot] = useState<keyof PlayerMerge | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const { keptId, duplicateId } = selection;
  const hasSelection = Boolean(keptId ?? duplicateId);
  const keptQuery = useGetPlayerQuery(keptId ?? skipToken);
  const duplicateQuery = useGetPlayerQuery(duplicateId ?? skipToken);
  const kept = keptQuery.currentData?.player;
  const duplicate = duplicateQuery.currentData?.player;

  function clearSelection() {
    setSelection({});
    setIsConfirming(false);
  }

  function changeSport(nextSport: Sport) {
    clearSelection();
    setSport(nextSport);
  }

  return (
    <Screen
      title="Merge players"
      width="narrow"
      footer={
        kept &&
        duplicate && (
          <ActionRow>
            <Button label="Merge pages" icon="git-merge" onPress={() => setIsConfirming(true)} />
          </ActionRow>
        )
      }
    >
      <SportToggle value={sport} onChange={changeSport} />
      <PlayerSlot
        caption={SLOT_CAPTIONS.keptId}
        prompt="Choose the page to keep"
        query={keptQuery}
        onPress={() => setOpenSlot("keptId")}
      />
      <PlayerSlot
        caption={SLOT_CAPTIONS.duplicateId}
        prompt="Choose the duplicate"
        query={duplicateQuery}
        onPress={() => setOpenSlot("duplicateId")}
      />
      {hasSelection ? (
        <ActionRow>
          <Button
            variant="secondary"
            icon="swap-vertical"
            label="Swap"
            onPress={() => setSelection({ keptId: duplicateId, duplicateId: keptId })}
          />
          <Button variant="secondary" icon="close" label="Start over" onPress={clearSelection} />
        </ActionRow>
      ) : (
        <MergeSuggestions sport={sport} onSelect={setSelection} />
      )}
      {openSlot && (
        <PlayerSheet
          title={SLOT_CAPTIONS[openSlot]}
          sport={sport}
          excludedId={openSlot === "keptId" ? duplicateId : keptId}
          onSelect={(playerId) => setSelection({ ...selection, [openSlot]: playerId })}
          onClose={() => setOpenSlot(null)}
        />
      )}
      {isConfirming && kept && duplicate && (
        <PlayerMergeDialog
          kept={kept}
          duplicate={duplicate}
          onMerged={clearSelection}
          onCancel={() => setIsConfirming(false)}
        />
      )}
      <DiscardGuard hasChanges={hasSelection} />
    </Screen>
  );
}

export const AdminPlayerMergeScreen = withAdminGate(PlayerMergeContent);
