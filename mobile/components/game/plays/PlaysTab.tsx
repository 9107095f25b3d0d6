import type { GameDetail } from "@chalkline/core/schemas/gameDetail";

import { PlayList } from "@/components/game/plays/PlayList";
import { EmptyState } from "@/components/ui/EmptyState";
import { useTeams } from "@/hooks/useTeams";

export function PlaysTab({ detail }: { detail: GameDetail }) {
  const { game, plays, pregameHomeWinProbability } = detail;
  // Unlike those of `useGameTeams`, the directory's teams keep their identity from pitch to pitch.
  const { getTeam } = useTeams(game.sport, game.season);

  if (plays.length === 0) {
    const isOver = game.status === "final" || game.status === "cancelled";
    return (
      <EmptyState
        icon="list-outline"
        accent="slate"
        title={isOver ? "No play-by-play" : "No plays yet"}
        message={
          isOver
            ? "No plays were reported for this game."
            : "Plays appear here as they’re reported."
        }
      />
    );
  }
  return (
    <PlayList
      plays={plays}
      pregameProbability={pregameHomeWinProbability}
      away={getTeam(game.awayId)}
      home={getTeam(game.homeId)}
    />
  );
}
