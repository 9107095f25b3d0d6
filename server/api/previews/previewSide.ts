import { getOutcome, isCountedFinal } from "@chalkline/core/games/results";
import { getTeamScore, summarizeFinals } from "@chalkline/core/games/teamScore";
import { INITIAL_RATING } from "@chalkline/core/rankings/powerIndex";
import { buildStanding } from "@chalkline/core/rankings/standings";
import type { Game, Side } from "@chalkline/core/schemas/games";
import type { PreviewSide } from "@chalkline/core/schemas/preview";
import { hasTeam } from "@chalkline/core/seasons/gameGroups";

import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
import { loadTeamLeaders } from "../../derived/stats/teamLeaders";
import type { Database } from "../../platform/database/schema";

const RECENT_GAME_COUNT = 5;
const LEADER_STATS = [
  "batting.AVG",
  "batting.HR",
  "batting.RBI",
  "pitching.ERA",
  "pitching.SO",
] as const;

async function findRatingBefore(database: Database, { season, date }: Game, teamId: string) {
  const ranking = await database
    .selectFrom("rankings")
    .select("rating")
    .where((where) => where.and({ teamId, season, system: "power" }))
    .where("date", "<", date)
    .orderBy("date", "desc")
    .limit(1)
    .executeTakeFirst();
  return ranking?.rating ?? INITIAL_RATING;
}

/** The overall record comes from `game.pregame` where it exists, because that follows the NCAA's. */
function calculateStanding(game: Game, side: Side, finals: Game[]) {
  const teamId = game[`${side}Id`];
  const results = finals.map((final) => {
    const { teamRuns, opponentRuns } = getTeamScore(final, teamId);
    return {
      outcome: getOutcome(teamRuns ?? 0, opponentRuns ?? 0),
      isConferenceGame: final.conferenceGame === true,
    };
  });
  const standing = buildStanding(teamId, results);
  if (!game.pregame) return standing;
  const [wins, losses, ties] = game.pregame[`${side}Record`];
  return { ...standing, wins, losses, ties };
}

/** One side of `game`, from `earlierFinals`, which are in playing order. */
export async function loadPreviewSide(
  database: Database,
  game: Game,
  side: Side,
  earlierFinals: Game[],
): Promise<PreviewSide> {
  const { season } = game;
  const teamId = game[`${side}Id`];
  const finals = earlierFinals
    .filter(isCountedFinal)
    .filter((final) => final.season === season && hasTeam(final, teamId));
  const [{ conferenceId, divisionOne }, rating, leaders] = await Promise.all([
    selectSeasonTeams(database, game).where("teams.id", "=", teamId).executeTakeFirstOrThrow(),
    findRatingBefore(database, game, teamId),
    loadTeamLeaders(database, teamId, finals, LEADER_STATS),
  ]);
  const { runsScored, runsAllowed } = summarizeFinals(finals, teamId);
  return {
    standing: { ...calculateStanding(game, side, finals), season, conferenceId },
    rating: divisionOne ? rating : null,
    runsPerGame:
      finals.length > 0
        ? { scored: runsScored / finals.length, allowed: runsAllowed / finals.length }
        : null,
    recentGames: finals.slice(-RECENT_GAME_COUNT).reverse(),
    leaders,
  };
}
