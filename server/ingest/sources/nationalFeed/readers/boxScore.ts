import { partition, sumBy } from "es-toolkit";

import type { BoxLineUpdate, PlayerReference } from "@chalkline/core/schemas/feed";
import type { Side } from "@chalkline/core/schemas/games";

import { boxScoreReplySchema, type ReportedPlayer, type ReportedTeam } from "./boxScoreReply";
import type { Score } from "./gameState";
import { formatPlayerName } from "./playerName";
import {
  readBattingStats,
  readDecision,
  readFieldingStats,
  readPitchingStats,
} from "./playerStats";

interface BoxScore {
  box: BoxLineUpdate[];
  roster: PlayerReference[];
}

type RunColumn = "R" | "RBI" | "ER";

function readPlayerReference(player: ReportedPlayer, side: Side): PlayerReference {
  return {
    side,
    name: formatPlayerName(player.firstName, player.lastName),
    number: player.number || undefined,
    position: player.position.toUpperCase() || undefined,
  };
}

/** A relief pitcher can have a pitching line although `participated` is false. */
function hasPlayed(player: ReportedPlayer): boolean {
  return player.participated !== false || player.pitcherStats !== undefined;
}

/** Makes each of `columns` unknown in all `lines` if it adds up to more than `teamRuns`. */
function deleteExcessColumns(
  lines: { stats: Partial<Record<RunColumn, number>> }[],
  columns: RunColumn[],
  teamRuns: number,
): void {
  for (const column of columns) {
    if (sumBy(lines, (line) => line.stats[column] ?? 0) <= teamRuns) continue;
    for (const line of lines) delete line.stats[column];
  }
}

function readTeamLines(team: ReportedTeam, side: Side, score: Score): BoxLineUpdate[] {
  const participants = team.playerStats.filter(hasPlayed);
  const [starters, substitutes] = partition(participants, (player) => player.starter === true);
  const players = [...starters, ...substitutes];
  const readLineBase = (player: ReportedPlayer) => ({
    ...readPlayerReference(player, side),
    starter: player.starter,
  });

  const batting = players.flatMap((player) => {
    const stats = readBattingStats(player, team);
    return stats ? { ...readLineBase(player), type: "bat" as const, stats } : [];
  });
  const pitching = players.flatMap((player) => {
    const stats = readPitchingStats(player, team);
    const decision = readDecision(player);
    return stats ? { ...readLineBase(player), type: "pitch" as const, decision, stats } : [];
  });
  const fielding = players.flatMap((player) => {
    const stats = readFieldingStats(player);
    return stats ? { ...readLineBase(player), type: "field" as const, stats } : [];
  });

  deleteExcessColumns(batting, ["R", "RBI"], score[side]);
  deleteExcessColumns(pitching, ["R", "ER"], side === "home" ? score.away : score.home);
  return [...batting, ...pitching, ...fielding];
}

/** Reads the reply of `/game/:id/boxscore`. Returns null unless both sides have lines. */
export function readBoxScore(reply: unknown, score: Score): BoxScore | null {
  const { teams: sidesByTeamId, teamBoxscore } = boxScoreReplySchema.parse(reply);
  const boxScore: BoxScore = { box: [], roster: [] };
  for (const side of ["away", "home"] as const) {
    const team = teamBoxscore.find(({ teamId }) => sidesByTeamId.get(teamId) === side);
    if (!team) return null;
    const lines = readTeamLines(team, side, score);
    if (lines.length === 0) return null;
    const unusedPlayers = team.playerStats.filter((player) => !hasPlayed(player));
    boxScore.box.push(...lines);
    boxScore.roster.push(...unusedPlayers.map((player) => readPlayerReference(player, side)));
  }
  return boxScore;
}
