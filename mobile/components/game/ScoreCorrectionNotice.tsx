import { formatScoreLine } from "@chalkline/core/games/gameStatus";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";

import { Notice } from "@/components/ui/Notice";
import { useGameTeams } from "@/hooks/useGameTeams";

export function ScoreCorrectionNotice({ detail }: { detail: GameDetail }) {
  const { away, home } = useGameTeams(detail.game);
  if (!detail.scoreCorrectedAt) return null;
  const score = formatScoreLine(detail.game, away.short, home.short);
  return <Notice message={`The score was corrected after the game. Final: ${score}.`} />;
}
