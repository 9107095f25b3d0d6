import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { sql } from "kysely";

import { getRecordAtGame } from "@chalkline/core/games/gameTeam";
import type { Side } from "@chalkline/core/schemas/games";
import type { GameReport } from "@chalkline/core/stats/settleGame";

import type { Database } from "../../platform/database/schema";
import { loadPregameProbability } from "../forecast/pregameProbability";
import { selectPollRank } from "../rankings/queries";
import { loadSettledGames } from "../scorebook/loadSettledGames";
import { findNextGame, loadLaterSchedule } from "./nextGames";
import { buildRecapInput, type RecapInput, type RecapTeam } from "./writer/recapInput";

export interface StoredFinal extends RecapInput {
  gameId: string;
  finalizedAt: string | null;
  report: GameReport;
}

function selectTeam(side: Side) {
  return sql<Omit<RecapTeam, "record" | "nextGame">>`json_build_object(
    'name', ${sql.ref(`${side}.name`)},
    'nickname', ${sql.ref(`${side}.nickname`)},
    'pollRank', ${selectPollRank(`${side}.id`, "games.date")}
  )`;
}

/** Loads what the writer needs for those of `gameIds` that are final. */
export async function loadRecapInputs(
  database: Database,
  gameIds: string[],
): Promise<StoredFinal[]> {
  const settledGames = await loadSettledGames(database, gameIds);
  const finals = settledGames.filter(({ game }) => game.status === "final");
  const schedule = await loadLaterSchedule(
    database,
    finals.map(({ game }) => game),
  );
  const rows = await database
    .selectFrom("games")
    .innerJoin("teams as home", "home.id", "games.homeId")
    .innerJoin("teams as away", "away.id", "games.awayId")
    .select(["games.id as gameId", "finalizedAt"])
    .select([selectTeam("home").as("home"), selectTeam("away").as("away")])
    .where("games.id", "in", gameIds)
    .execute();

  const inputs = [];
  for (const { gameId, finalizedAt, ...teams } of rows) {
    const settled = finals.find(({ game }) => game.id === gameId);
    if (!settled) continue;
    await yieldToEventLoop();
    const buildTeam = (side: Side) => ({
      ...teams[side],
      record: getRecordAtGame(settled.game, side),
      nextGame: findNextGame(schedule, gameId, settled.game[`${side}Id`]),
    });
    const input = buildRecapInput(
      settled,
      { home: buildTeam("home"), away: buildTeam("away") },
      await loadPregameProbability(database, settled.game),
    );
    inputs.push({ gameId, finalizedAt, report: settled.report, ...input });
  }
  return inputs;
}
