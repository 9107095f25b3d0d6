import { fireEvent, screen } from "@testing-library/react-native";

import { PlayerScreen } from "@/screens/PlayerScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildPlayer, buildPlayerDetail } from "../../test/support/seasonFixtures";

const TWO_SEASONS = [
  { season: 2025, batting: { AB: 3, H: 1 } },
  { season: 2024, batting: { AB: 4, H: 3 } },
];

function renderPlayer({ player = buildPlayer(), lines = TWO_SEASONS } = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /players/player-1", buildPlayerDetail(player, lines));
  return renderScreen(PlayerScreen, { fakeApi, params: { playerId: "player-1" } });
}

it("opens a pitcher on Pitching", async () => {
  const lines = [{ pitching: { outs: 2, ER: 5 }, decision: "L" }];
  renderPlayer({ player: buildPlayer({ position: "RHP" }), lines });
  expect(await screen.findByRole("tab", { name: "Pitching" })).toBeSelected();
  expect(screen.getByLabelText("W-L 0-1")).toBeOnTheScreen();
});

it("shows a rate with unknown inputs as a dash", async () => {
  renderPlayer();
  expect(await screen.findByLabelText("OBP –")).toBeOnTheScreen();
});

it("shows the line of the season that is picked", async () => {
  renderPlayer();
  fireEvent.press(await screen.findByRole("button", { name: "Season 2025" }));
  fireEvent.press(await screen.findByRole("radio", { name: "2024" }));
  expect(screen.getByLabelText("AB 4")).toBeOnTheScreen();
});

it("extends the game log to the whole career", async () => {
  renderPlayer();
  expect(await screen.findAllByText("vs Texas")).toHaveLength(1);
  fireEvent.press(screen.getByRole("button", { name: "Whole career" }));
  expect(screen.getAllByText("vs Texas")).toHaveLength(2);
});

it("opens a game from the game log", async () => {
  const { getCurrentRoute } = renderPlayer();
  fireEvent.press(await screen.findByText("vs Texas"));
  expect(getCurrentRoute()).toMatchObject({ name: "Game", params: { gameId: "game-2025" } });
});

it("marks a verified player", async () => {
  renderPlayer({ player: buildPlayer({ verified: true }) });
  expect(await screen.findByLabelText("Verified")).toBeOnTheScreen();
});

it("has an empty state for a player without games", async () => {
  renderPlayer({ lines: [] });
  expect(await screen.findByText("No batting stats")).toBeOnTheScreen();
});
