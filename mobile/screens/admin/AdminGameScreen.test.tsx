import { fireEvent, screen } from "@testing-library/react-native";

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

async function renderGame(overrides) {
  const adminGame = { game: buildGame(overrides), heldFields: null, history: [] };
  const responses = { "GET /admin/games/game-1": adminGame, [SAVE_ROUTE]: adminGame };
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
  expect(listWrites().map((request) => request.body)).toEqual([{ awayRuns: 1, homeRuns: 7 }]);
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
