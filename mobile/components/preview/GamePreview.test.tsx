import { screen } from "@testing-library/react-native";

import { GamePreview } from "@/components/preview/GamePreview";

import { renderScreen } from "../../../test/native/renderScreen";
import { buildGame } from "../../../test/support/apiFixtures";
import { createFakeApi } from "../../../test/support/fakeApi";
import { buildGamePreview, buildPreviewSide } from "../../../test/support/previewFixtures";
import { CURRENT_SEASON } from "../../../test/support/seasonFixtures";

function renderPreview(overrides = {}, gameFields = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /games/game-1/preview", buildGamePreview(overrides));
  const game = buildGame({ status: "scheduled", ...gameFields });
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

it("gives the series and the network", async () => {
  const series = { startDate: "2025-03-01", gameNumber: 2, gameCount: 3, homeWins: 1, awayWins: 0 };
  renderPreview({}, { series, network: "ESPN2" });
  expect(await screen.findByText("Texas leads series 1–0")).toBeOnTheScreen();
  expect(screen.getByText("ESPN2")).toBeOnTheScreen();
});

it("gives recent form", async () => {
  renderPreview();
  expect(await screen.findByLabelText("LSU is 0-1 in its last 1")).toBeOnTheScreen();
});

it("gives each side's leaders", async () => {
  renderPreview();
  expect(await screen.findByRole("button", { name: "Sam Doe, Texas, .400 AVG" })).toBeOnTheScreen();
});

it("says when a leader's total lacks games", async () => {
  renderPreview();
  expect(await screen.findByText("From 2 box scores")).toBeOnTheScreen();
});

it("shows no empty section on opening day", async () => {
  renderPreview({ home: buildPreviewSide("texas"), away: buildPreviewSide("lsu"), meetings: [] });
  expect(await screen.findAllByRole("heading")).toHaveLength(1);
});
