import { describe, expect, test } from "vitest";

import { buildGames, inferField, inferGames } from "../../test/support/reportedGames";
import { getHostId } from "../games/stages";

test("at an invitational, only the games without the host are neutral", () => {
  const games = [...buildGames("2025-02-14", "w1@e1 w1@x1"), ...buildGames("2025-02-15", "x1@e1")];
  expect(inferField("neutral", games)).toEqual([false, true, false]);
});

test("a team that visits one neighbor and hosts another is at home", () => {
  const games = [...buildGames("2025-02-14", "x1@e1"), ...buildGames("2025-02-15", "w1@x1")];
  expect(inferField("neutral", games)).toEqual([false, false]);
});

test("a reported site outranks the inferred one", () => {
  const games = buildGames("2025-05-21", "e1@e2", {
    reportedStage: "conference_tournament",
    reportedNeutral: false,
  });
  expect(inferField("neutral", games)).toEqual([false]);
});

describe("with a known home park", () => {
  const homestands = buildGames(["2025-02-14", "2025-02-21"], "x1@e1", {
    venue: "Maple Field (Easton, PA)",
  });

  test.each([
    ["Harbor Field (Norfolk, VA)", true],
    ["First Bank Maple Ballpark", false],
  ])("a game at %s has neutral %s", (venue, expected) => {
    expect(inferField("neutral", buildGames("2025-03-04", "w1@e1", { venue }), homestands)).toEqual(
      [expected],
    );
  });
});

test("a regional's host is at home, whoever bats last", () => {
  const games = inferGames(
    buildGames("2025-03-01", "x3@e1 w1@x4 x4@x3 x4@e1"),
    buildGames("2025-05-30", "x1@e1 x2@w1", { reportedPostseason: true }),
    buildGames("2025-05-31", "e1@w1", { reportedPostseason: true }),
  );
  expect(games.filter((game) => game.postseason).map(getHostId)).toEqual(["e1", null, "e1"]);
});
