import type { GameDetail } from "@chalkline/core/schemas/gameDetail";

import { Decisions } from "@/components/game/Decisions";
import { LineScoreTable } from "@/components/game/LineScoreTable";
import type { GameTeams } from "@/hooks/useGameTeams";

/** The line score and decisions: the top of the Box tab, or in a wide window, beside every tab. */
export function GameSummary({
  detail: { game, box },
  teams,
}: {
  detail: GameDetail;
  teams: GameTeams;
}) {
  return (
    <>
      {game.lineScore && <LineScoreTable game={game} lineScore={game.lineScore} teams={teams} />}
      <Decisions box={box} />
    </>
  );
}
