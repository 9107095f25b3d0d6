import { groupBy } from "es-toolkit";

import { calculateSeasonLines } from "@chalkline/core/stats/seasonStats";

import { replaceRows } from "../../platform/database/replaceRows";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { SportSeason } from "../../catalog/seasons/seasons";
import type { RecalculationStep } from "../seasonInputs/seasonInputs";

/** Rebuilds the season stats of one team's players from the box lines of its finals. */
async function recalculateTeamPlayers(
  transaction: WriteTransaction,
  { sport, season }: SportSeason,
  teamId: string,
): Promise<void> {
  const { database } = transaction;
  const lines = await database
    .selectFrom("games")
    .innerJoin("boxLines", "boxLines.gameId", "games.id")
    .select(["gameId", "playerId", "type", "starter", "decision", "stats"])
    .where("season", "=", season)
    .where("status", "=", "final")
    .where((builder) =>
      builder.or([
        builder.and({ homeId: teamId, side: "home" }),
        builder.and({ awayId: teamId, side: "away" }),
      ]),
    )
    .execute();

  const decidedGameIds = new Set(lines.filter((line) => line.decision).map((line) => line.gameId));
  const linesByPlayer = groupBy(
    lines.map((line) => ({ isDecisionKnown: decidedGameIds.has(line.gameId), ...line })),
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
