import type { Sport } from "@chalkline/core/games/sports";
import type { PlayerMerge, SuggestionKind } from "@chalkline/core/schemas/playerAdmin";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";

import { ActionRow } from "@/components/admin/ActionRow";
import { DiscardGuard } from "@/components/admin/DiscardGuard";
import { MergeDecision } from "@/components/playerAdmin/MergeDecision";
import { MergeSuggestions } from "@/components/playerAdmin/MergeSuggestions";
import { PlayerSheet } from "@/components/search/PlayerSheet";
import { PlayerSlot } from "@/components/playerAdmin/PlayerSlot";
import { Button } from "@/components/ui/Button";
import { useGetPlayerQuery } from "@/slices/players";

const SLOT_CAPTIONS = { keptId: "Page to keep", duplicateId: "Duplicate to remove" };

export function MergePanel({ sport }: { sport: Sport }) {
  const [selection, setSelection] = useState<Partial<PlayerMerge>>({});
  const [openSlot, setOpenSlot] = useState<keyof PlayerMerge | null>(null);
  const [suggestionKind, setSuggestionKind] = useState<SuggestionKind>("teammates");
  const { keptId, duplicateId } = selection;
  const hasSelection = Boolean(keptId ?? duplicateId);
  const keptQuery = useGetPlayerQuery(keptId ?? skipToken);
  const duplicateQuery = useGetPlayerQuery(duplicateId ?? skipToken);
  const kept = keptQuery.currentData;
  const duplicate = duplicateQuery.currentData;
  const clearSelection = () => setSelection({});

  return (
    <>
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
      {kept && duplicate && (
        <MergeDecision kept={kept} duplicate={duplicate} onDecided={clearSelection} />
      )}
      {hasSelection ? (
        <ActionRow>
          <Button
            variant="text"
            icon="swap-vertical"
            label="Swap"
            onPress={() => setSelection({ keptId: duplicateId, duplicateId: keptId })}
          />
          <Button variant="text" icon="close" label="Start over" onPress={clearSelection} />
        </ActionRow>
      ) : (
        <MergeSuggestions
          sport={sport}
          kind={suggestionKind}
          onKindChange={setSuggestionKind}
          onSelect={setSelection}
        />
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
      <DiscardGuard hasChanges={hasSelection} />
    </>
  );
}
