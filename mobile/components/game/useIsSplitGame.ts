import { hasScoreToShow } from "@chalkline/core/games/gameStatus";
import type { Game } from "@chalkline/core/schemas/games";

import { useIsSplitLayout } from "@/components/ui/useIsSplitLayout";

/** Whether the Game screen has columns. A game without a score has too little to fill them. */
export function useIsSplitGame(game: Game): boolean {
  return useIsSplitLayout() && hasScoreToShow(game);
}
