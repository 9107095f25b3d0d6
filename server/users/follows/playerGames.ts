import { sql } from "kysely";

import { comparePlayingOrder } from "@chalkline/core/games/playingOrder";
import type { PlayerGame } from "@chalkline/core/schemas/follows";
import type { Game } from "@chalkline/core/schemas/games";
import { hasTeam } from "@chalkline/core/seasons/gameGroups";

import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";
import { getGameCutoffs } from "./gameCutoffs";
import { listFollows } from "./queries";

async function listTodayGames(database: Database, teamIds: string[], now: Date): Promise<Game[]> {
  const { today, liveCutoff } = getGameCutoffs(now);
  const games = await database
    .selectFrom("games")
    .select(GAME_COLUMNS)
    .where(sql<boolean>`(home_id = any(${teamIds}) or away_id = any(${teamIds}))`)
    .where((filter) =>
      filter.or([
        filter("date", "=", today),
        filter("date", ">", today).and("status", "=", "final"),
        filter("status", "=", "live").and("updatedAt", ">", liveCutoff),
      ]),
    )
    .execute();
  return games.sort(comparePlayingOrder);
}

/** Lists today's games of each followed player's team, with the player's line where there is one. */
export async function listPlayerGames(
  database: Database,
  userId: string,
  now: Date,
): Promise<PlayerGame[]> {
  const players = (await listFollows(database, userId)).flatMap(({ targetId, player }) =>
    player?.teamId ? { playerId: targetId, teamId: player.teamId } : [],
  );
  if (players.length === 0) return [];

  const games = await listTodayGames(
    database,
    players.map(({ teamId }) => teamId),
    now,
  );
  const lines = await database
    .selectFrom("settledLines")
    .select(["gameId", "playerId", "type", "stats", "decision"])
    .where("gameId", "=", sql<string>`any(${games.map(({ id }) => id)})`)
    .where("playerId", "=", sql<string>`any(${players.map(({ playerId }) => playerId)})`)
    .execute();

  return players.flatMap(({ playerId, teamId }) =>
    games
      .filter((game) => hasTeam(game, teamId))
      .map((game) => {
        const gameLines = lines.filter(
          (line) => line.gameId === game.id && line.playerId === playerId,
        );
        const pitchingLine = gameLines.find(({ type }) => type === "pitch");
        return {
          playerId,
          teamId,
          game,
          batting: gameLines.find(({ type }) => type === "bat")?.stats ?? null,
          pitching: pitchingLine?.stats ?? null,
          decision: game.status === "final" ? (pitchingLine?.decision ?? null) : null,
        };
      }),
  );
}
