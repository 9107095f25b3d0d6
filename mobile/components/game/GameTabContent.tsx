import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { memo } from "react";

import type { GameTab } from "@/app/routes";
import { BoxTab } from "@/components/game/BoxTab";
import { PlaysTab } from "@/components/game/plays/PlaysTab";
import { RecapTab } from "@/components/recap/RecapTab";
import type { GameTeams } from "@/hooks/useGameTeams";

interface GameTabContentProps {
  tab: GameTab;
  detail: GameDetail;
  teams: GameTeams;
}

export const GameTabContent = memo(function GameTabContent({
  tab,
  detail,
  teams,
}: GameTabContentProps) {
  if (tab === "box") return <BoxTab detail={detail} teams={teams} />;
  if (tab === "plays") return <PlaysTab detail={detail} />;
  return <RecapTab detail={detail} />;
});
