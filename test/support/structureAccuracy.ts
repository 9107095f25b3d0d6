import { meanBy } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";
import { isCountedFinal } from "@chalkline/core/games/results";
import { calculateStandings } from "@chalkline/core/rankings/standings";
import { inferSeasonStructure } from "@chalkline/core/seasons/inferSeasonStructure";

import { removeResult } from "./unlabelledSeasons";

/** Infers the structure of a season from `unlabelledSeasons`. Each game keeps its labelled `row`. */
export function inferGameLabels({ games, league }) {
  const rows = new Map(games.map((game) => [game.id, game.row]));
  return inferSeasonStructure(games, league).map((game) => ({ ...game, row: rows.get(game.id) }));
}

export function measureLabel(games, isExpected, isClaimed) {
  const expectedCount = games.filter(isExpected).length;
  const claimedCount = games.filter(isClaimed).length;
  const foundCount = games.filter(isExpected).filter(isClaimed).length;
  const recall = foundCount / expectedCount;
  return { expectedCount, claimedCount, foundCount, recall, precision: foundCount / claimedCount };
}

/** Maps each team id to its conference record, as in "14-10". */
export function calculateConferenceRecords(games) {
  const standings = calculateStandings(games.filter(isCountedFinal), new Map());
  return new Map(standings.map((row) => [row.teamId, `${row.confWins}-${row.confLosses}`]));
}

export function listWrongTeamIds(games, expectedRecords) {
  const records = calculateConferenceRecords(games);
  return [...expectedRecords.keys()].filter(
    (teamId) => records.get(teamId) !== expectedRecords.get(teamId),
  );
}

/**
 * Infers the season at the end of each of its dates, from the results so far and the games of the
 * next `lookaheadDays`. Each date's conference records are compared with the whole season's labels.
 */
export function replaySeason({ games, league }, lookaheadDays) {
  const settledGames = inferSeasonStructure(games, league);
  return [...new Set(settledGames.map((game) => game.date))].map((date) => {
    const lastKnownDate = addDays(date, lookaheadDays);
    const knownGames = games
      .filter((game) => game.date <= lastKnownDate)
      .map((game) => (game.date > date ? removeResult(game) : game));
    const expectedRecords = calculateConferenceRecords(
      settledGames.filter((game) => game.date <= date),
    );
    const inferredGames = inferSeasonStructure(knownGames, league);
    return {
      date,
      wrongTeamIds: listWrongTeamIds(inferredGames, expectedRecords),
    };
  });
}

/** The mean absolute error of each team's count of neutral Division I finals. */
export function measureNeutralCountError(
  games,
  expectedCounts,
  teamIds = [...expectedCounts.keys()],
) {
  const neutralTeamIds = games
    .filter((game) => isCountedFinal(game) && game.neutral)
    .map((game) => [game.homeId, game.awayId])
    .filter((pair) => pair.every((teamId) => expectedCounts.has(teamId)))
    .flat();
  return meanBy(teamIds, (teamId) =>
    Math.abs(neutralTeamIds.filter((id) => id === teamId).length - expectedCounts.get(teamId)),
  );
}
