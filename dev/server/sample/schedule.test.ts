import fc from "fast-check";
import { expect, it } from "vitest";

import { SPORTS } from "@chalkline/core/games/sports";

import { createCalendar } from "./calendar";
import { buildCurrentSnapshot } from "./plannedGame";
import { planRegularGames } from "./schedule";

const teams = Array.from({ length: 306 }, (_, index) => ({
  id: `team-${index}`,
  slug: `team-${index}`,
  name: `Team ${index}`,
  conferenceName: `Conference ${index % 29}`,
  strength: 0.5,
}));

function planToday(sport, now, timeZone) {
  const league = { ...createCalendar(now, timeZone), sport, teams };
  const games = planRegularGames(league, league.today, new Set());
  return games.map((game) => buildCurrentSnapshot(game, league));
}

it("has several live games at any moment, in any time zone", () => {
  const property = fc.property(
    fc.constantFrom(...SPORTS),
    fc.date({ min: new Date("2026-01-01"), max: new Date("2028-01-01"), noInvalidDate: true }),
    fc.constantFrom("UTC", "America/Chicago", "Pacific/Honolulu", "Asia/Kolkata"),
    (sport, now, timeZone) => {
      const liveGames = planToday(sport, now, timeZone).filter(({ status }) => status === "live");
      expect(liveGames.length).toBeGreaterThanOrEqual(3);
    },
  );
  const examples = [
    ["softball", new Date("2027-01-01T00:00:00Z"), "UTC"],
    ["softball", new Date("2027-12-31T23:59:59Z"), "UTC"],
    // The end of a 25-hour day.
    ["softball", new Date("2027-11-08T05:59:59Z"), "America/Chicago"],
  ];
  fc.assert(property, { numRuns: 30, examples });
});

it("gives every team a game today", () => {
  const games = planToday("baseball", new Date("2027-04-10T12:00:00Z"), "UTC");
  expect(new Set(games.flatMap(({ home, away }) => [home, away])).size).toBe(teams.length);
});
