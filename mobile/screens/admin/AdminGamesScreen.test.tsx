import { fireEvent, screen } from "@testing-library/react-native";

import { renderAdminScreen } from "../../../test/native/renderAdminScreen";
import { buildGame } from "../../../test/support/apiFixtures";
import { AdminGamesScreen } from "./AdminGamesScreen";

const OVERRIDDEN_GAME = buildGame({
  id: "game-2",
  homeId: "baseball-clemson",
  awayId: "baseball-duke",
});

async function renderGames() {
  const responses = {
    "GET /admin/corrections": { games: [OVERRIDDEN_GAME] },
    "GET /admin/voided-games": { games: [] },
  };
  renderAdminScreen(AdminGamesScreen, responses, { games: [buildGame(), OVERRIDDEN_GAME] });
  await screen.findByText("LSU");
}

test("filters the day's games by team", async () => {
  await renderGames();
  fireEvent.changeText(screen.getByLabelText("Filter by team"), "clem");
  expect(screen.getByText("Duke")).toBeOnTheScreen();
  expect(screen.queryByText("LSU")).toBeNull();
});

test("lists the overridden games alone", async () => {
  await renderGames();
  fireEvent.press(await screen.findByText("Held (1)"));
  expect(screen.getByText("Duke")).toBeOnTheScreen();
  expect(screen.queryByText("LSU")).toBeNull();
});
