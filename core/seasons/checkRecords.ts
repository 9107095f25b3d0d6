import { sortBy } from "es-toolkit";

import { findLoserId, isCountedFinal } from "../games/results";
import { findRecordDifferences, type OfficialRecord } from "../rankings/records";
import type { LikelyGame, TeamCheck } from "../schemas/dataCheck";
import type { RecordDifference } from "../schemas/teams";
import { groupGamesByTeam, hasTeam } from "./gameGroups";
import type { StructuredGame } from "./inferSeasonStructure";

type Differences = ReadonlyMap<string, RecordDifference>;
type RecordField = "wins" | "losses";

/** A scoreboard row that names only one of its teams. */
type OpponentlessRow = Pick<LikelyGame, "date" | "homeId" | "awayId">;

/** A doubled row follows its original within this many games, as when a doubleheader is doubled. */
const RECENT_GAME_COUNT = 2;

/** Positive if the stored games lack results of this kind, negative if they have too many. */
function countMissing(difference: RecordDifference | undefined, field: RecordField): number {
  return difference ? difference.official[field] - difference.counted[field] : 0;
}

function isSameResult(first: StructuredGame, second: StructuredGame): boolean {
  const getRuns = (game: StructuredGame, teamId: string) =>
    game.homeId === teamId ? game.homeRuns : game.awayRuns;
  return [first.homeId, first.awayId].every(
    (teamId) => hasTeam(second, teamId) && getRuns(first, teamId) === getRuns(second, teamId),
  );
}

/** Returns a function that tells why a game may be wrong. Both of its teams' records must agree. */
function createReasonFinder(differences: Differences, officialTeamIds: ReadonlySet<string>) {
  const mayLack = (teamId: string, field: RecordField) =>
    !officialTeamIds.has(teamId) || countMissing(differences.get(teamId), field) > 0;
  const mayExceed = (teamId: string, field: RecordField) =>
    !officialTeamIds.has(teamId) || countMissing(differences.get(teamId), field) < 0;

  return (game: StructuredGame, recentGames: StructuredGame[]): LikelyGame["reason"] | null => {
    const { homeId, awayId, status, series } = game;
    const lacksMeeting =
      (mayLack(homeId, "wins") && mayLack(awayId, "losses")) ||
      (mayLack(homeId, "losses") && mayLack(awayId, "wins"));
    if (status !== "final") return lacksMeeting && status !== "cancelled" ? "unplayed" : null;

    const loserId = findLoserId(game);
    if (loserId === null) return null;
    const winnerId = loserId === homeId ? awayId : homeId;
    const excesses = [mayExceed(winnerId, "wins"), mayExceed(loserId, "losses")];
    const isRepeat = recentGames.some((recentGame) => isSameResult(game, recentGame));
    // One team's missing game can hide its half of a doubled one.
    if (excesses.includes(true) && isRepeat) return "doubled";
    if (!excesses.includes(false)) return "disputed";

    const endsShortSeries =
      game.conferenceGame && series?.gameCount === 2 && series.gameNumber === 2;
    return lacksMeeting && endsShortSeries ? "short_series" : null;
  };
}

function countDifferingGames(difference: RecordDifference): number {
  return Math.abs(countMissing(difference, "wins")) + Math.abs(countMissing(difference, "losses"));
}

/**
 * Lists the teams whose official record differs from their `games`, which are in playing order,
 * each with the games that may explain the difference.
 */
export function checkRecords(
  games: StructuredGame[],
  officialRecords: OfficialRecord[],
  opponentlessRows: OpponentlessRow[],
): TeamCheck[] {
  const differences = findRecordDifferences(games.filter(isCountedFinal), officialRecords);
  const findReason = createReasonFinder(
    differences,
    new Set(officialRecords.map(({ teamId }) => teamId)),
  );
  const gamesByTeam = groupGamesByTeam(games.filter((game) => game.stage !== "exhibition"));

  const checks = [...differences.values()].map((difference) => {
    const { teamId, throughDate } = difference;
    const teamGames = gamesByTeam.get(teamId) ?? [];
    const storedGames = teamGames.flatMap((game, index): LikelyGame[] => {
      const reason = findReason(game, teamGames.slice(0, index).slice(-RECENT_GAME_COUNT));
      const { id, date, homeId, awayId } = game;
      return reason
        ? [{ reason, gameId: reason === "short_series" ? null : id, date, homeId, awayId }]
        : [];
    });
    const lacksGames =
      countMissing(difference, "wins") > 0 || countMissing(difference, "losses") > 0;
    const unstoredGames = opponentlessRows
      .filter(({ homeId, awayId }) => lacksGames && [homeId, awayId].includes(teamId))
      .map(({ date, homeId, awayId }): LikelyGame => ({
        reason: "unknown_opponent",
        gameId: null,
        date,
        homeId,
        awayId,
      }));
    // A doubled game explains the excess for which the teams' other meetings would be disputed.
    const hasDoubledGame = storedGames.some(({ reason }) => reason === "doubled");
    const likelyGames = [...storedGames, ...unstoredGames].filter(
      ({ date, reason }) => date <= throughDate && !(hasDoubledGame && reason === "disputed"),
    );
    return { ...difference, likelyGames: sortBy(likelyGames, ["date"]) };
  });
  return sortBy(checks, [(check) => -countDifferingGames(check), "teamId"]);
}
