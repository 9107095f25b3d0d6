import type { Game } from "@chalkline/core/schemas/games";
import { useMemo } from "react";

import { GameCardView } from "@/components/scores/GameCardView";
import { useDecisions } from "@/components/scores/useDecisions";
import { useGridLayout } from "@/components/scores/useGridLayout";
import { useLatestGame } from "@/hooks/useLatestGame";
import { type GetTeam, useTeams } from "@/hooks/useTeams";

/** A card outside the scoreboard. It loads what `GameList` loads once for all of its cards. */
export function GameCard({ game: listedGame, getTeam }: { game: Game; getTeam: GetTeam }) {
  const game = useLatestGame(listedGame);
  const { conferences } = useTeams(game.sport, game.season);
  const directory = useMemo(() => ({ getTeam, conferences }), [getTeam, conferences]);
  const decisions = useDecisions([game], game.date);
  const { maxContextLength } = useGridLayout();
  return (
    <GameCardView
      game={game}
      decisions={decisions[game.id]}
      directory={directory}
      isDoubleheader={game.gameNumber > 1}
      maxContextLength={maxContextLength}
    />
  );
}
