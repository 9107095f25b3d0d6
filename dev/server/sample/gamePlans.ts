import { chunk } from "es-toolkit";

import { buildSourceKey } from "@chalkline/core/games/updates/sourceLinks";
import type { GameSnapshot } from "@chalkline/core/schemas/feed";

import { createSeasonInputs } from "../../../server/derived/seasonInputs/seasonInputs";
import { applyGameUpdates } from "../../../server/ingest/games/applyGameUpdates";
import type { DataContext } from "../../../server/platform/context";
import type { Database } from "../../../server/platform/database/schema";
import type { League } from "./league";
import { buildCurrentSnapshot, hasStarted, type PlannedGame } from "./plannedGame";

/** The name of the feed key, and of the source, of every sample game. */
export const SAMPLE_SOURCE_NAME = "simulator";
/** The seed imports games, and the live feed pushes them. */
export const SAMPLE_SOURCE_KEYS = [
  buildSourceKey({ name: SAMPLE_SOURCE_NAME, kind: "import" }),
  buildSourceKey({ name: SAMPLE_SOURCE_NAME, kind: "pushed" }),
];
const BATCH_SIZE = 250;

/** Games that are stored, and later replaced, together. */
export interface GamePlan {
  /** The prefix of the games' source ids. */
  id: string;
  league: League;
  games: PlannedGame[];
}

/** Each id changes whenever its plan's games do: `season` once a week, and `tournament` daily. */
export function getPlanIds({ season, weekends, conferenceFinalDate, regionalDate }: League) {
  return {
    season: `season:${season}:${weekends.length}:${conferenceFinalDate}/`,
    tournament: `tournament:${season}:${weekends.length}:${regionalDate}/`,
  };
}

/** Loads the finals of the regular season and the conference tournaments. */
export async function loadSeasonFinals(database: Database, league: League) {
  const { sport, season, conferenceFinalDate } = league;
  const finals = await createSeasonInputs(database, { sport, season }, []).loadFinals();
  return finals.filter(({ date }) => date <= conferenceFinalDate);
}
export type SeasonFinals = Awaited<ReturnType<typeof loadSeasonFinals>>;

/**
 * Yields, in batches, the snapshots that bring a plan's stored games up to `league.now`. It compares
 * with the database, so it also resumes after any interruption.
 */
export async function* generateDueSnapshots(
  database: Database,
  { id, league, games }: GamePlan,
  batchSize: number,
): AsyncGenerator<GameSnapshot[]> {
  const storedGames = await database
    .selectFrom("gameSourceIds")
    .innerJoin("games", "games.id", "gameId")
    .select(["sourceId", "status"])
    .where("source", "in", SAMPLE_SOURCE_KEYS)
    .where("games.sport", "=", league.sport)
    .where("sourceId", "like", `${id}%`)
    .execute();
  const statuses = new Map(storedGames.map(({ sourceId, status }) => [sourceId, status]));
  const dueGames = games
    .map((game) => ({ ...game, sourceId: id + game.sourceId }))
    .filter((game) => {
      const status = statuses.get(game.sourceId);
      return !status || status === "live" || (status === "scheduled" && hasStarted(game, league));
    });
  for (const batch of chunk(dueGames, batchSize)) {
    yield batch.map((game) => buildCurrentSnapshot(game, league));
  }
}

export async function storeGamePlan(context: DataContext, plan: GamePlan): Promise<void> {
  for await (const snapshots of generateDueSnapshots(context.database, plan, BATCH_SIZE)) {
    await applyGameUpdates(context, snapshots, { name: SAMPLE_SOURCE_NAME, kind: "import" });
  }
}
