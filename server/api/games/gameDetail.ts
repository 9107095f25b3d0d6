import { sumBy } from "es-toolkit";
import { sql } from "kysely";

import { formatInningsPitched } from "@chalkline/core/format/innings";
import type {
  BattingLine,
  FieldingLine,
  GameDetail,
  PitchingLine,
} from "@chalkline/core/schemas/gameDetail";

import { selectVerified } from "../../catalog/players/verification";
import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { findRecap } from "../../derived/recaps/queries";
import type { BoxLineRow } from "../../ingest/games/tables";

type StoredLine = Omit<BoxLineRow, "lineIndex"> & { name: string; verified: boolean };

function convertLine({
  type,
  decision,
  ...line
}: StoredLine): BattingLine | PitchingLine | FieldingLine {
  if (type !== "pitch") return { type, ...line };
  const { outs } = line.stats;
  const IP = outs === undefined ? undefined : formatInningsPitched(outs);
  return { type, decision, ...line, stats: { IP, ...line.stats } };
}

/** An update or a correction can change the score and leave an older line score behind. */
function hasContradictoryLineScore({ lineScore, homeRuns, awayRuns }: GameDetail["game"]): boolean {
  const contradicts = (runs: number | null, innings: (number | null)[] = []) =>
    runs !== null && innings.length > 0 && sumBy(innings, (inningRuns) => inningRuns ?? 0) !== runs;
  return (
    contradicts(homeRuns, lineScore?.home.innings) || contradicts(awayRuns, lineScore?.away.innings)
  );
}

/** Reads the game in one statement, so that score, box score and plays come from the same update. */
export async function loadGameDetail(database: Database, gameId: string): Promise<GameDetail> {
  // With a join, outdated table statistics make the planner read every player for each game.
  const boxLines = sql<StoredLine[]>`(
    select coalesce(json_agg(line), '[]') from (
      select
        game_id as "gameId", player_id as "playerId", side, type,
        (select name from players where id = player_id),
        number, position, starter, decision, stats, ${selectVerified("boxLines.playerId")}
      from box_lines
      where game_id = games.id
      order by side, type, line_index
    ) as line
  )`;
  const { plays, storedLines, ...game } = await database
    .selectFrom("games")
    .leftJoin("gamePlays", "gamePlays.gameId", "games.id")
    .select([...GAME_COLUMNS, "venue", "batter", "pitcher", "lineScore", "plays"])
    .select(boxLines.as("storedLines"))
    .where("id", "=", gameId)
    .executeTakeFirstOrThrow(() => createNotFoundError("game"));
  const lines = storedLines.map(convertLine);
  return {
    game: hasContradictoryLineScore(game) ? { ...game, lineScore: null } : game,
    box: lines.filter((line) => line.type !== "field"),
    fielding: lines.filter((line) => line.type === "field"),
    plays: (plays ?? []).map((play, index) => ({ id: `${gameId}-${index + 1}`, gameId, ...play })),
    recap: game.status === "final" ? await findRecap(database, gameId) : null,
  };
}
