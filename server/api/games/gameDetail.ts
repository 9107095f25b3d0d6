import { formatInningsPitched } from "@chalkline/core/format/innings";
import { hasStarted } from "@chalkline/core/games/gameStatus";
import type {
  BattingLine,
  FieldingLine,
  GameDetail,
  PitchingLine,
} from "@chalkline/core/schemas/gameDetail";
import type { SettledLine } from "@chalkline/core/stats/settleGame";

import { loadPregameProbability } from "../../derived/forecast/pregameProbability";
import { findRecap } from "../../derived/recaps/queries";
import { loadSettledGames } from "../../derived/scorebook/loadSettledGames";
import { findScoreCorrectionTime } from "../../derived/scorebook/scoreCorrections";
import type { Database } from "../../platform/database/schema";
import { loadLiveGame } from "./gameDetailLive";
import { listPlays } from "./gameDetailPlays";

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

/** Resolves to `null` if no game has `gameId`. */
export async function loadGameDetail(
  database: Database,
  gameId: string,
): Promise<GameDetail | null> {
  const [settled] = await loadSettledGames(database, [gameId]);
  if (!settled) return null;

  const { game, events, isBoxPartial } = settled;
  const isFinal = game.status === "final";
  const pregameProbability =
    hasStarted(game) || events.length > 0 ? await loadPregameProbability(database, game) : null;
  const [live, recap, scoreCorrectedAt] = await Promise.all([
    pregameProbability === null ? null : loadLiveGame(database, settled, pregameProbability),
    isFinal ? findRecap(database, settled) : null,
    isFinal ? findScoreCorrectionTime(database, gameId) : null,
  ]);
  const lines = settled.lines.map((line) => convertLine(line, gameId));
  return {
    game,
    box: lines.filter((line) => line.type !== "field"),
    fielding: lines.filter((line) => line.type === "field"),
    plays: pregameProbability === null ? [] : listPlays(settled, pregameProbability),
    live,
    pregameHomeWinProbability: pregameProbability,
    recap,
    isBoxPartial,
    scoreCorrectedAt,
  };
}
