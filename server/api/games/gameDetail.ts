import { sql } from "kysely";

import { formatInningsPitched } from "@chalkline/core/format/innings";
import type {
  BattingLine,
  FieldingLine,
  GameDetail,
  PitchingLine,
} from "@chalkline/core/schemas/gameDetail";
import type { Play } from "@chalkline/core/schemas/plays";
import type { SettledEvent, SettledLine } from "@chalkline/core/stats/settleGame";

import { selectVerified } from "../../catalog/players/verification";
import { findRecap } from "../../derived/recaps/queries";
import { loadSettledGames } from "../../derived/scorebook/loadSettledGames";
import { findScoreCorrectionTime } from "../../derived/scorebook/scoreCorrections";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";

function convertLine(
  { type, decision, countedKeys, ...fields }: SettledLine,
  gameId: string,
  verified: boolean,
): BattingLine | PitchingLine | FieldingLine {
  const line = { gameId, verified, ...fields, ...(countedKeys.length > 0 && { countedKeys }) };
  if (type !== "pitch") return { type, ...line };
  const { outs } = line.stats;
  const IP = outs === undefined ? undefined : formatInningsPitched(outs);
  return { type, decision, ...line, stats: { IP, ...line.stats } };
}

function convertEvent(event: SettledEvent, gameId: string, index: number): Play {
  return {
    id: `${gameId}-${index + 1}`,
    gameId,
    seq: event.seq,
    inning: event.inning,
    half: event.half,
    text: event.text,
    homeRuns: event.homeRuns,
    awayRuns: event.awayRuns,
    outsBefore: event.outsBefore,
    basesBefore: event.basesBefore,
    batterId: event.batter?.playerId ?? null,
    pitcherId: event.pitcher?.playerId ?? null,
    result: event.result,
  };
}

async function listVerifiedIds(database: Database, lines: SettledLine[]): Promise<string[]> {
  const playerIds = lines.flatMap((line) => line.playerId ?? []);
  const players = await database
    .selectFrom("players")
    .select(["id", selectVerified("players.id")])
    .where("id", "=", sql<string>`any(${playerIds})`)
    .execute();
  return players.filter((player) => player.verified).map((player) => player.id);
}

export async function loadGameDetail(database: Database, gameId: string): Promise<GameDetail> {
  const [settled] = await loadSettledGames(database, [gameId]);
  if (!settled) throw createNotFoundError("game");

  const { game, events, isBoxPartial } = settled;
  const isFinal = game.status === "final";
  const [verifiedIds, recap, scoreCorrectedAt] = await Promise.all([
    listVerifiedIds(database, settled.lines),
    isFinal ? findRecap(database, settled) : null,
    isFinal ? findScoreCorrectionTime(database, gameId) : null,
  ]);
  const lines = settled.lines.map((line) =>
    convertLine(line, gameId, line.playerId !== null && verifiedIds.includes(line.playerId)),
  );
  return {
    game,
    box: lines.filter((line) => line.type !== "field"),
    fielding: lines.filter((line) => line.type === "field"),
    plays: events.map((event, index) => convertEvent(event, gameId, index)),
    recap,
    isBoxPartial,
    scoreCorrectedAt,
  };
}
