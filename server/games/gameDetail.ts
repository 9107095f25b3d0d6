import { sumBy } from "es-toolkit";

import { formatInningsPitched } from "@chalkline/core/innings";
import type {
  BattingLine,
  FieldingLine,
  GameDetail,
  PitchingLine,
} from "@chalkline/core/schemas/games";

import { selectVerified } from "../claims/verification";
import type { Database } from "../database/schema";
import { createNotFoundError } from "../http/errors";
import { findRecap } from "../recaps/queries";
import { GAME_COLUMNS } from "./queries";

async function listBoxLines(
  database: Database,
  gameId: string,
): Promise<(BattingLine | PitchingLine | FieldingLine)[]> {
  const rows = await database
    .selectFrom("boxLines")
    .innerJoin("players", "players.id", "boxLines.playerId")
    .select(["gameId", "playerId", "side", "type", "name", "number", "position", "starter"])
    .select(["decision", "stats", selectVerified("players.id")])
    .where("gameId", "=", gameId)
    .orderBy("side")
    .orderBy("type")
    .orderBy("lineIndex")
    .execute();
  return rows.map(({ type, decision, ...line }) => {
    if (type !== "pitch") return { ...line, type };
    const { outs } = line.stats;
    const IP = outs === undefined ? undefined : formatInningsPitched(outs);
    return { ...line, type, decision, stats: { ...line.stats, IP } };
  });
}

/** An update or a correction can change the score and leave an older line score behind. */
function hasContradictoryLineScore({ lineScore, homeRuns, awayRuns }: GameDetail["game"]): boolean {
  const contradicts = (runs: number | null, innings: (number | null)[] = []) =>
    runs !== null && innings.length > 0 && sumBy(innings, (inningRuns) => inningRuns ?? 0) !== runs;
  return (
    contradicts(homeRuns, lineScore?.home.innings) || contradicts(awayRuns, lineScore?.away.innings)
  );
}

/** Reads from one snapshot, so that the score, box score and plays come from the same update. */
export function loadGameDetail(database: Database, gameId: string): Promise<GameDetail> {
  return database
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (snapshot) => {
      const { plays, ...game } = await snapshot
        .selectFrom("games")
        .leftJoin("gamePlays", "gamePlays.gameId", "games.id")
        .select([...GAME_COLUMNS, "venue", "batter", "pitcher", "lineScore", "plays"])
        .where("id", "=", gameId)
        .executeTakeFirstOrThrow(() => createNotFoundError("game"));
      const lines = await listBoxLines(snapshot, gameId);
      return {
        game: hasContradictoryLineScore(game) ? { ...game, lineScore: null } : game,
        box: lines.filter((line) => line.type !== "field"),
        fielding: lines.filter((line) => line.type === "field"),
        plays: (plays ?? []).map((play, index) => ({
          id: `${gameId}-${index + 1}`,
          gameId,
          ...play,
        })),
        recap: game.status === "final" ? await findRecap(snapshot, gameId) : null,
      };
    });
}
