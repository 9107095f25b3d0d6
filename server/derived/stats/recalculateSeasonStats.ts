import { groupBy } from "es-toolkit";
import { sql } from "kysely";

import type { Side } from "@chalkline/core/schemas/games";
import { calculateSeasonLines } from "@chalkline/core/stats/seasonStats";

import { replaceRows } from "../../platform/database/replaceRows";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { SportSeason } from "../../catalog/seasons/seasons";
import type { RecalculationStep } from "../seasonInputs/seasonInputs";

/** Rebuilds the season stats of one team's players from the settled lines of its finals. */
async function recalculateTeamPlayers(
  transaction: WriteTransaction,
  { sport, season }: SportSeason,
  teamId: string,
): Promise<void> {
  const { database } = transaction;
  const games = await database
    .selectFrom("games")
    .select(["id", "homeId", "awayId", "homeRuns", "awayRuns"])
    .where("season", "=", season)
    .where("status", "=", "final")
    .where("stage", "!=", "exhibition")
    .where((where) => where("homeId", "=", teamId).or("awayId", "=", teamId))
    .execute();
  const selectLines = (side: Side) => {
    const gameIds = games.filter((game) => game[`${side}Id`] === teamId).map((game) => game.id);
    return database
      .selectFrom("settledLines")
      .select(["gameId", "playerId", "type", "starter", "decision", "stats"])
      .where("gameId", "=", sql<string>`any(${gameIds})`)
      .where("side", "=", side);
  };
  const lines = await selectLines("home").unionAll(selectLines("away")).execute();

  const decidedGameIds = new Set([
    ...lines
      .filter((line) => line.decision === "W" || line.decision === "L")
      .map((line) => line.gameId),
    ...games.filter((game) => game.homeRuns === game.awayRuns).map((game) => game.id),
  ]);
  const linesByPlayer = groupBy(
    lines.map((line) => ({
      isDecisionKnown: line.decision !== null || decidedGameIds.has(line.gameId),
      ...line,
    })),
    (line) => line.playerId,
  );
  const rows = Object.entries(linesByPlayer).map(([playerId, playerLines]) => ({
    playerId,
    season,
    teamId,
    ...calculateSeasonLines(playerLines, sport),
  }));
  for (const { playerId } of await replaceRows(database, "seasonStats", { season, teamId }, rows)) {
    transaction.publish(`player:${playerId}`);
  }
}

export const recalculateSeasonStats: RecalculationStep = async (transaction, inputs) => {
  for (const teamId of inputs.changedTeamIds) {
    await recalculateTeamPlayers(transaction, inputs.scope, teamId);
  }
};
