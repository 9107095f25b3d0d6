import { fireEvent, screen } from "@testing-library/react-native";

import { renderAdminScreen } from "../../../test/native/renderAdminScreen";
import { buildGame } from "../../../test/support/apiFixtures";
import { AdminFeedsScreen } from "./AdminFeedsScreen";

function renderHealth(overrides) {
  const health = {
    checkedAt: "2025-03-01T20:00:00Z",
    isNationalFeedEnabled: true,
    sources: [],
    reads: [],
    silentGames: [],
    overdueGames: [],
    ...overrides,
  };
  return renderAdminScreen(AdminFeedsScreen, { "GET /admin/feeds": health });
}

const FAILURE = {
  failingSince: "2025-03-01T19:50:00Z",
  lastSuccessAt: "2025-03-01T19:49:00Z",
  lastErrorAt: "2025-03-01T19:59:00Z",
  lastError: "The source responded with 502.",
};

test.each([
  ["active", "Active"],
  ["failing", "Failing"],
  ["idle", "Idle"],
  ["off", "Revoked"],
])("a key whose state is %s reads %s", async (state, label) => {
  renderHealth({
    sources: [{ kind: "pushed", name: "Press box", state, errorCount: 1, ...FAILURE }],
  });
  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test("the national feed shows each sport and kind of read", async () => {
  renderHealth({
    sources: [{ kind: "pulled", name: "ncaa-api", state: "failing", errorCount: 9, ...FAILURE }],
    reads: [
      { sport: "baseball", kind: "scores", state: "failing", ...FAILURE },
      { sport: "softball", kind: "scores", state: "active", ...FAILURE, failingSince: null },
    ],
  });
  expect(await screen.findByLabelText("Live scores for baseball: Failing")).toBeOnTheScreen();
  expect(screen.getByLabelText("Live scores for softball: Working")).toBeOnTheScreen();
});

test("says when the national feed is off", async () => {
  renderHealth({ isNationalFeedEnabled: false });
  expect(await screen.findByText(/national feed is off/)).toBeOnTheScreen();
});

test("a silent game opens its correction form", async () => {
  const { getCurrentRoute } = renderHealth({ silentGames: [buildGame()] });
  fireEvent.press(await screen.findByLabelText(/LSU 1, Texas 2/));
  expect(getCurrentRoute()).toMatchObject({ name: "AdminGame", params: { gameId: "game-1" } });
});
