import { describe, expect, test } from "vitest";

import {
  buildBatter,
  buildFinalSnapshot,
  buildPitcher,
  buildPlays,
  convertToRecapInput,
} from "../../../../test/support/recaps";
import { writeRecap } from "./writeRecap";

function writeStory({ homeRank = null, awayRank = null, ...overrides } = {}) {
  const input = convertToRecapInput(
    buildFinalSnapshot({ home: "Texas", away: "UC Davis", ...overrides }),
  );
  input.teams.home.pollRank = homeRank;
  input.teams.away.pollRank = awayRank;
  return writeRecap(input);
}

function buildLineScore(awayInnings, homeInnings) {
  return {
    away: { innings: awayInnings, hits: null, errors: null },
    home: { innings: homeInnings, hits: null, errors: null },
  };
}

test("an ordinary win has a headline, the deciding play, both stars' lines and what comes next", () => {
  expect(writeStory()).toMatchInlineSnapshot(`
    {
      "body": "Sam Doe pitched 6 2/3 strong innings, Al Roe homered and Texas beat UC Davis 3-1 on Saturday.

    UC Davis led 1-0 in the second before Texas moved in front to stay in the fourth on Roe's three-run homer. That homer was the turning point, raising Texas' chance of winning from 42% to 77%.

    Doe allowed one run and four hits in 6 2/3 innings to get the win, striking out eight and walking one.

    Roe finished 3-for-4 with a home run and three RBIs for Texas. For UC Davis, Ty Poe went 2-for-4 with a home run and an RBI.

    Neither team has another game scheduled.",
      "title": "Texas tops UC Davis 3-1 behind Doe",
    }
  `);
});

describe("kinds of game", () => {
  test("a walk-off", () => {
    const plays = buildPlays([
      [2, "top", "Poe homered, RBI."],
      [9, "bottom", "A. Roe homered, 3 RBI; Loe scored; Noe scored."],
    ]);
    expect(writeStory({ plays }).body).toContain(
      "Al Roe hit a three-run walk-off homer in the ninth inning",
    );
  });

  test("a comeback", () => {
    const lineScore = buildLineScore([4, 0, 0], [0, 0, 5]);
    const { body } = writeStory({ homeRuns: 5, awayRuns: 4, lineScore, plays: [] });
    expect(body).toMatch(/from (four runs down|a four-run deficit) to beat UC Davis 5-4/);
  });

  test("a shutout", () => {
    expect(writeStory({ awayRuns: 0 }).title).toMatch(/Texas (shuts out|blanks) UC Davis 3-0/);
  });

  test("a no-hitter", () => {
    const box = [buildPitcher("home", "Sam Doe", { outs: 27, H: 0 })];
    expect(writeStory({ awayRuns: 0, box }).title).toBe(
      "Doe throws no-hitter as Texas beats UC Davis 3-0",
    );
  });

  test("a combined no-hitter", () => {
    const box = [
      buildPitcher("home", "Sam Doe", { outs: 18, H: 0 }, "W"),
      buildPitcher("home", "Lou Coe", { outs: 9, H: 0 }),
    ];
    expect(writeStory({ awayRuns: 0, box }).body).toContain(
      "Sam Doe and Lou Coe combined on a no-hitter",
    );
  });

  test("extra innings", () => {
    expect(writeStory({ homeRuns: 3, awayRuns: 4, inning: 12 }).title).toContain(
      "4-3 in 12 innings",
    );
  });

  test("a shortened game", () => {
    const box = [buildPitcher("home", "Sam Doe", { outs: 21 })];
    expect(writeStory({ inning: 7, box }).title).toContain("3-1 in seven innings");
  });

  test("seven innings are a full game of softball", () => {
    const box = [buildPitcher("home", "Sam Doe", { outs: 21 })];
    expect(writeStory({ sport: "softball", inning: 7, box }).title).not.toContain("innings");
  });

  test("a tie", () => {
    expect(writeStory({ homeRuns: 4, awayRuns: 4 }).title).toBe("UC Davis, Texas play to 4-4 tie");
  });

  test("an upset of a ranked team", () => {
    expect(writeStory({ awayRank: 3 }).body).toMatch(/upset (of )?No\. 3 UC Davis/);
  });

  test("a win between closely ranked teams is no upset", () => {
    expect(writeStory({ homeRank: 5, awayRank: 3 }).body).not.toContain("upset");
  });
});

describe("incomplete or contradictory data", () => {
  test("plays that do not add up to the final score are left out", () => {
    expect(writeStory({ homeRuns: 4 }).body).not.toContain("in the fourth");
  });

  test("plays that disagree with the line score give way to it", () => {
    const lineScore = buildLineScore([0, 1], [0, 0, 0, 0, 0, 3]);
    expect(writeStory({ lineScore }).body).toContain("with a three-run sixth.");
  });

  test("a running score locates runs that the text does not mention", () => {
    const plays = buildPlays([
      [1, "top", "Poe goes deep.", 0, 1],
      [1, "bottom", "Roe clears the bases.", 3, 1],
    ]);
    expect(writeStory({ plays }).body).toContain("with three runs in the bottom half.");
  });

  test("a lone late play is not credited with the runs before it", () => {
    const plays = buildPlays([[8, "bottom", "Roe singled.", 3, 0]]);
    expect(writeStory({ awayRuns: 0, plays }).body).not.toContain("eighth");
  });

  test("a hit is not credited with a run that scored on an error", () => {
    const plays = buildPlays([
      [1, "bottom", "Roe singled, RBI; Loe scored; Noe scored on the error."],
    ]);
    expect(writeStory({ homeRuns: 2, awayRuns: 0, plays }).body).toContain(
      "with two runs in the first.",
    );
  });

  test("a name that fits two batters is attributed to neither", () => {
    const box = [buildBatter("home", "Al Roe", {}), buildBatter("home", "Abe Roe", {})];
    expect(writeStory({ box }).body).toContain("in the fourth on a three-run homer.");
  });

  test("hitless pitching lines that cover part of the game are no no-hitter", () => {
    const box = [buildPitcher("home", "Sam Doe", { outs: 18, H: 0 })];
    expect(JSON.stringify(writeStory({ awayRuns: 0, box }))).not.toContain("no-hit");
  });

  test("a batter's hit rules out a no-hitter", () => {
    const box = [
      buildPitcher("home", "Sam Doe", { outs: 27, H: 0 }),
      buildBatter("away", "Ty Poe", { AB: 3, H: 1 }),
    ];
    expect(JSON.stringify(writeStory({ awayRuns: 0, box }))).not.toContain("no-hit");
  });

  test("an inning that the pitchers' outs exceed is not stated", () => {
    expect(writeStory({ inning: 5 }).title).not.toContain("five innings");
  });

  test("more RBI than the team's runs are not stated", () => {
    const box = [buildBatter("home", "Al Roe", { AB: 4, H: 2, RBI: 6 })];
    expect(writeStory({ box, plays: [] }).body).toContain("Al Roe went 2-for-4 for Texas.");
  });

  test("a corrected score that changes the winner leaves no winning pitcher", () => {
    expect(writeStory({ awayRuns: 4 }).body).not.toContain("the win");
  });

  test("unknown statistics are not stated as zero", () => {
    const box = [buildPitcher("home", "Sam Doe", {})];
    expect(writeStory({ box }).body).toContain("\nSam Doe earned the win.\n");
  });
});

test("a team name that ends in a period ends its sentence once", () => {
  expect(writeStory({ home: "Penn St." }).body).toContain("for Penn St. For UC Davis");
});
