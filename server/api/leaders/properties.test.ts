import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import { postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";

const RUN_OPTIONS = { numRuns: 8 };
const NAMES = ["Sam Doe", "Al Roe", "Jo Pike"];
const MATCHUPS = [
  ["texas", "lsu"],
  ["lsu", "texas"],
  ["texas", "uc-davis"],
  ["uc-davis", "texas"],
];
const SUMMED_KEYS = { batting: ["AB", "H", "HR", "BB"], pitching: ["outs", "ER", "SO"] };

const battingArbitrary = fc
  .record({ outs: fc.nat(3), singles: fc.nat(2), HR: fc.nat(2), BB: fc.nat(1) })
  .map(({ outs, singles, HR, BB }) => ({ AB: outs + singles + HR, H: singles + HR, HR, BB }));
const pitchingArbitrary = fc.record({
  IP: fc.constantFrom("5.1", "7", "9"),
  ER: fc.nat(2),
  SO: fc.nat(9),
});

/** Each side has the first player, and some of the others. */
function buildSideArbitrary(side) {
  const buildLines = (type, statsArbitrary) =>
    fc
      .array(statsArbitrary, { minLength: 1, maxLength: NAMES.length })
      .map((lines) => lines.map((stats, index) => ({ side, type, name: NAMES[index], stats })));
  return [buildLines("bat", battingArbitrary), buildLines("pitch", pitchingArbitrary)];
}

/** Every value has the same games, so posting one corrects the one before. */
const seasonArbitrary = fc.tuple(
  ...MATCHUPS.map(([home, away], index) =>
    fc
      .record({
        neutral: fc.boolean(),
        conferenceGame: fc.boolean(),
        box: fc
          .tuple(...buildSideArbitrary("home"), ...buildSideArbitrary("away"))
          .map((groups) => groups.flat()),
      })
      .map((game) => ({ ...game, home, away, date: `2025-03-0${index + 1}` })),
  ),
);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function assertForEverySeason(checkSeason) {
  const property = fc.asyncProperty(seasonArbitrary, async (games) => {
    const results = await postFinals(server, ...games);
    expect(results.map(({ outcome }) => outcome)).toEqual(games.map(() => "applied"));
    await checkSeason(games);
  });
  return fc.assert(property, RUN_OPTIONS);
}

/** Each player's batting, summed from the posted `games` without the code under test. */
function sumPostedBatting(games) {
  return ["texas", "lsu", "uc-davis"].flatMap((team) => {
    const teamGames = games.filter((game) => [game.home, game.away].includes(team));
    return NAMES.map((name) => {
      const lines = teamGames.flatMap((game) =>
        game.box.filter(
          (line) => line.type === "bat" && line.name === name && game[line.side] === team,
        ),
      );
      const [AB, H, HR, BB] = SUMMED_KEYS.batting.map((key) =>
        sumBy(lines, ({ stats }) => stats[key]),
      );
      const isQualified =
        lines.length >= 0.75 * teamGames.length && AB + BB >= 2 * teamGames.length;
      return { teamId: `baseball-${team}`, name, HR: HR || null, AVG: isQualified ? H / AB : null };
    });
  });
}

test("splits add up to the season line", () =>
  assertForEverySeason(async () => {
    for (const player of (await server.getJson("/teams/baseball-texas/stats")).players) {
      const { splits } = await server.getJson(`/players/${player.id}/stats`);
      for (const [category, keys] of Object.entries(SUMMED_KEYS)) {
        for (const partition of [
          ["home", "away", "neutral"],
          ["conference", "nonConference"],
        ]) {
          const parts = splits[category].filter(({ split }) => partition.includes(split));
          for (const key of ["G", ...keys]) {
            expect(sumBy(parts, ({ line }) => line[key])).toBe(player[category][key] ?? 0);
          }
        }
      }
    }
  }));

test("a team's totals are the sums of its players' lines", () =>
  assertForEverySeason(async () => {
    const { players, totals } = await server.getJson("/teams/baseball-texas/stats");
    for (const [category, keys] of Object.entries(SUMMED_KEYS)) {
      for (const key of keys) {
        expect(totals[category][key]).toBe(sumBy(players, (player) => player[category][key] ?? 0));
      }
    }
  }));

test("the leaders follow every correction", () =>
  assertForEverySeason(async (games) => {
    for (const key of ["HR", "AVG"]) {
      const ranked = sumPostedBatting(games).filter((player) => player[key] !== null);
      const expected = ranked.map(({ teamId, name, [key]: value }) => {
        const rank = 1 + ranked.filter((other) => other[key] > value).length;
        return [rank, teamId, name, value].join();
      });
      const { leaders } = await server.getJson(`/leaders?sport=baseball&stat=batting.${key}`);
      const actual = leaders.map(({ rank, teamId, name, value }) =>
        [rank, teamId, name, value].join(),
      );
      expect(actual.toSorted()).toEqual(expected.toSorted());
    }
  }));
