import { groupBy } from "es-toolkit";
import { sql } from "kysely";

import type { Side } from "@chalkline/core/schemas/games";

import type { Database } from "../../platform/database/schema";
import { selectPollRank } from "../rankings/queries";
import { selectNextGame } from "./nextGames";
import { listRecapLines } from "./queries";
import type { RecapInput, RecapTeam } from "./writer/recapInput";

export interface StoredFinal extends RecapInput {
  gameId: string;
  finalizedAt: string | null;
}

function selectTeam(side: Side) {
  return sql<RecapTeam>`json_build_object(
    'name', ${sql.ref(`${side}.name`)},
    'nickname', ${sql.ref(`${side}.nickname`)},
    'pollRank', ${selectPollRank(`${side}.id`, "games.date")},
    'nextGame', ${selectNextGame(side)}
  )`;
}

/** Loads what the writer needs for those of `gameIds` that are final, in two queries. */
export async function loadRecapInputs(
  database: Database,
  gameIds: string[],
): Promise<StoredFinal[]> {
  const games = await database
    .selectFrom("games")
    .innerJoin("teams as home", "home.id", "games.homeId")
    .innerJoin("teams as away", "away.id", "games.awayId")
    .leftJoin("gamePlays", "gamePlays.gameId", "games.id")
    .select(["games.id as gameId", "date", "gameNumber", "finalizedAt", "homeRuns", "awayRuns"])
    .select(["inning", "scheduledInnings", "lineScore", "plays"])
    .select([selectTeam("home").as("home"), selectTeam("away").as("away")])
    .where("games.id", "in", gameIds)
    .where("status", "=", "final")
    .$narrowType<{ homeRuns: number; awayRuns: number }>()
    .execute();
  const linesByGame = groupBy(await listRecapLines(database, gameIds), ({ gameId }) => gameId);

  return games.map(({ home, away, homeRuns, awayRuns, plays, ...game }) => ({
    ...game,
    score: { home: homeRuns, away: awayRuns },
    teams: { home, away },
    lines: linesByGame[game.gameId] ?? [],
    plays: plays ?? [],
  }));
}
