import type { Sport } from "@chalkline/core/games/sports";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";

import { ActionRow } from "@/components/admin/ActionRow";
import { PlayerSheet } from "@/components/search/PlayerSheet";
import { PlayerSlot } from "@/components/playerAdmin/PlayerSlot";
import { RenameDialog } from "@/components/playerAdmin/RenameDialog";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useGetPlayerQuery } from "@/slices/players";

export function RenamePanel({ sport }: { sport: Sport }) {
  const [playerId, setPlayerId] = useState<string>();
  const [openLayer, setOpenLayer] = useState<"sheet" | "dialog" | null>(null);
  const query = useGetPlayerQuery(playerId ?? skipToken);
  const player = query.currentData?.player;
  const closeLayer = () => setOpenLayer(null);

  return (
    <>
      <PlayerSlot
        caption="Player to rename"
        prompt="Choose a player"
        query={query}
        onPress={() => setOpenLayer("sheet")}
      />
      {player && (
        <ActionRow>
          <Button icon="pencil" label="Change name" onPress={() => setOpenLayer("dialog")} />
        </ActionRow>
      )}
      <Notice message="Feeds never change a name that you set. Games sent under the old spelling still go to the same page." />
      {openLayer === "sheet" && (
        <PlayerSheet
          title="Player to rename"
          sport={sport}
          onSelect={setPlayerId}
          onClose={closeLayer}
        />
      )}
      {openLayer === "dialog" && player && <RenameDialog player={player} onClose={closeLayer} />}
    </>
  );
}
