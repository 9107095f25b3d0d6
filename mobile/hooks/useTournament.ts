import type { SeasonQuery } from "@chalkline/core/schemas/common";
import type { Game } from "@chalkline/core/schemas/games";
import type { Site, Tournament } from "@chalkline/core/schemas/tournament";
import { listTournamentGames } from "@chalkline/core/tournaments/progress";
import { useMemo } from "react";

import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useLatestGames } from "@/hooks/useLatestGame";
import { useSeasonArgument } from "@/hooks/useSeasonArgument";
import { useGetTournamentQuery } from "@/slices/tournament";

function replaceNodeGames(tournament: Tournament, games: Game[]): Tournament {
  const gamesById = new Map<string | null, Game>(games.map((game) => [game.id, game]));
  const updateSite = (site: Site): Site => ({
    ...site,
    nodes: site.nodes.map((node) => ({ ...node, game: gamesById.get(node.gameId) ?? null })),
  });
  return {
    ...tournament,
    regionals: tournament.regionals.map(updateSite),
    superRegionals: tournament.superRegionals.map(updateSite),
    worldSeries: tournament.worldSeries && updateSite(tournament.worldSeries),
  };
}

/** Loads and polls a tournament. Each node of `currentData` has the newest copy of its game. */
export function useTournament({ sport, season }: SeasonQuery) {
  const query = useGetTournamentQuery({ sport, season: useSeasonArgument(sport, season) });
  const tournament = query.currentData;
  const listedGames = tournament ? listTournamentGames(tournament) : [];
  const games = useLatestGames(listedGames);
  // A winner advances only in the tournament's own response, so its copies count too.
  useDerivedPolling(query, [...listedGames, ...games]);

  const currentData = useMemo(
    () => tournament && replaceNodeGames(tournament, games),
    [tournament, games],
  );
  return { ...query, currentData };
}
