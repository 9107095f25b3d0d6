import { countBy, range } from "es-toolkit";
import fc from "fast-check";
import { expect, it } from "vitest";

import { isExhibition, isInSeason } from "@chalkline/core/games/gameSeason";
import { SPORTS } from "@chalkline/core/games/sports";

import { createCalendar } from "./calendar";
import { buildCurrentSnapshot } from "./plannedGame";
import { planRemainingSeries } from "./remainingSeries";
import { planRegularSeason } from "./schedule";
import { FIELD_SIZE, playTournament } from "./tournament";

const TEAMS = range(306).map((index) => ({
  id: `baseball-team-${index}`,
  slug: `team-${index}`,
  name: `Team ${index}`,
  conferenceId: `conference-${Math.floor(index / 11)}`,
  strength: 0.5,
}));
const WEEKENDS = ["nonConference", "conference", "conference", "conference"];
const MAX_GAME_DURATION_MS = 3 * 3_600_000;

const momentArbitraries = [
  fc.date({ min: new Date("2026-01-01"), max: new Date("2028-01-01"), noInvalidDate: true }),
  fc.constantFrom("UTC", "America/Chicago", "Pacific/Honolulu", "Asia/Kolkata"),
];
const BOUNDARY_MOMENTS = [
  [new Date("2027-01-01T00:00:00Z"), "UTC"],
  [new Date("2026-12-31T23:59:59Z"), "UTC"],
  // The end of a 25-hour day.
  [new Date("2027-11-08T05:59:59Z"), "America/Chicago"],
];

function createLeague(now, timeZone, overrides) {
  const calendar = createCalendar(now, timeZone);
  return { ...calendar, sport: "baseball", teams: TEAMS, weekends: WEEKENDS, ...overrides };
}

function assertAtAnyMoment(predicate) {
  fc.assert(fc.property(...momentArbitraries, predicate), {
    numRuns: 6,
    examples: BOUNDARY_MOMENTS,
  });
}

function countLiveGames(games, league) {
  return games
    .filter(({ startTime }) => league.now - Date.parse(startTime) < MAX_GAME_DURATION_MS)
    .filter((game) => buildCurrentSnapshot(game, league).status === "live").length;
}

it.each(SPORTS)("has a live %s series at any moment, in any time zone", (sport) => {
  assertAtAnyMoment((now, timeZone) => {
    const league = createLeague(now, timeZone, { sport });
    const games = planRemainingSeries(league, TEAMS.slice(FIELD_SIZE));
    expect(countLiveGames(games, league)).toBeGreaterThanOrEqual(2);
  });
});

it("has a live regional game at any moment, in any time zone", () => {
  assertAtAnyMoment((now, timeZone) => {
    const league = createLeague(now, timeZone);
    const { games } = playTournament(league, league.regionalDate);
    expect(countLiveGames(games, league)).toBeGreaterThanOrEqual(1);
  });
});

it.each(["01-02", "04-10", "06-28", "07-20", "10-15", "12-27"])(
  "plans only games that count in the season, on 2027-%s",
  (monthDay) => {
    const teams = TEAMS.slice(0, 22);
    const league = createLeague(new Date(`2027-${monthDay}T12:00:00Z`), "UTC", { teams });
    const games = [...planRegularSeason(league), ...planRemainingSeries(league, teams)];
    expect(games.filter((game) => isExhibition(game) || !isInSeason(game, game.season))).toEqual(
      [],
    );
  },
);

it("pairs conference mates for exactly one three-game series", () => {
  const teams = TEAMS.slice(0, 21);
  const games = planRegularSeason(createLeague(new Date("2027-04-10"), "UTC", { teams }));
  const gameCounts = countBy(
    games.filter((game) => game.conferenceGame),
    ({ home, away }) => [home, away].sort().join(),
  );
  expect(new Set(Object.values(gameCounts))).toEqual(new Set([3]));
});
