import { meanBy, sum, sumBy } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { gameSnapshotSchema } from "@chalkline/core/schemas/feed";
import { SPORTS } from "@chalkline/core/games/sports";

import { getRoster } from "./rosters";
import { simulateGame } from "./simulateGame";

const OPPONENTS = [
  ["home", "away"],
  ["away", "home"],
];
const updatedAt = new Date("2025-03-01T20:00:00Z");

function simulate(sport, seed, pitchCount = Infinity) {
  const matchup = { sourceId: `g${seed}`, sport, date: "2025-03-01", home: "lsu", away: "texas" };
  return simulateGame(matchup, { pitchCount, updatedAt });
}

const sportArbitrary = fc.constantFrom(...SPORTS);
const anySnapshot = fc
  .tuple(sportArbitrary, fc.nat(), fc.nat(450))
  .map((parameters) => simulate(...parameters));
const liveSnapshot = anySnapshot.filter(({ status }) => status === "live");
const finalSnapshot = fc
  .tuple(sportArbitrary, fc.nat())
  .map(([sport, seed]) => simulate(sport, seed));

function assertForAll(arbitrary, check) {
  fc.assert(
    fc.property(arbitrary, (snapshot) => void check(snapshot)),
    { numRuns: 400 },
  );
}

function sumStat(snapshot, side, type, stat) {
  const lines = snapshot.box.filter((line) => line.side === side && line.type === type);
  return sumBy(lines, (line) => line.stats[stat]);
}

describe("a snapshot after any pitch", () => {
  it("satisfies the feed's schema", () => {
    assertForAll(anySnapshot, (game) => expect(gameSnapshotSchema.parse(game)).toEqual(game));
  });

  it("has the same runs in the score, line score, plays and box", () => {
    assertForAll(anySnapshot, (game) => {
      for (const [side, opponent] of OPPONENTS) {
        const runs = game[`${side}Runs`];
        expect(sum(game.lineScore[side].innings)).toBe(runs);
        expect(game.plays.at(-1)?.[`${side}Runs`] ?? 0).toBe(runs);
        expect(sumStat(game, side, "bat", "R")).toBe(runs);
        expect(sumStat(game, opponent, "pitch", "R")).toBe(runs);
      }
    });
  });

  it("describes every run in the play text", () => {
    assertForAll(anySnapshot, (game) => {
      const runCount = sumBy(game.plays, ({ text }) => text.match(/scored|homered/g)?.length ?? 0);
      expect(runCount).toBe(game.homeRuns + game.awayRuns);
    });
  });

  it("has the same hits and errors in the line score and the box", () => {
    assertForAll(anySnapshot, (game) => {
      for (const [side, opponent] of OPPONENTS) {
        expect(sumStat(game, side, "bat", "H")).toBe(game.lineScore[side].hits);
        expect(sumStat(game, opponent, "pitch", "H")).toBe(game.lineScore[side].hits);
        expect(sumStat(game, side, "field", "E")).toBe(game.lineScore[side].errors);
      }
    });
  });

  it("has one putout for each out pitched", () => {
    assertForAll(anySnapshot, (game) => {
      for (const [side] of OPPONENTS) {
        expect(sumStat(game, side, "field", "PO")).toBe(sumStat(game, side, "pitch", "outs"));
      }
    });
  });

  it("has as many outs pitched as the inning and outs imply", () => {
    assertForAll(liveSnapshot, (game) => {
      const defense = game.half === "top" ? "home" : "away";
      expect(sumStat(game, defense, "pitch", "outs")).toBe((game.inning - 1) * 3 + game.outs);
    });
  });

  it("accounts for each batter of the half inning as a run, an out or a runner", () => {
    assertForAll(liveSnapshot, (game) => {
      const plateAppearances = game.plays.filter(
        ({ inning, half, text }) =>
          inning === game.inning && half === game.half && /\(\d-\d/.test(text),
      );
      const runs = game.lineScore[game.half === "top" ? "away" : "home"].innings.at(-1);
      expect(plateAppearances).toHaveLength(runs + game.outs + game.bases.filter(Boolean).length);
    });
  });

  it("keeps the count and outs in range", () => {
    assertForAll(liveSnapshot, ({ balls, strikes, outs }) => {
      expect(`${balls}-${strikes}, ${outs}`).toMatch(/^[0-3]-[0-2], [0-2]$/);
    });
  });
});

describe("a final", () => {
  const listFinals = (sport) => Array.from({ length: 300 }, (_, seed) => simulate(sport, seed));
  const baseballGames = listFinals("baseball");
  const softballGames = listFinals("softball");

  it("gives the win to the winning side and the loss to the other", () => {
    assertForAll(finalSnapshot, ({ box, homeRuns, awayRuns }) => {
      const listSides = (decision) =>
        box.filter((line) => line.decision === decision).map((line) => line.side);
      expect(homeRuns).not.toBe(awayRuns);
      expect(listSides("W")).toEqual([homeRuns > awayRuns ? "home" : "away"]);
      expect(listSides("L")).toEqual([homeRuns > awayRuns ? "away" : "home"]);
    });
  });

  it("repeats exactly for the same matchup", () => {
    expect(simulate("baseball", 7)).toEqual(baseballGames[7]);
  });

  it("can go to extra innings", () => {
    expect(baseballGames.some((game) => game.inning > 9)).toBe(true);
  });

  it("ends a walk-off at the winning run, unless it is a home run", () => {
    const walkOffs = baseballGames.filter(
      (game) =>
        game.half === "bottom" &&
        game.homeRuns > game.awayRuns &&
        !game.plays.at(-1).text.includes("homered"),
    );
    expect(new Set(walkOffs.map((game) => game.homeRuns - game.awayRuns))).toEqual(new Set([1]));
  });

  it("ends early only by softball's run rule", () => {
    const shortGames = softballGames.filter((game) => game.inning < 7);
    expect(Math.min(...baseballGames.map((game) => game.inning))).toBe(9);
    expect(Math.min(...shortGames.map((game) => game.inning))).toBe(5);
    expect(Math.min(...shortGames.map((game) => Math.abs(game.homeRuns - game.awayRuns)))).toBe(8);
  });

  it("averages a college baseball score", () => {
    const runsPerTeam = meanBy(baseballGames, (game) => game.homeRuns + game.awayRuns) / 2;
    expect(runsPerTeam).toBeGreaterThan(4.5);
    expect(runsPerTeam).toBeLessThan(7.5);
  });
});

it("keeps a player for the next season unless the player was a senior", () => {
  const listIds = (players) => players.map((player) => player.playerSourceId);
  const underclassmen = getRoster("baseball", "lsu", 2025).filter(
    (player) => player.classYear !== "Sr.",
  );
  const returning = getRoster("baseball", "lsu", 2026).filter(
    (player) => player.classYear !== "Fr.",
  );
  expect(listIds(returning)).toEqual(listIds(underclassmen));
});
