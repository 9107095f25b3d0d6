import type { GameSnapshot } from "@chalkline/core/schemas/feed";
import { buildTeamId } from "@chalkline/core/games/sports";

import type { Database } from "../../../server/platform/database/schema";
import { findChampionship, planChampionshipGames, type Championship } from "./championship";
import type { League } from "./league";
import { buildCurrentSnapshot, buildSourceId, type PlannedGame } from "./plannedGame";
import { planRegularGames } from "./schedule";

/** The name of the feed key, and of the source, of every sample game. */
export const SAMPLE_SOURCE_NAME = "simulator";

async function loadStoredGames(database: Database, league: League, dates: string[]) {
  const games = await database
    .selectFrom("games")
    .select(["date", "homeId", "awayId", "gameNumber", "season", "status", "startTime"])
    .where("sport", "=", league.sport)
    .where("date", "in", [league.today, ...dates])
    .execute();
  return new Map(games.map((game) => [buildSourceId(game), game]));
}

function conflictsWithChampionship(game: PlannedGame, championship: Championship | null): boolean {
  if (!championship || game.date < championship.openingDate) return false;
  return [game.home, game.away].some((slug) =>
    championship.teamIds.includes(buildTeamId(game.sport, slug)),
  );
}

/**
 * Returns the snapshots that bring the championship series and the games of `dates` up to
 * `league.now`. It compares with the stored games, so it also resumes after any interruption.
 */
export async function listDueSnapshots(
  database: Database,
  league: League,
  dates: string[],
): Promise<GameSnapshot[]> {
  const championship = await findChampionship(database, league.sport);
  const seriesGames = championship
    ? await planChampionshipGames(database, league, championship)
    : [];
  const seriesDates = seriesGames.map((game) => game.date);
  const storedGames = await loadStoredGames(database, league, [...dates, ...seriesDates]);
  const storedSourceIds = new Set(storedGames.keys());
  const regularGames = dates
    .flatMap((date) => planRegularGames(league, date, storedSourceIds))
    .filter(
      (game) =>
        storedSourceIds.has(game.sourceId) || !conflictsWithChampionship(game, championship),
    );

  return [...seriesGames, ...regularGames].flatMap((game) => {
    const stored = storedGames.get(game.sourceId);
    if (!stored || stored.season !== game.season) return buildCurrentSnapshot(game, league);
    if (stored.status !== "scheduled" && stored.status !== "live") return [];

    const snapshot = buildCurrentSnapshot(game, league);
    const isUnchanged = snapshot.status === "scheduled" && stored.startTime === game.startTime;
    return isUnchanged ? [] : snapshot;
  });
}
