import {
  formatGameStatus,
  formatMatchup,
  formatScoreLine,
  getWinningSide,
} from "@chalkline/core/games/gameStatus";
import type { Game, Side } from "@chalkline/core/schemas/games";
import type { BattingStats, PitchingStats } from "@chalkline/core/schemas/stats";
import { SPORT_LABELS } from "@chalkline/core/games/sports";
import { formatBattingLine, formatPitchingLine } from "@chalkline/core/stats/lineText";
import type { StakesDescription } from "@chalkline/core/tournaments/describeStakes";

import type { MessageContent } from "./messages";

export interface Matchup {
  game: Game;
  teamNames: Record<Side, string>;
  stakes: StakesDescription | null;
}

interface PlayerLine {
  name: string;
  type: "bat" | "pitch" | "field";
  stats: BattingStats & PitchingStats;
}

function buildBody({ sport }: Game, ...parts: (string | undefined)[]): string {
  return [SPORT_LABELS[sport], ...parts].filter(Boolean).join(" · ");
}

export function buildStartMessage({ game, teamNames, stakes }: Matchup): MessageContent {
  const gameLabel = game.gameNumber > 1 ? `Game ${game.gameNumber}` : "The game";
  return {
    kind: "gameStart",
    gameId: game.id,
    title: formatMatchup(game, teamNames.away, teamNames.home),
    body: buildBody(game, stakes?.text, `${gameLabel} is underway.`),
  };
}

export function buildScoringMessage(
  { game, teamNames }: Matchup,
  scoringSides: Side[],
  playText: string | undefined,
): MessageContent {
  const summary = `${scoringSides.map((side) => teamNames[side]).join(" and ")} scored.`;
  return {
    kind: "scoring",
    gameId: game.id,
    title: formatScoreLine(game, teamNames.away, teamNames.home),
    body: buildBody(game, formatGameStatus(game), playText ?? summary),
  };
}

export function buildFinalMessage({ game, teamNames, stakes }: Matchup): MessageContent {
  const winningSide = getWinningSide(game);
  const result = winningSide ? `${teamNames[winningSide]} wins.` : "The game ends in a tie.";
  return {
    kind: "final",
    gameId: game.id,
    title: `${formatGameStatus(game)}: ${formatScoreLine(game, teamNames.away, teamNames.home)}`,
    body: buildBody(game, stakes?.event, stakes?.detail ?? result),
  };
}

export function buildCorrectionMessage(matchup: Matchup): MessageContent {
  const finalMessage = buildFinalMessage(matchup);
  return { ...finalMessage, title: `Score corrected · ${finalMessage.title}` };
}

/** `lines` are one player's box lines. Returns null if they hold no statistic. */
export function buildPlayerLineMessage(
  matchup: Matchup,
  lines: PlayerLine[],
): MessageContent | null {
  const listStats = (type: PlayerLine["type"]) =>
    lines.filter((line) => line.type === type).map((line) => line.stats);
  const summaries = [
    ...listStats("bat").map((stats) => formatBattingLine(stats)),
    ...listStats("pitch").map((stats) => formatPitchingLine(stats)),
  ].filter(Boolean);
  if (!lines[0] || summaries.length === 0) return null;
  return {
    kind: "playerLine",
    gameId: matchup.game.id,
    title: lines[0].name,
    body: [...summaries, buildFinalMessage(matchup).title].join(" · "),
  };
}
