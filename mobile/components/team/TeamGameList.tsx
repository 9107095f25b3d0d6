import type { Game } from "@chalkline/core/schemas/games";
import { findDoubleheaderIds } from "@chalkline/core/games/scoreboard";
import { getTeamSport } from "@chalkline/core/games/sports";

import { RowCard } from "@/components/stats/RowCard";
import { GameRow } from "@/components/team/GameRow";
import { useTeams } from "@/hooks/useTeams";

/** The `games` of one season, from the side of the team `teamId`. */
export function TeamGameList({ games, teamId }: { games: Game[]; teamId: string }) {
  const { getTeam } = useTeams(getTeamSport(teamId), games[0]?.season);
  const doubleheaderIds = findDoubleheaderIds(games);
  return (
    <RowCard>
      {games.map((game) => (
        <GameRow
          key={game.id}
          game={game}
          teamId={teamId}
          getTeam={getTeam}
          isDoubleheader={doubleheaderIds.has(game.id)}
        />
      ))}
    </RowCard>
  );
}
