import { expect, test } from "vitest";

import { buildGame, buildGameDetail } from "../../test/support/apiFixtures";
import { buildBoxLine, buildLiveGame, buildPlay } from "../../test/support/gameDetailFixtures";
import { applyLatestGame } from "./latestDetail";
import { listOccasions } from "./occasions";

const NAMES = { away: "LSU", home: "Texas" };
/** Texas wins 2–1 at home. */
const FINAL = { status: "final", inning: 9 };

const buildRow = (innings, hits) => ({ innings, hits, errors: 0 });
const buildLineScore = (homeInnings, awayHits = 4, homeHits = 5) => ({
  away: buildRow([1, 0, 0, 0, 0, 0, 0, 0, 0].slice(0, homeInnings.length), awayHits),
  home: buildRow(homeInnings, homeHits),
});
const EARLY_RUNS = [2, 0, 0, 0, 0, 0, 0, 0, null];
const HITLESS_BOX = [
  buildBoxLine({ type: "bat", side: "away", stats: { AB: 27, H: 0 } }),
  buildBoxLine({ type: "bat", side: "home", stats: { AB: 27, H: 5 } }),
];
const WINNING_PLAY = buildPlay({
  inning: 9,
  half: "bottom",
  homeRuns: 2,
  awayRuns: 1,
  runsScored: 1,
});
const TITLE_STAKES = { event: "Finals", prize: "national_title" };

test.each([
  ["an ordinary win", { lineScore: buildLineScore(EARLY_RUNS) }, {}, []],
  ["a clinched title", { stakes: { ...TITLE_STAKES, clinching: "home" } }, {}, ["title"]],
  [
    "a title that the loser could have clinched",
    { stakes: { ...TITLE_STAKES, clinching: "away" } },
    {},
    [],
  ],
  ["no hits in the line score", { lineScore: buildLineScore(EARLY_RUNS, 0) }, {}, ["no_hitter"]],
  ["no hits on either side", { lineScore: buildLineScore(EARLY_RUNS, 0, 0) }, {}, []],
  ["no hits in the box score", {}, { box: HITLESS_BOX }, ["no_hitter"]],
  ["no hits in a partial box score", {}, { box: HITLESS_BOX, isBoxPartial: true }, []],
  ["a last play that wins", {}, { plays: [WINNING_PLAY] }, ["walk_off"]],
  ["plays that stop at the go-ahead run", {}, { plays: [{ ...WINNING_PLAY, inning: 6 }] }, []],
  [
    "winning runs in the ninth",
    { lineScore: buildLineScore([0, 0, 0, 0, 0, 0, 0, 0, 2]) },
    {},
    ["walk_off"],
  ],
  [
    "winning runs before a rainout",
    { inning: 6, lineScore: buildLineScore([0, 0, 0, 0, 0, 2]) },
    {},
    [],
  ],
  [
    "a long shot's win",
    { pregame: { homeWinProbability: 0.1, homeRank: null, awayRank: 3 } },
    {},
    ["upset"],
  ],
])("%s", (_description, gameFields, detailFields, expectedKinds) => {
  const detail = buildGameDetail(buildGame({ ...FINAL, ...gameFields }), detailFields);
  expect(listOccasions(detail, NAMES).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test("a hitless line that was cached mid-game is no no-hitter once the scoreboard says final", () => {
  const cached = buildGameDetail(buildGame({ lineScore: buildLineScore([2, 0], 0) }), {
    box: HITLESS_BOX,
    live: buildLiveGame(),
  });
  expect(listOccasions(applyLatestGame(cached, buildGame(FINAL)), NAMES)).toEqual([]);
});
