import { useState } from "react";

import { withAdminGate } from "@/components/admin/withAdminGate";
import { MergeHistoryPanel } from "@/components/playerAdmin/MergeHistoryPanel";
import { MergePanel } from "@/components/playerAdmin/MergePanel";
import { RenamePanel } from "@/components/playerAdmin/RenamePanel";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { SportToggle } from "@/components/ui/SportToggle";
import { useSport } from "@/hooks/useSport";

const PANELS = { merge: MergePanel, rename: RenamePanel, history: MergeHistoryPanel };

const TABS = [
  { value: "merge", label: "Duplicates" },
  { value: "rename", label: "Rename" },
  { value: "history", label: "History" },
] as const;

function PlayerTools() {
  const [sport, setSport] = useSport();
  const [tab, setTab] = useState<keyof typeof PANELS>("merge");
  const Panel = PANELS[tab];
  return (
    <Screen title="Players" width="narrow">
      <SportToggle value={sport} onChange={setSport} />
      <Segments label="Player tools" options={TABS} value={tab} onChange={setTab} />
      <Panel key={sport} sport={sport} />
    </Screen>
  );
}

export const AdminPlayerMergeScreen = withAdminGate(PlayerTools);
