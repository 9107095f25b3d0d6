import { fireEvent, screen } from "@testing-library/react-native";

import { THEMES } from "@/constants/theme";
import { CompareScreen } from "@/screens/CompareScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildPlayer, buildPlayerDetail } from "../../test/support/seasonFixtures";

const OTHER_PLAYER = buildPlayer({ id: "player-2", name: "Sam Doe" });

function renderCompare(params) {
  const fakeApi = createFakeApi();
  for (const [index, player] of [buildPlayer(), OTHER_PLAYER].entries()) {
    const lines = [{ pitching: { outs: 27, ER: index + 1 } }];
    fakeApi.setResponse(`GET /players/${player.id}`, buildPlayerDetail(player, lines));
  }
  return renderScreen(CompareScreen, { fakeApi, params: { playerId: "player-1", ...params } });
}

it("compares with the player who is chosen", async () => {
  const { fakeApi } = renderCompare();
  fakeApi.setResponse("GET /search", {
    teams: [],
    players: [{ ...OTHER_PLAYER, season: 2025 }],
    hasMoreTeams: false,
    hasMorePlayers: false,
  });
  fireEvent.press(await screen.findByRole("button", { name: "Choose a player" }));
  fireEvent.changeText(await screen.findByRole("searchbox"), "doe");
  fireEvent.press(await screen.findByRole("radio", { name: /Sam Doe/ }));
  expect(await screen.findByLabelText("ERA: Al Pérez 1.00, Sam Doe 2.00")).toBeOnTheScreen();
});

it("highlights the lower ERA", async () => {
  renderCompare({ otherId: "player-2" });
  expect(await screen.findByText("1.00")).toHaveStyle({ color: THEMES.light.colors.primary });
  expect(screen.getByText("2.00")).toHaveStyle({ color: THEMES.light.colors.text });
});
