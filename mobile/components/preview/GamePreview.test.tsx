import { screen } from "@testing-library/react-native";

import { GamePreview } from "@/components/preview/GamePreview";

import { renderScreen } from "../../../test/native/renderScreen";
import { buildGame } from "../../../test/support/apiFixtures";
import { createFakeApi } from "../../../test/support/fakeApi";
import { buildStanding, CURRENT_SEASON } from "../../../test/support/seasonFixtures";

function renderPreview(overrides = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /games/game-1/preview", {
    home: { standing: buildStanding("texas", { wins: 8, losses: 4 }), rating: 1500 },
    away: { standing: buildStanding("lsu"), rating: 1500 },
    homeWinProbability: 0.536,
    meetings: [buildGame({ id: "game-0", status: "final" })],
    ...overrides,
  });
  const game = buildGame({ status: "scheduled" });
  renderScreen(() => <GamePreview game={game} />, { fakeApi });
}

it("gives each team's chance of winning", async () => {
  renderPreview();
  expect(await screen.findByLabelText("LSU 46%")).toBeOnTheScreen();
  expect(screen.getByLabelText("Texas 54%")).toBeOnTheScreen();
});

it("compares the records", async () => {
  renderPreview();
  expect(await screen.findByLabelText("Record: LSU 10-2, Texas 8-4")).toBeOnTheScreen();
});

it("lists earlier meetings from the home team's side", async () => {
  renderPreview();
  expect(await screen.findByText(`Texas 1-0 in ${CURRENT_SEASON}`)).toBeOnTheScreen();
});

it("gives no chance of winning against an unrated team", async () => {
  renderPreview({ homeWinProbability: null });
  await screen.findByText("How they compare");
  expect(screen.queryByText("Chance of winning")).toBeNull();
});
