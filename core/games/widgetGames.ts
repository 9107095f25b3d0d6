import { getLocalDate } from "../format/dates";
import type { Game } from "../schemas/games";
import type { Team } from "../schemas/teams";
import { isListedOnDate, sortScoreboard } from "./scoreboard";
import type { Sport } from "./sports";

export const MAX_WIDGET_GAME_COUNT = 4;

interface WidgetContext {
  now: number;
  /** The sport whose games fill the rows that followed teams leave. */
  sport: Sport;
  followedTeamIds: ReadonlySet<string>;
  getTeam: (teamId: string) => Pick<Team, "pollRank">;
}

/** Picks today's games for the widget: followed teams first, each group in scoreboard order. */
export function pickWidgetGames(games: readonly Game[], context: WidgetContext): Game[] {
  const { now, sport, followedTeamIds } = context;
  const isFollowed = (game: Game) =>
    followedTeamIds.has(game.homeId) || followedTeamIds.has(game.awayId);
  const currentGames = games.filter((game) => isListedOnDate(game, getLocalDate(now), now));
  const sortedGames = sortScoreboard(currentGames, context);
  return [
    ...sortedGames.filter(isFollowed),
    ...sortedGames.filter((game) => !isFollowed(game) && game.sport === sport),
  ].slice(0, MAX_WIDGET_GAME_COUNT);
}
