import { LIVE_POLL_INTERVAL_MS } from "@chalkline/core/games/polling";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderAdminScreen } from "../../../test/native/renderAdminScreen";
import { buildGame } from "../../../test/support/apiFixtures";
import { buildErrorReply } from "../../../test/support/fakeApi";
import { AdminGameScreen } from "./AdminGameScreen";

// The package looks up its Android modules on import.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
}));

const SAVE_ROUTE = "PATCH /admin/games/game-1/correction";

const GAME_ROUTE = "GET /admin/games/game-1";

function buildAdminGame(overrides) {
  return { game: buildGame(overrides), heldFields: null, voidedAt: null, history: [] };
}

async function renderGame(overrides, adminFields) {
  const adminGame = { ...buildAdminGame(overrides), ...adminFields };
  const responses = { [GAME_ROUTE]: adminGame, [SAVE_ROUTE]: adminGame };
  const view = renderAdminScreen(AdminGameScreen, responses, { params: { gameId: "game-1" } });
  await screen.findByText("LSU");
  return view;
}

function saveHomeRuns(text) {
  fireEvent.changeText(screen.getByLabelText("Home score"), text);
  fireEvent.press(screen.getByText("Save correction"));
}

test("sends only the corrected score", async () => {
  const { listWrites } = await renderGame();
  saveHomeRuns("7");
  await screen.findByText("Correction saved");
  expect(listWrites().map((request) => request.body)).toEqual([{ homeRuns: 7 }]);
});

test("sends nothing for a final without runs", async () => {
  const { listWrites } = await renderGame({ status: "final" });
  saveHomeRuns("");
  await screen.findByText("Enter the runs.");
  expect(listWrites()).toEqual([]);
});

test("keeps the typed score when the save fails", async () => {
  const { fakeApi } = await renderGame();
  fakeApi.setResponse(SAVE_ROUTE, buildErrorReply(409, "The game has changed."));
  saveHomeRuns("7");
  await screen.findByText("The game has changed.");
  expect(screen.getByLabelText("Home score")).toHaveDisplayValue("7");
});

test("offers a final no other status", async () => {
  await renderGame({ status: "final" });
  expect(screen.queryByText("Postponed")).toBeNull();
});

test("offers a time input for a game with a start", async () => {
  await renderGame({ startTime: new Date().toISOString() });
  expect(screen.getByLabelText(/^Start time/)).toBeOnTheScreen();
});

test("follows the feed in the score that was not edited", async () => {
  const { fakeApi } = await renderGame({ status: "final", awayRuns: 10 });
  fireEvent.changeText(screen.getByLabelText("Home score"), "8");
  fakeApi.setResponse(GAME_ROUTE, buildAdminGame({ status: "final", awayRuns: 1, homeRuns: 9 }));
  await act(() => jest.advanceTimersByTimeAsync(LIVE_POLL_INTERVAL_MS));
  await screen.findByDisplayValue("1");
  expect(screen.getByLabelText("Home score")).toHaveDisplayValue("8");
});

test("makes a game final only after a confirmation", async () => {
  const { listWrites } = await renderGame();
  fireEvent.press(screen.getByText("Final"));
  fireEvent.changeText(screen.getByLabelText("Innings played"), "7");
  saveHomeRuns("7");
  const confirmButton = await screen.findByText("Make final");
  expect(listWrites()).toEqual([]);

  fireEvent.press(confirmButton);
  await screen.findByText("Correction saved");
  expect(listWrites()).toMatchObject([
    { body: { status: "final", awayRuns: 1, homeRuns: 7, inning: 7 } },
  ]);
});

test("sets an overridden label back to automatic", async () => {
  const { listWrites } = await renderGame({ neutral: true }, { heldFields: { neutral: true } });
  fireEvent.press(screen.getByText("Site"));
  fireEvent.press(await screen.findByRole("radio", { name: /Automatic/ }));
  fireEvent.press(screen.getByText("Save correction"));
  await screen.findByText("Correction saved");
  expect(listWrites().map((request) => request.body)).toEqual([{ neutral: null }]);
});

test("voids a game, and then offers to restore it", async () => {
  const { fakeApi, listWrites } = await renderGame();
  const voidedGame = { ...buildAdminGame(), voidedAt: new Date().toISOString() };
  fakeApi.setResponse("POST /admin/games/game-1/void", voidedGame);
  fakeApi.setResponse(GAME_ROUTE, voidedGame);
  fireEvent.press(screen.getByText("Void game"));
  fireEvent.press(screen.getByText("Void"));
  await screen.findByText("Restore game");
  expect(listWrites()).toMatchObject([{ path: "/admin/games/game-1/void" }]);
});
