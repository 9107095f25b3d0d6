import { formatClockTime, formatMonthDay, getLocalDate } from "@chalkline/core/format/dates";
import { describeGame, formatOuts, getSituation } from "@chalkline/core/games/gameStatus";
import type { Game } from "@chalkline/core/schemas/games";
import type { TeamBadge } from "@chalkline/core/schemas/liveActivities";
import { buildScorebug } from "@chalkline/core/games/scorebug";
import { SPORT_LABELS } from "@chalkline/core/games/sports";

import type { GetTeam } from "@/hooks/useTeams";
import { buildGameUrl } from "@/services/links";
import { buildTeamBadge } from "@/utils/teamBadge";

export interface WidgetTeam extends TeamBadge {
  score: string;
  hasLost: boolean;
}

export interface WidgetGame {
  url: string;
  description: string;
  isLive: boolean;
  status: string;
  caption?: string;
  /** The visitor, then the home team. */
  teams: WidgetTeam[];
}

export interface WidgetContent {
  games: WidgetGame[];
  updateLabel: string;
  /** Shown while `games` is empty. */
  emptyMessage: string;
}

export const UNLOADED_CONTENT: WidgetContent = {
  games: [],
  updateLabel: "",
  emptyMessage: "Tap for scores",
};

function buildCaption(game: Game, hasBothSports: boolean): string | undefined {
  if (hasBothSports) return SPORT_LABELS[game.sport];
  if (game.gameNumber > 1) return `Game ${game.gameNumber}`;
  return formatOuts(getSituation(game)?.outs ?? null) ?? undefined;
}

function buildWidgetGame(game: Game, getTeam: GetTeam, hasBothSports: boolean): WidgetGame {
  const { isLive, status, statusNote, scores, losingSide } = buildScorebug(game);
  return {
    url: buildGameUrl(game.id),
    description: describeGame(game, getTeam(game.awayId).short, getTeam(game.homeId).short),
    isLive,
    status,
    caption: statusNote ?? buildCaption(game, hasBothSports),
    teams: (["away", "home"] as const).map((side) => ({
      ...buildTeamBadge(getTeam(game[`${side}Id`])),
      score: scores[side],
      hasLost: losingSide === side,
    })),
  };
}

export function buildWidgetContent(
  games: Game[],
  getTeam: GetTeam,
  fetchedAt: number,
): WidgetContent {
  const hasBothSports = new Set(games.map((game) => game.sport)).size > 1;
  return {
    games: games.map((game) => buildWidgetGame(game, getTeam, hasBothSports)),
    // The label names the date, because the system may show this content for days.
    updateLabel: `As of ${formatMonthDay(getLocalDate(fetchedAt))}, ${formatClockTime(fetchedAt)}`,
    emptyMessage: "No games scheduled",
  };
}
