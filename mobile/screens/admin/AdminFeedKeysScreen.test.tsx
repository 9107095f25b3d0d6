import { fireEvent, screen } from "@testing-library/react-native";

import { renderAdminScreen } from "../../../test/native/renderAdminScreen";
import { AdminFeedKeysScreen } from "./AdminFeedKeysScreen";
import { AdminNewFeedKeyScreen } from "./AdminNewFeedKeyScreen";

const TEXAS_KEY = {
  id: 1,
  name: "Austin press box",
  teamId: "baseball-texas",
  createdAt: "2025-02-01T12:00:00Z",
  revokedAt: null,
  gameCount: 12,
  exclusiveGameCount: 4,
};

function renderKeys(responses) {
  const revokedKey = { ...TEXAS_KEY, id: 2, name: "Old key", revokedAt: "2025-02-02T12:00:00Z" };
  const keys = [TEXAS_KEY, revokedKey];
  return renderAdminScreen(AdminFeedKeysScreen, { "GET /admin/feed-keys": { keys }, ...responses });
}

test("revoked keys are listed apart", async () => {
  renderKeys();
  await screen.findByText("Austin press box");
  expect(screen.queryByText("Old key")).toBeNull();
  fireEvent.press(screen.getByText("Revoked"));
  expect(await screen.findByText("Old key")).toBeOnTheScreen();
});

test("voiding a key first says how many games go and stay", async () => {
  const { listWrites } = renderKeys({
    "POST /admin/feed-keys/1/void": { voidedGameCount: 4, keptGameCount: 8 },
  });
  fireEvent.press(await screen.findByText("Void all it sent"));
  expect(screen.getByText(/voids 4 games.*keeps 8 games/)).toBeOnTheScreen();
  expect(listWrites()).toEqual([]);
  fireEvent.press(screen.getByText("Void"));
  expect(await screen.findByText("4 games voided")).toBeOnTheScreen();
});

test("a new key without a team is not created for all teams", async () => {
  const { listWrites } = renderAdminScreen(AdminNewFeedKeyScreen, {});
  fireEvent.changeText(await screen.findByLabelText("Name"), "Press box");
  fireEvent.press(screen.getByText("Create key"));
  await screen.findByText("Choose a team.");
  expect(listWrites()).toEqual([]);
});
