import { fireEvent, screen } from "@testing-library/react-native";

import { renderAdminScreen } from "../../../test/native/renderAdminScreen";
import { buildGame } from "../../../test/support/apiFixtures";
import { AdminFeedsScreen } from "./AdminFeedsScreen";

function renderHealth(overrides) {
  const health = {
    checkedAt: "2025-03-01T20:00:00Z",
    isNationalFeedEnabled: true,
    sources: [],
    silentGames: [],
    overdueGames: [],
    ...overrides,
  };
  return renderAdminScreen(AdminFeedsScreen, { "GET /admin/feeds": health });
}

test.each([
  ["Active", "2025-03-01T19:59:00Z", "2025-03-01T19:00:00Z"],
  ["Failing", "2025-03-01T19:58:00Z", "2025-03-01T19:59:00Z"],
  ["Idle", "2025-03-01T19:00:00Z", null],
])(
  "a source is %s after a success at %s and an error at %s",
  async (label, lastSuccessAt, lastErrorAt) => {
    renderHealth({
      sources: [
        {
          kind: "pushed",
          name: "Press box",
          lastSuccessAt,
          lastErrorAt,
          lastError: null,
          errorCount: 1,
        },
      ],
    });
    expect(await screen.findByText(label)).toBeOnTheScreen();
  },
);

test("says when the national feed is off", async () => {
  renderHealth({ isNationalFeedEnabled: false });
  expect(await screen.findByText(/national feed is off/)).toBeOnTheScreen();
});

test("a silent game opens its correction form", async () => {
  const { getCurrentRoute } = renderHealth({ silentGames: [buildGame()] });
  fireEvent.press(await screen.findByLabelText(/LSU 1, Texas 2/));
  expect(getCurrentRoute()).toMatchObject({ name: "AdminGame", params: { gameId: "game-1" } });
});
