import { fireEvent, screen } from "@testing-library/react-native";

import { renderAdminScreen } from "../../../test/native/renderAdminScreen";
import { CURRENT_SEASON } from "../../../test/support/seasonFixtures";
import { AdminDataCheckScreen } from "./AdminDataCheckScreen";

const MATCHUP = { date: "2025-03-01", homeId: "baseball-lsu" };
const LSU_CHECK = {
  teamId: "baseball-lsu",
  throughDate: "2025-03-09",
  official: { wins: 10, losses: 2, ties: 0 },
  counted: { wins: 8, losses: 3, ties: 0 },
  likelyGames: [
    { ...MATCHUP, reason: "doubled", gameId: "game-1", awayId: "baseball-texas" },
    { ...MATCHUP, reason: "unknown_opponent", gameId: null, awayId: null },
  ],
};

function renderDataCheck(overrides) {
  return renderAdminScreen(AdminDataCheckScreen, {
    "GET /admin/data-check": {
      season: CURRENT_SEASON,
      throughDate: "2025-03-09",
      checkedTeamCount: 4,
      teams: [LSU_CHECK],
      ...overrides,
    },
  });
}

test("says how a team differs", async () => {
  renderDataCheck();
  expect(await screen.findByText("2 wins missing, 1 extra loss")).toBeOnTheScreen();
});

test("opens a doubled game's correction form", async () => {
  const { getCurrentRoute } = renderDataCheck();
  fireEvent.press(await screen.findByText("Void"));
  expect(getCurrentRoute()).toMatchObject({ name: "AdminGame", params: { gameId: "game-1" } });
});

test("starts a new game from a row against TBA", async () => {
  const { getCurrentRoute } = renderDataCheck();
  fireEvent.press(await screen.findByText("Sat, Mar 1 vs TBA"));
  expect(getCurrentRoute()).toMatchObject({ name: "AdminNewGame", params: MATCHUP });
});

test.each([
  ["Every record matches", { teams: [] }],
  ["Nothing to check against", { teams: [], throughDate: null }],
])("has the empty state %s", async (title, overrides) => {
  renderDataCheck(overrides);
  expect(await screen.findByText(title)).toBeOnTheScreen();
});
