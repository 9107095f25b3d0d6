import { range } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";
import { inferSeasonStructure } from "@chalkline/core/seasons/inferSeasonStructure";

export const UNPLAYED = { status: "scheduled", homeRuns: null, awayRuns: null };
export const AWAY_WIN = { homeRuns: 2, awayRuns: 5 };

/** An unlabelled 5–2 home win, as `inferSeasonStructure` reads it. */
export function buildReportedGame(date, awayId, homeId, overrides = {}) {
  return {
    id: [date, awayId, homeId, overrides.gameNumber ?? 1].join("/"),
    date,
    startTime: null,
    gameNumber: 1,
    sourceOrder: null,
    homeId,
    awayId,
    status: "final",
    homeRuns: 5,
    awayRuns: 2,
    venue: null,
    reportedStage: null,
    reportedNeutral: null,
    reportedConferenceGame: null,
    reportedPostseason: null,
    ...overrides,
  };
}

/** Teams e1 to e8 are in one conference, and w1 to w8 in another. x1 to x8 are independents. */
const CONFERENCE_IDS = new Map(
  Object.entries({ e: "east", w: "west", x: null }).flatMap(([prefix, conferenceId]) =>
    range(1, 9).map((number) => [`${prefix}${number}`, conferenceId]),
  ),
);

/** One game on each of `dates` for each "away@home" in `matchups`, which spaces separate. */
export function buildGames(dates, matchups, overrides) {
  return [dates]
    .flat()
    .flatMap((date) =>
      matchups
        .split(" ")
        .map((matchup) => buildReportedGame(date, ...matchup.split("@"), overrides)),
    );
}

/** Three-game series that start on `date`. */
export function buildSeries(date, matchups, overrides) {
  return buildGames(
    [0, 1, 2].map((offset) => addDays(date, offset)),
    matchups,
    overrides,
  );
}

export function inferGames(...gameLists) {
  return inferSeasonStructure(gameLists.flat(), {
    sport: "baseball",
    conferenceIds: CONFERENCE_IDS,
  });
}

/** The inferred `field` of each of `games`, in their order, in a season that also has `otherGames`. */
export function inferField(field, games, ...otherGames) {
  const settledGames = inferGames(games, ...otherGames);
  return games.map(({ id }) => settledGames.find((game) => game.id === id)[field]);
}
