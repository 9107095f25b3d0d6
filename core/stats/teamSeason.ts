import { groupBy } from "es-toolkit";

import type { Outcome } from "../games/results";
import type { Sport } from "../games/sports";
import type { TeamCoverage } from "../schemas/coverage";
import type { SeasonLines } from "../schemas/players";
import type { BattingStats } from "../schemas/stats";
import { sumTeamStats } from "./boxScore";
import {
  type Appearance,
  calculateSeasonBatting,
  calculateSeasonFielding,
  calculateSeasonLines,
  calculateSeasonPitching,
  type PitchingGameLine,
} from "./seasonStats";

export interface PlayerAppearance extends Appearance {
  playerId: string;
  /** The line with runners in scoring position. Null where the plays do not give it. */
  rispStats: BattingStats | null;
}

/** One team's side of a final. */
export interface TeamGame {
  date: string;
  outcome: Outcome;
  isBoxPartial: boolean;
  lines: PlayerAppearance[];
}

/** Adds `partialBoxCount` to a team's `seasonLines`, or with `playerId` to one player's. */
function markPartialBoxes(seasonLines: SeasonLines, games: TeamGame[], playerId?: string) {
  function markLine<Line>(seasonLine: Line, type: Appearance["type"]): Line {
    const isIncluded = (line: PlayerAppearance) =>
      line.type === type && (playerId === undefined || line.playerId === playerId);
    const partialGames = games.filter((game) => game.isBoxPartial && game.lines.some(isIncluded));
    if (partialGames.length === 0) return seasonLine;
    return { ...seasonLine, partialBoxCount: partialGames.length };
  }
  return {
    batting: markLine(seasonLines.batting, "bat"),
    pitching: markLine(seasonLines.pitching, "pitch"),
    fielding: markLine(seasonLines.fielding, "field"),
  };
}

export function calculatePlayerLines(games: TeamGame[], sport: Sport) {
  const linesByPlayer = groupBy(
    games.flatMap((game) => game.lines),
    (line) => line.playerId,
  );
  return Object.entries(linesByPlayer).map(([playerId, lines]) => ({
    playerId,
    ...markPartialBoxes(calculateSeasonLines(lines, sport), games, playerId),
  }));
}

function sumGame({ lines }: TeamGame, type: Appearance["type"]): Appearance["stats"] {
  return sumTeamStats(lines.filter((line) => line.type === type).map((line) => line.stats));
}

function sumStaff(game: TeamGame): PitchingGameLine {
  const decided = game.lines.filter((line) => line.type === "pitch" && line.isDecisionKnown);
  return {
    ...sumGame(game, "pitch"),
    GS: 1,
    W: Number(game.outcome === "W"),
    L: Number(game.outcome === "L"),
    SV: decided.length > 0 ? Number(decided.some((line) => line.decision === "S")) : undefined,
  };
}

/** A game in which any line lacks a figure counts as lacking it. */
export function calculateTeamTotals(games: TeamGame[], sport: Sport): SeasonLines {
  const totals = {
    batting: calculateSeasonBatting(games.map((game) => sumGame(game, "bat"))),
    pitching: calculateSeasonPitching(games.map(sumStaff), sport),
    fielding: calculateSeasonFielding(games.map((game) => sumGame(game, "field"))),
  };
  return markPartialBoxes(totals, games);
}

/** `games` are in playing order. */
export function calculateCoverage(games: TeamGame[]): TeamCoverage {
  const measureSpan = (spanGames: TeamGame[]) => ({
    gameCount: spanGames.length,
    lastDate: spanGames.at(-1)?.date ?? null,
  });
  const listCovered = (type: Appearance["type"]) =>
    games.filter((game) => !game.isBoxPartial && game.lines.some((line) => line.type === type));
  return {
    finals: measureSpan(games),
    batting: measureSpan(listCovered("bat")),
    pitching: measureSpan(listCovered("pitch")),
    fielding: measureSpan(listCovered("field")),
  };
}
