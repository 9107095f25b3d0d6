import { fireEvent, screen } from "@testing-library/react-native";

import { WidgetScreen } from "@/screens/WidgetScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { buildGame } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";

function renderWithTwoGames() {
  const games = [buildGame({ id: "a" }), buildGame({ id: "b" })];
  renderScreen(WidgetScreen, { fakeApi: createFakeApi({ games }) });
}

test("previews today's games", async () => {
  renderWithTwoGames();
  expect(await screen.findAllByLabelText(/LSU 1, Texas 2, Top 5th/)).toHaveLength(2);
});

test("the small preview has one game", async () => {
  renderWithTwoGames();
  fireEvent.press(screen.getByRole("tab", { name: "Small" }));
  expect(await screen.findAllByLabelText(/LSU 1, Texas 2/)).toHaveLength(1);
});

test("says how to add the widget", async () => {
  renderWithTwoGames();
  expect(await screen.findByText(/Touch and hold an empty spot on your/)).toBeOnTheScreen();
});

test("a failed load offers Retry instead of an empty widget", async () => {
  const fakeApi = createFakeApi();
  fakeApi.setFailure(503);
  renderScreen(WidgetScreen, { fakeApi });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  fakeApi.setFailure(null);
  fireEvent.press(retryButton);
  expect(await screen.findByText("No games scheduled")).toBeOnTheScreen();
});
