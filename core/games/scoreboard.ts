import { compareText } from "../format/compareText";
import { getLocalDate } from "../format/dates";
import { HOUR_MS } from "../format/durations";
import type { Game, GameStatus, Side } from "../schemas/games";
import type { Team } from "../schemas/teams";
import { isCloseAndLate } from "./gameFlags";
import { getRankAtGame } from "./gameTeam";

export type ScoreboardFilter =
  | { type: "all" }
  | { type: "following" }
  | { type: "top25" }
  | { type: "close" }
  | { type: "conference"; conferenceId: string };

interface ScoreboardContext<TeamField extends keyof Team> {
  followedTeamIds: ReadonlySet<string>;
  getTeam: (teamId: string) => Pick<Team, TeamField>;
}

const STATUS_ORDER: Record<GameStatus, number> = {
  live: 0,
  scheduled: 1,
  final: 2,
  postponed: 3,
  cancelled: 4,
};

/** The local hour until which a game that ended after midnight stays on today's scoreboard. */
export const MORNING_HOUR = 6;

const LAST = Number.MAX_SAFE_INTEGER;

function getTeamPairKey({ awayId, homeId }: Pick<Game, "awayId" | "homeId">): string {
  return [awayId, homeId].sort().join();
}

/** Live, upcoming, final; within each, followed teams, then the best rank shown, then start time. */
export function sortScoreboard<Item extends Game>(
  games: readonly Item[],
  { followedTeamIds, getTeam }: ScoreboardContext<"pollRank">,
): Item[] {
  // A doubleheader without start times sorts under one id, which keeps its games together.
  const lowestIds = new Map<string, string>();
  for (const game of games) {
    const lowestId = lowestIds.get(getTeamPairKey(game));
    if (lowestId === undefined || game.id < lowestId) lowestIds.set(getTeamPairKey(game), game.id);
  }
  const entries = games.map((game) => {
    const teamIds = [game.awayId, game.homeId];
    const getRank = (side: Side) =>
      getRankAtGame(game, side, getTeam(game[`${side}Id`]).pollRank) ?? LAST;
    return {
      game,
      followOrder: teamIds.some((teamId) => followedTeamIds.has(teamId)) ? 0 : 1,
      bestRank: Math.min(getRank("away"), getRank("home")),
      startTime: game.startTime === null ? LAST : Date.parse(game.startTime),
      groupId: lowestIds.get(getTeamPairKey(game)) ?? game.id,
    };
  });
  entries.sort(
    (a, b) =>
      STATUS_ORDER[a.game.status] - STATUS_ORDER[b.game.status] ||
      a.followOrder - b.followOrder ||
      a.bestRank - b.bestRank ||
      a.startTime - b.startTime ||
      compareText(a.groupId, b.groupId) ||
      a.game.gameNumber - b.game.gameNumber ||
      // The server orders by `updatedAt`, so without this an update would move tied games.
      (a.game.id < b.game.id ? -1 : 1),
  );
  return entries.map(({ game }) => game);
}

/** The games that match `filter`. A filter on teams needs only one of the two. */
export function filterScoreboard(
  games: readonly Game[],
  filter: ScoreboardFilter,
  { followedTeamIds, getTeam }: ScoreboardContext<"pollRank" | "conferenceId">,
): Game[] {
  return games.filter((game) => {
    const teamIds = [game.awayId, game.homeId];
    switch (filter.type) {
      case "all":
        return true;
      case "close":
        return isCloseAndLate(game);
      case "following":
        return teamIds.some((teamId) => followedTeamIds.has(teamId));
      case "top25":
        return teamIds.some((teamId) => getTeam(teamId).pollRank !== null);
      case "conference":
        return teamIds.some((teamId) => getTeam(teamId).conferenceId === filter.conferenceId);
    }
  });
}

/** The ids of the games whose teams meet more than once on their date. */
export function findDoubleheaderIds(
  games: readonly Pick<Game, "id" | "date" | "homeId" | "awayId" | "gameNumber">[],
): Set<string> {
  const getMatchupKey = (game: (typeof games)[number]) => `${game.date},${getTeamPairKey(game)}`;
  const repeatedKeys = new Set(games.filter((game) => game.gameNumber > 1).map(getMatchupKey));
  return new Set(
    games.filter((game) => repeatedKeys.has(getMatchupKey(game))).map((game) => game.id),
  );
}

/** The date among `dates` that is closest to `date` and differs from it. A tie goes to the later. */
export function findNearestDate(dates: readonly string[], date: string): string | null {
  const getDistance = (other: string) => Math.abs(Date.parse(other) - Date.parse(date));
  const otherDates = dates.filter((other) => other !== date);
  return (
    otherDates.sort((a, b) => getDistance(a) - getDistance(b) || b.localeCompare(a))[0] ?? null
  );
}

/**
 * Whether `game` belongs on the scoreboard of `date` at the time `now`. Today's also keeps an earlier
 * game that is live, and one that ended today until morning or for an hour, whichever is later.
 */
export function isListedOnDate(
  game: Pick<Game, "date" | "status" | "updatedAt">,
  date: string,
  now: number,
): boolean {
  if (game.date === date) return true;
  if (game.date > date || date !== getLocalDate(now) || game.status === "scheduled") return false;
  if (game.status === "live") return true;
  const isRecent =
    new Date(now).getHours() < MORNING_HOUR || now - Date.parse(game.updatedAt) < HOUR_MS;
  return getLocalDate(game.updatedAt) >= date && isRecent;
}
