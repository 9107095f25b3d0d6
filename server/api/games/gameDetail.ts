import { formatInningsPitched } from "@chalkline/core/format/innings";
import type {
  BattingLine,
  FieldingLine,
  GameDetail,
  PitchingLine,
} from "@chalkline/core/schemas/gameDetail";
import type { Play } from "@chalkline/core/schemas/plays";
import type { SettledEvent, SettledLine } from "@chalkline/core/stats/settleGame";

import { findRecap } from "../../derived/recaps/queries";
import { loadSettledGames } from "../../derived/scorebook/loadSettledGames";
import { findScoreCorrectionTime } from "../../derived/scorebook/scoreCorrections";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";

function convertLine(
  { type, decision, countedKeys, ...fields }: SettledLine,
  gameId: string,
): BattingLine | PitchingLine | FieldingLine {
  const line = { gameId, ...fields, ...(countedKeys.length > 0 && { countedKeys }) };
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

export async function loadGameDetail(database: Database, gameId: string): Promise<GameDetail> {
  const [settled] = await loadSettledGames(database, [gameId]);
  if (!settled) throw createNotFoundError("game");

  const { game, events, isBoxPartial } = settled;
  const isFinal = game.status === "final";
  const [recap, scoreCorrectedAt] = await Promise.all([
    isFinal ? findRecap(database, settled) : null,
    isFinal ? findScoreCorrectionTime(database, gameId) : null,
  ]);
  const lines = settled.lines.map((line) => convertLine(line, gameId));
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
