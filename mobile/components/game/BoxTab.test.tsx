import { fireEvent, screen } from "@testing-library/react-native";

import { useGameTeams } from "@/hooks/useGameTeams";

import { renderScreen } from "../../../test/native/renderScreen";
import { buildGame, buildGameDetail } from "../../../test/support/apiFixtures";
import { BoxTab } from "./BoxTab";

const STARTER = { playerId: "1", name: "Sam Doe", side: "away", type: "pitch" };
const RELIEVER = { ...STARTER, playerId: "2", name: "Lou Coe" };
const BOX = [
  { ...STARTER, stats: { outs: 15, ER: 5, SO: 4 } },
  { ...RELIEVER, stats: { outs: 9, ER: 3 } },
];

function renderTab(overrides, gameOverrides) {
  const detail = buildGameDetail(buildGame({ status: "final", ...gameOverrides }), overrides);
  renderScreen(function Tab() {
    return <BoxTab detail={detail} teams={useGameTeams(detail.game)} />;
  });
}

test("the totals give the team's earned runs, not the sum of its pitchers'", async () => {
  const row = { innings: [], hits: null, errors: null };
  renderTab({ box: BOX }, { lineScore: { home: row, away: { ...row, earnedRunsAllowed: 7 } } });
  expect(await screen.findByLabelText(/^IP 8\.0.*ER 7/)).toBeOnTheScreen();
});

test("a total is a dash if one player's figure is unknown", async () => {
  renderTab({ box: BOX });
  expect(await screen.findByLabelText(/^IP 8\.0.*SO –$/)).toBeOnTheScreen();
});

test("a box score that stops early says so", async () => {
  renderTab({ box: BOX, isBoxPartial: true });
  expect(await screen.findByText(/^Partial box score/)).toBeOnTheScreen();
});

test("the figures that were counted from the plays are named", async () => {
  renderTab({ box: [{ ...BOX[0], countedKeys: ["outs", "BF"] }] });
  expect(await screen.findByText(/^Counted from the plays.*pitchers’ IP\.$/)).toBeOnTheScreen();
});

test("a name that is tied to no player is not a button", async () => {
  renderTab({ box: [BOX[0], { ...BOX[1], playerId: null }] });
  await screen.findByRole("button", { name: "Sam Doe" });
  expect(screen.queryByRole("button", { name: "Lou Coe" })).toBeNull();
});

test("a line score that is scrolled to its extra innings shows that earlier ones are hidden", async () => {
  const row = { innings: Array(15).fill(0), hits: null, errors: null };
  renderTab({}, { inning: 15, lineScore: { home: row, away: row } });
  const lastInning = await screen.findByLabelText(/^Inning 15/);
  fireEvent(lastInning, "layout", { nativeEvent: { layout: { width: 200 } } });
  fireEvent(lastInning, "contentSizeChange", 300, 120);
  fireEvent.scroll(lastInning, { nativeEvent: { contentOffset: { x: 100 } } });
  expect(screen.getByTestId("scroll-hint")).toHaveStyle({ left: 0 });
});
