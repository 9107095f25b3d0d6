import { LIVE_ACTIVITY_NAME } from "@chalkline/core/games/liveActivity";
import { buildScorebug } from "@chalkline/core/games/scorebug";

import { buildTeamBadge } from "@/utils/teamBadge";
import "@/widgets/GameActivity";

import { evaluateLayout, listPropValues, renderTree } from "../../test/native/widgetTrees";
import { buildGame, buildTeam } from "../../test/support/apiFixtures";

const LOGO_URI = "file:///group/ExpoWidgets/lsu.png";
const APPEARANCE = {
  away: { ...buildTeamBadge(buildTeam("lsu", "LSU")), logoUri: LOGO_URI },
  home: buildTeamBadge(buildTeam("texas", "Texas")),
  colors: { background: "navy", text: "white", secondaryText: "gray", live: "red", accent: "gold" },
};
const SECOND_BASE_TWO_OUTS = ["diamond", "diamond.fill", "diamond", "circle.fill", "circle.fill"];

function renderRegion(regionName, gameFields = {}, environment = { isStale: false }) {
  const props = { ...APPEARANCE, scorebug: buildScorebug(buildGame(gameFields)) };
  return renderTree(evaluateLayout(LIVE_ACTIVITY_NAME, props, environment)[regionName]);
}

test("the lock screen shows the teams, score, inning and count", () => {
  const texts = listPropValues(renderRegion("banner"), "text");
  expect(texts).toEqual(["LSU", "1", "Top 5th", "1-2", "2", "TEX", "Texas"]);
});

test.each(["banner", "expandedCenter"])("%s shows the bases and outs", (regionName) => {
  expect(listPropValues(renderRegion(regionName), "systemName")).toEqual(SECOND_BASE_TWO_OUTS);
});

test.each(["banner", "compactLeading", "expandedLeading"])(
  "%s shows a saved logo",
  (regionName) => {
    expect(listPropValues(renderRegion(regionName), "uiImage")).toEqual([LOGO_URI]);
  },
);

test.each([
  ["compactLeading", ["1"]],
  ["compactTrailing", ["2", "TEX"]],
  ["minimal", ["1-2"]],
  ["expandedCenter", ["Top 5th", "1-2"]],
  ["expandedTrailing", ["2", "TEX"]],
  ["bannerSmall", ["1", "2", "TEX", "Top 5th"]],
])("%s shows %j", (regionName, expectedTexts) => {
  expect(listPropValues(renderRegion(regionName), "text")).toEqual(expectedTexts);
});

test("unknown bases and outs are left out rather than drawn empty", () => {
  const banner = renderRegion("banner", { bases: null, outs: null });
  expect(listPropValues(banner, "systemName")).toEqual([]);
});

test("a stale activity replaces the situation with the time of its last update", () => {
  const updatedAt = "2025-03-01T20:10:00.000Z";
  const banner = renderRegion("banner", { updatedAt }, { isStale: true });
  expect(listPropValues(banner, "text")).toContain("Last updated");
  expect(listPropValues(banner, "date")).toEqual([Date.parse(updatedAt)]);
  expect(listPropValues(banner, "systemName")).toEqual([]);
});

test("a stale activity has no score in the compact Dynamic Island", () => {
  expect(listPropValues(renderRegion("compactTrailing", {}, { isStale: true }), "text")).toEqual([
    "TEX",
  ]);
});

test("a final shows no count", () => {
  const center = renderRegion("expandedCenter", { status: "final", inning: 11 });
  expect(listPropValues(center, "text")).toEqual(["Final/11"]);
});
